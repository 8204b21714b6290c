"""The Harupum server."""
