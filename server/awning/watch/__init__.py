"""Polling of Overpass for the grid cells that areas touch."""
