"""Classification of OpenStreetMap elements and detection of place events."""
