"""Job listings: gathered from outside sources, stored in PostgreSQL and searched."""
