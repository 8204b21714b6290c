"""The lucky ticket ledger and the weeks that tickets belong to."""
