"""Infrastructure that every feature package shares. It imports no feature package."""
