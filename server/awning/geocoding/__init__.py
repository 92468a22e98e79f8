"""Address search through Nominatim."""
