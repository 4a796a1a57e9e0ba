"""True coverage, measured on a stereographic map of the scalp and so independent of the shot."""

from functools import cache

import numpy as np
from scipy.ndimage import map_coordinates

from training.renderer.anatomy import build_skull_field
from training.renderer.arrays import FloatArray, compute_norm, to_float32
from training.renderer.follicles import project_to_skull
from training.renderer.rasterizer import draw_polylines
from training.renderer.scalp import compute_zone_mask
from training.renderer.shot import ZONES, Zone
from training.renderer.strands import Strands

MAP_SIZE = 192
MAP_CENTER = (MAP_SIZE - 1) / 2
EQUATOR_RADIUS_PIXELS = 64.0


def draw_coverage_map(strands: Strands) -> FloatArray:
    """Return the hair's opacity along rays from the centre of the cranium."""
    columns, rows, pixels_per_cm = _project_points(strands.points)
    vertices = np.stack([columns, rows, np.zeros_like(rows)], axis=-1)
    no_colors = np.empty((*rows.shape, 0), dtype=np.float32)
    depth_buffer = np.ones((MAP_SIZE, MAP_SIZE), dtype=np.float32)
    return draw_polylines(
        vertices, strands.widths[:, None] * pixels_per_cm, no_colors, depth_buffer
    )[..., 0]


def sample_coverage_map(coverage_map: FloatArray, points: FloatArray) -> FloatArray:
    columns, rows, _ = _project_points(points)
    return to_float32(map_coordinates(coverage_map, [rows, columns], order=1, mode="nearest"))


def compute_scores(coverage_map: FloatArray, shape_index: int, side: int) -> dict[Zone, float]:
    """Return the covered percentage of each zone's area, with the temple on `side` (1 or -1)."""
    weights = {zone: _build_zone_weights(shape_index, zone, side) for zone in ZONES}
    return {zone: 100 * float(np.average(coverage_map, weights=weights[zone])) for zone in ZONES}


def _project_points(points: FloatArray) -> tuple[FloatArray, FloatArray, FloatArray]:
    """Return column, row and scale. The projection is conformal, so one scale serves all widths."""
    pixels_per_cm = EQUATOR_RADIUS_PIXELS / np.maximum(compute_norm(points) + points[..., 1], 1)
    return (
        MAP_CENTER + points[..., 0] * pixels_per_cm,
        MAP_CENTER + points[..., 2] * pixels_per_cm,
        pixels_per_cm,
    )


@cache
def _build_zone_weights(shape_index: int, zone: Zone, side: int) -> FloatArray:
    """Return the area of `zone` in each pixel of the map."""
    v, u = (np.indices((MAP_SIZE, MAP_SIZE)).reshape(2, -1) - MAP_CENTER) / EQUATOR_RADIUS_PIXELS
    directions = np.stack([2 * u, 1 - u * u - v * v, 2 * v], axis=-1)
    points = project_to_skull(build_skull_field(shape_index), directions)
    _, _, pixels_per_cm = _project_points(points)
    return (compute_zone_mask(points, zone, side) / pixels_per_cm**2).reshape(MAP_SIZE, MAP_SIZE)
