"""Measures the shipped scorer on photos and rendered people that training never sees."""
