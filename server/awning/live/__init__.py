"""The WebSocket that tells devices about changes."""
