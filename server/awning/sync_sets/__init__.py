"""Sync sets, their devices and authentication."""
