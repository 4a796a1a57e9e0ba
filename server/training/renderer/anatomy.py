"""Signed distance fields of the head and torso, blended from ellipsoids mirrored in x."""

from collections.abc import Sequence
from functools import cache
from typing import NamedTuple

import numpy as np

from training.renderer.arrays import FloatArray, Vector, to_float32
from training.renderer.grid import Grid
from training.renderer.sampling import create_rng

CRANIUM_RADII: Vector = (7.5, 8.4, 9.6)


class Ellipsoid(NamedTuple):
    """`blend` is the fillet's size. `shear` is (dx per dz, dz per dy). A cavity is subtracted."""

    center: Vector
    radii: Vector
    blend: float
    shear: tuple[float, float] = (0, 0)
    is_cavity: bool = False


SKULL_PARTS = {
    "cranium": Ellipsoid((0, 0, 0), CRANIUM_RADII, 1),
    "forehead": Ellipsoid((0, 1.2, 4.0), (5.7, 5.4, 5.3), 0.8),
    "parietal": Ellipsoid((0, 1.6, -2.8), (7.0, 6.0, 6.4), 0.8),
    "midface": Ellipsoid((0, -5.2, 3.2), (6.4, 6.8, 5.8), 1.2),
    "jaw": Ellipsoid((0, -8.8, 3.7), (5.8, 4.7, 5.0), 1.2, (0, -0.3)),
    "neck": Ellipsoid((0, -14, -1.6), (5.2, 15, 5.3), 1.6, (0, 0.12)),
}
FACE_PARTS = {
    "chin": Ellipsoid((0, -12.0, 7.2), (2.4, 1.5, 1.7), 1.2),
    "cheekbone": Ellipsoid((3.5, -5.6, 5.3), (2.1, 2.3, 2.4), 1.5),
    "eye_socket": Ellipsoid((3.2, -2.7, 9.6), (2.2, 1.2, 1.6), 1.3, is_cavity=True),
    "eyelid": Ellipsoid((3.05, -2.8, 6.85), (1.7, 1.15, 1.35), 0.6),
    "nose_bridge": Ellipsoid((0, -4.7, 9.2), (0.85, 2.3, 1.1), 1.2, (0, -0.42)),
    "nose_tip": Ellipsoid((0, -6.2, 10.3), (0.85, 0.75, 0.9), 0.6),
    "nose_wing": Ellipsoid((0.9, -6.6, 9.4), (0.72, 0.55, 0.85), 0.7),
    "mouth": Ellipsoid((0, -9.1, 7.3), (2.8, 2.2, 2.0), 0.9),
    "upper_lip": Ellipsoid((0, -9.0, 8.7), (2.1, 0.48, 1.05), 0.35),
    "lower_lip": Ellipsoid((0, -9.85, 8.65), (1.85, 0.5, 1.05), 0.25),
    "ear": Ellipsoid((7.7, -3.6, -0.9), (0.62, 2.5, 1.7), 0.4, (-0.42, -0.18)),
    "ear_base": Ellipsoid((6.8, -4.4, -0.4), (1.0, 1.8, 1.3), 0.4),
    "earlobe": Ellipsoid((7.3, -6.1, -0.2), (0.42, 1.1, 0.85), 0.5, (-0.35, 0)),
    "ear_scapha": Ellipsoid((8.35, -3.4, -0.9), (0.45, 1.8, 1.15), 0.2, (-0.42, -0.18), True),
    "ear_concha": Ellipsoid((7.95, -4.5, -0.15), (0.85, 0.9, 0.62), 0.3, is_cavity=True),
}
TORSO_PARTS = {
    "chest": Ellipsoid((0, -40, -1.5), (17, 22, 11.5), 1),
    "trapezius": Ellipsoid((0, -21, -3.2), (13, 6.2, 6.6), 4),
    "shoulder": Ellipsoid((14.5, -24, -2.5), (7.5, 5.2, 5.8), 4),
    "arm": Ellipsoid((19.5, -40, -2), (5, 18, 5.4), 2),
}


@cache
def build_head_field(shape_index: int) -> Grid:
    parts = _vary_parts([*SKULL_PARTS.values(), *FACE_PARTS.values()], shape_index)
    return _build_field(parts, lower=(-10, -24, -12), upper=(10, 10, 13), spacing=0.2)


@cache
def build_skull_field(shape_index: int) -> Grid:
    """Return the head without ears and face, with a margin in which hair can grow."""
    parts = _vary_parts(list(SKULL_PARTS.values()), shape_index)
    return _build_field(parts, lower=(-16, -32, -18), upper=(16, 17, 18), spacing=0.5)


@cache
def build_torso_field() -> Grid:
    return _build_field(
        list(TORSO_PARTS.values()), lower=(-27, -64, -16), upper=(27, -12, 13), spacing=0.5
    )


def _vary_parts(parts: list[Ellipsoid], shape_index: int) -> list[Ellipsoid]:
    """Resize every part but the first, the cranium, which defines the head frame."""
    if shape_index == 0:
        return parts
    rng = create_rng(shape_index, "shape")
    return parts[:1] + [
        part._replace(radii=tuple(np.multiply(part.radii, rng.uniform(0.92, 1.08, 3)).tolist()))
        for part in parts[1:]
    ]


def _build_field(parts: Sequence[Ellipsoid], lower: Vector, upper: Vector, spacing: float) -> Grid:
    axes = [
        to_float32(np.arange(start, end + spacing / 2, spacing))
        for start, end in zip((0, *lower[1:]), upper, strict=True)
    ]
    x, y, z = np.meshgrid(*axes, indexing="ij", sparse=True)
    half = _compute_distance(parts[0], x, y, z)
    for part in parts[1:]:
        distance = _compute_distance(part, x, y, z)
        if part.is_cavity:
            half = -_compute_smooth_minimum(-half, distance, part.blend)
        else:
            half = _compute_smooth_minimum(half, distance, part.blend)
    return Grid(to_float32(np.concatenate([half[:0:-1], half])), to_float32(lower), spacing)


def _compute_distance(part: Ellipsoid, x: FloatArray, y: FloatArray, z: FloatArray) -> FloatArray:
    """Approximate the distance as the ellipsoid's implicit function over its gradient's norm."""
    y = y - part.center[1]
    z = z - part.center[2] - part.shear[1] * y
    x = x - part.center[0] - part.shear[0] * z
    terms = [
        (offset / radius) ** 2 + 1e-9 for offset, radius in zip((x, y, z), part.radii, strict=True)
    ]
    level = np.sqrt(sum(terms))
    gradient = np.sqrt(
        sum(term / radius**2 for term, radius in zip(terms, part.radii, strict=True))
    )
    return to_float32(level * (level - 1) / gradient)


def _compute_smooth_minimum(first: FloatArray, second: FloatArray, blend: float) -> FloatArray:
    overlap = np.maximum(blend - np.abs(first - second), 0)
    return to_float32(np.minimum(first, second) - overlap * overlap / (4 * blend))
