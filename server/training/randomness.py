"""Draws from a seeded generator."""

from collections.abc import Sequence
from typing import TypeVar

from numpy.random import Generator

Item = TypeVar("Item")


def choose_item(random: Generator, items: Sequence[Item]) -> Item:
    return items[int(random.integers(len(items)))]


def sample_bernoulli(random: Generator, probability: float) -> bool:
    """A `probability` of 0 draws nothing, so a disabled option leaves the stream unchanged."""
    return probability > 0 and random.random() < probability
