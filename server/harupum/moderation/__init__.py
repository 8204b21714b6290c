"""Reports, blocks, moderator decisions, suspensions and the audit log route."""
