"""Per-site review aggregates, site search and the site page."""
