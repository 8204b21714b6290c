"""The operator's notices to everyone, such as a change to the terms."""
