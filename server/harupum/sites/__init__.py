"""Site identity: which names mean the same workplace."""
