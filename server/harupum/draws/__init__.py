"""The weekly draw: closing, settlement, prizes and vouchers."""
