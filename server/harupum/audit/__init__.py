"""The append-only log of moderator actions."""
