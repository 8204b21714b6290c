"""Removal of a member's data from every package."""
