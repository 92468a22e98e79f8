"""Development entry point and stand-ins. Not part of a deployment."""
