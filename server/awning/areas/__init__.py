"""The circles that users watch."""
