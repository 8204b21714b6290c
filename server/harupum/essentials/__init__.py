"""Field gear with affiliate links, curated by moderators."""
