"""Deletes image files that no row refers to."""
