"""Rate limits that hold across API processes."""
