"""Entitlements, plan expiry and area limits."""
