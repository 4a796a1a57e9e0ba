"""Seeded random streams."""

import zlib
from collections.abc import Mapping
from typing import TypeVar

import numpy as np

from training.renderer.arrays import Color

Option = TypeVar("Option")


def create_rng(seed: int, stream: str) -> np.random.Generator:
    """Return a generator that is independent of every other `stream` of the same `seed`."""
    return np.random.default_rng([seed, zlib.crc32(stream.encode())])


def sample_option(rng: np.random.Generator, weights: Mapping[Option, float]) -> Option:
    probabilities = np.array(list(weights.values())) / sum(weights.values())
    return list(weights)[rng.choice(len(weights), p=probabilities)]


def sample_color(rng: np.random.Generator, start: Color, end: Color, jitter: float) -> Color:
    """Return a colour between `start` and `end`, with relative SD `jitter` per channel."""
    color = np.add(start, np.subtract(end, start) * rng.random())
    red, green, blue = np.clip(color * rng.normal(1, jitter, 3), 0, 255).tolist()
    return red, green, blue
