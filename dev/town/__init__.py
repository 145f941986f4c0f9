"""Generates Alderford, the fictional town that development and tests route on."""
