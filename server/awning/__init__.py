"""API and worker that watch OpenStreetMap for the Awning app."""

VERSION = "1.0.0"
