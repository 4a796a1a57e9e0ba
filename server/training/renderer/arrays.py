"""Array types, and vector and colour arithmetic along the last axis."""

from typing import Any

import cv2
import numpy as np
from numpy.typing import ArrayLike, NDArray

FloatArray = NDArray[np.floating[Any]]
IndexArray = NDArray[np.intp]
Color = tuple[float, float, float]
Vector = tuple[float, float, float]

GAMMA = 2.2


def to_float32(values: ArrayLike) -> FloatArray:
    return np.ascontiguousarray(values, dtype=np.float32)


def to_linear(color: Color) -> FloatArray:
    return to_float32((np.array(color) / 255) ** GAMMA)


def compute_dot(first: FloatArray, second: FloatArray) -> FloatArray:
    return to_float32(np.einsum("...i,...i->...", first, second))


def compute_norm(vectors: FloatArray) -> FloatArray:
    return to_float32(np.sqrt(compute_dot(vectors, vectors)))


def normalize_vectors(vectors: FloatArray) -> FloatArray:
    return to_float32(vectors / (compute_norm(vectors)[..., None] + 1e-8)).reshape(vectors.shape)


def compute_smoothstep(start: float, end: float, values: FloatArray) -> FloatArray:
    """Return 0 at `start` and 1 at `end`; `start` may exceed `end`."""
    fraction = np.clip((values - start) / (end - start), 0, 1)
    return to_float32(fraction * fraction * (3 - 2 * fraction))


def mix_vectors(first: FloatArray, second: FloatArray, weights: FloatArray) -> FloatArray:
    return to_float32(first + (second - first) * weights[..., None])


def blur_image(image: FloatArray, sigma: float) -> FloatArray:
    return to_float32(cv2.GaussianBlur(image, (0, 0), sigma))
