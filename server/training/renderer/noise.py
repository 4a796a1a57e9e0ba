"""Smooth random fields in head space."""

from functools import cache

import numpy as np

from training.renderer.arrays import FloatArray, to_float32
from training.renderer.grid import Grid, sample_grid
from training.renderer.sampling import create_rng

NOISE_PERIOD = 32


@cache
def _build_noise_grid() -> Grid:
    values = create_rng(0, "noise").normal(0, 1.8, (NOISE_PERIOD,) * 3)
    return Grid(to_float32(np.pad(values, (0, 1), mode="wrap")), to_float32([0, 0, 0]), 1.0)


def sample_noise(points: FloatArray, cell_size: float, rng: np.random.Generator) -> FloatArray:
    """Return value noise of SD about 1. The draws from `rng` do not depend on `points`."""
    rotation, _ = np.linalg.qr(rng.normal(size=(3, 3)))
    periods = points @ to_float32(rotation / (cell_size * NOISE_PERIOD)) + rng.random()
    return sample_grid(_build_noise_grid(), (periods - np.floor(periods)) * NOISE_PERIOD)
