"""Rendering, training and evaluation of the coverage model."""
