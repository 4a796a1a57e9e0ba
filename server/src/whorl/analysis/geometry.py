"""Affine transforms as 3 x 3 matrices, shared by inference and training.

A head frame maps head coordinates to pixels. In head coordinates the cranium's outline is the
unit circle and +y points to the chin (to the face in a view from above). Pixel coordinates are
continuous: the centre of the top-left pixel is (0.5, 0.5).
"""

from typing import Any

import numpy as np
from numpy.typing import NDArray

FloatArray = NDArray[np.floating[Any]]
ByteArray = NDArray[np.uint8]


def create_translation(x: float, y: float) -> FloatArray:
    return np.array([[1.0, 0, x], [0, 1, y], [0, 0, 1]])


def create_scaling(x: float, y: float | None = None) -> FloatArray:
    return np.diag([x, x if y is None else y, 1.0])


def create_rotation(clockwise_degrees: float) -> FloatArray:
    angle = np.radians(clockwise_degrees)
    cosine, sine = np.cos(angle), np.sin(angle)
    return np.array([[cosine, -sine, 0], [sine, cosine, 0], [0, 0, 1]])


MIRROR = create_scaling(-1, 1)


def create_viewport(size: int, extent: float) -> FloatArray:
    """Map the pixels of a `size` x `size` image to -`extent`..`extent` on both axes."""
    return create_translation(-extent, -extent) @ create_scaling(2 * extent / size)


def create_grid(size: int, extent: float) -> tuple[FloatArray, FloatArray]:
    """Return x and y at the cell centres of a square grid over -`extent`..`extent`."""
    axis = ((np.arange(size, dtype=np.float32) + 0.5) * 2 / size - 1) * extent
    x, y = np.meshgrid(axis, axis)
    return x, y


def calculate_scale(matrix: FloatArray) -> float:
    """Return the geometric mean scale factor; for a head frame, the head's radius in pixels."""
    return float(np.sqrt(abs(matrix[0, 0] * matrix[1, 1] - matrix[0, 1] * matrix[1, 0])))


def encode_frame(frame: FloatArray) -> FloatArray:
    """Return (x, y, log shape xx, xy, yy, cos roll, sin roll) of an unmirrored `frame`.

    The polar decomposition keeps the outline independent of the roll, which is ambiguous for a
    bald crown.
    """
    left, radii, right = np.linalg.svd(frame[:2, :2])
    log_shape = left @ np.diag(np.log(radii)) @ left.T
    rotation = left @ right
    return np.array([*frame[:2, 2], *log_shape[np.triu_indices(2)], *rotation[:, 0]])


def decode_frame(parameters: FloatArray) -> FloatArray:
    """Invert `encode_frame`. The roll vector may have any length."""
    x, y, xx, xy, yy, cosine, sine = parameters.astype(np.float64)
    log_radii, axes = np.linalg.eigh([[xx, xy], [xy, yy]])
    outline = create_translation(x, y)
    outline[:2, :2] = axes @ np.diag(np.exp(log_radii)) @ axes.T
    return outline @ create_rotation(np.degrees(np.arctan2(sine, cosine)))
