"""The endpoint that applies queued writes and returns a sync set's state."""
