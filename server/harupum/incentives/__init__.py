"""Incentive notices and their alerts."""
