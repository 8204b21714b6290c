"""Members, sessions, suspension state and blocks."""
