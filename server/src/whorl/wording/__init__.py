"""Observations and summaries, the only server text that users read."""
