"""Alert settings, the outbox, digests and push delivery."""
