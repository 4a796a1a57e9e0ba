"""Where hair can grow, and how much of it remains after loss."""

from functools import cache

import numpy as np
from scipy.stats.qmc import Halton

from training.renderer.anatomy import CRANIUM_RADII, build_skull_field
from training.renderer.arrays import (
    FloatArray,
    compute_norm,
    compute_smoothstep,
    normalize_vectors,
    to_float32,
)
from training.renderer.grid import Grid, sample_grid
from training.renderer.noise import sample_noise
from training.renderer.person import Person
from training.renderer.sampling import create_rng
from training.renderer.scalp import (
    HAIRLINE_CORNER,
    SCALP_RADIUS_CM,
    compute_scalp_height,
    compute_setback,
    compute_temple_distance,
    mirror_points,
)

CANDIDATE_COUNT = 400_000
HAIRLINE_FADE_CM = 0.6


def project_to_skull(field: Grid, directions: FloatArray) -> FloatArray:
    """Return where rays from the centre of the cranium along `directions` leave the skull."""
    directions = normalize_vectors(directions)
    points = directions * SCALP_RADIUS_CM
    for _ in range(5):
        points -= directions * sample_grid(field, points)[:, None]
    return points


@cache
def build_follicles(shape_index: int) -> FloatArray:
    """Return points on the scalp, in an order that spreads every contiguous slice evenly.

    Independent random roots would form clusters, and make short hair look speckled.
    """
    heights, turns = Halton(d=2, scramble=False).random(CANDIDATE_COUNT).T
    y, azimuth = 2 * heights - 1, 2 * np.pi * turns
    radius = np.sqrt(1 - y * y)
    directions = np.stack([radius * np.sin(azimuth), y, radius * np.cos(azimuth)], axis=-1)
    field = build_skull_field(shape_index)
    points = project_to_skull(field, directions * CRANIUM_RADII)
    is_on_surface = np.abs(sample_grid(field, points)) < 0.1
    return to_float32(points[is_on_surface & (compute_scalp_height(points) > -HAIRLINE_FADE_CM)])


def compute_top_weight(points: FloatArray) -> FloatArray:
    """Return 1 on top of the head and 0 on the sides and back, which pattern loss spares."""
    return compute_smoothstep(1.5, 5.0, points[:, 1] - 0.25 * np.minimum(points[:, 2], 0))


def compute_density(person: Person, points: FloatArray) -> FloatArray:
    """Return the remaining share of hair at each point."""
    loss = person.loss
    rng = create_rng(person.seed, "density")
    irregularity = 0.3 * sample_noise(points, 2.5, rng) + 0.15 * sample_noise(points, 0.7, rng)
    height = compute_scalp_height(points) + 0.4 * irregularity
    density = loss.density * compute_smoothstep(-HAIRLINE_FADE_CM, HAIRLINE_FADE_CM / 2, height)
    density *= loss.top_density ** (compute_top_weight(points) * np.exp(0.5 * irregularity))
    retention = _compute_pattern_retention(person, points, irregularity)
    density *= loss.residual_density + (1 - loss.residual_density) * retention
    if person.hair.style == "parted":
        density *= _compute_parting_retention(person, points)
    return density


def compute_parting_distance(person: Person, points: FloatArray) -> FloatArray:
    """Return the signed distance in x from the parting, which is slightly uneven."""
    deviation = 0.07 * sample_noise(points, 0.9, create_rng(person.seed, "parting"))
    return to_float32(points[:, 0] - person.hair.parting_offset + deviation)


def _compute_pattern_retention(
    person: Person, points: FloatArray, irregularity: FloatArray
) -> FloatArray:
    loss = person.loss
    corner_offsets = (mirror_points(points) - HAIRLINE_CORNER) * to_float32([1.6, 1.5, 1])
    vertex_offsets = (points - to_float32(person.hair.whorl_position)) * to_float32([1.1, 1.1, 0.9])
    side_margin = 20 * (1 - compute_top_weight(points)) ** 2
    retention = np.ones(len(points), dtype=np.float32)
    for distance, extent in (
        (np.maximum(compute_setback(points), 0) + side_margin, loss.recession),
        (compute_norm(corner_offsets) + 0.1 * side_margin, loss.temple_recession),
        (compute_temple_distance(points), min(0.045 * loss.temple_recession**2, 3)),
        (compute_norm(vertex_offsets), loss.vertex_radius),
    ):
        edge = compute_smoothstep(
            -loss.edge_width, loss.edge_width, distance + irregularity - extent
        )
        # Coverage saturates with density, so `edge` is squared to keep the visible edge gradual.
        retention *= 1 - min(extent, 1) * (1 - edge**2)
    return retention


def _compute_parting_retention(person: Person, points: FloatArray) -> FloatArray:
    width = person.loss.parting_width
    distance = np.abs(compute_parting_distance(person, points))
    along = compute_smoothstep(-7.5, -5, points[:, 2]) * compute_top_weight(points)
    return 1 - along * (1 - compute_smoothstep(0, 0.85 * width + 0.01, distance) ** 2)
