"""The commands of `python -m awning`."""
