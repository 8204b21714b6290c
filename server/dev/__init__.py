"""Development tooling: fake gateways, seed data and the local server. Not deployed."""
