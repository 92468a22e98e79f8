"""Place events matched to areas, and the feed that lists them."""
