"""The inbox, delivery to the app, push tokens and alert preferences."""
