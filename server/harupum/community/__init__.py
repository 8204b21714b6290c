"""Posts, their photos, comments and likes."""
