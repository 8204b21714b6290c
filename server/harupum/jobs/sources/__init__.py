"""One adapter per job source."""
