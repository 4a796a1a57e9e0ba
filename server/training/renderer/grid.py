"""Scalar fields on voxel grids: interpolation, normals and ray marching."""

from typing import NamedTuple

import numpy as np
from numba import njit

from training.renderer.arrays import FloatArray, normalize_vectors, to_float32

MAX_MARCH_STEPS = 80
MAX_DEPTH_CM = 150.0
HIT_DISTANCE_CM = 0.025


class Grid(NamedTuple):
    """`values[i, j, k]` is the field at `origin + spacing * (i, j, k)`."""

    values: FloatArray
    origin: FloatArray
    spacing: float


@njit(cache=True, fastmath=True)
def _locate_cell(coordinate: float, size: int) -> tuple[int, float]:
    clamped = min(max(coordinate, 0.0), size - 1.001)
    return int(clamped), clamped - int(clamped)


@njit(cache=True, fastmath=True, forceinline=True)
def _interpolate_value(values: FloatArray, x: float, y: float, z: float) -> float:
    """Interpolate at the fractional indices `x`, `y` and `z`."""
    i, u = _locate_cell(x, values.shape[0])
    j, v = _locate_cell(y, values.shape[1])
    k, w = _locate_cell(z, values.shape[2])
    edge_00 = values[i, j, k] * (1 - w) + values[i, j, k + 1] * w
    edge_01 = values[i, j + 1, k] * (1 - w) + values[i, j + 1, k + 1] * w
    edge_10 = values[i + 1, j, k] * (1 - w) + values[i + 1, j, k + 1] * w
    edge_11 = values[i + 1, j + 1, k] * (1 - w) + values[i + 1, j + 1, k + 1] * w
    return float(
        (edge_00 * (1 - v) + edge_01 * v) * (1 - u) + (edge_10 * (1 - v) + edge_11 * v) * u
    )


@njit(cache=True, fastmath=True)
def sample_grid(grid: Grid, points: FloatArray) -> FloatArray:
    """Interpolate trilinearly at `points` (N, 3), which are clamped to the grid."""
    samples = np.empty(len(points), dtype=np.float32)
    values, origin, scale = grid.values, grid.origin, 1 / grid.spacing
    for index in range(len(points)):
        samples[index] = _interpolate_value(
            values,
            (points[index, 0] - origin[0]) * scale,
            (points[index, 1] - origin[1]) * scale,
            (points[index, 2] - origin[2]) * scale,
        )
    return samples


@njit(cache=True, fastmath=True)
def sample_distance(field: Grid, points: FloatArray) -> FloatArray:
    """Sample a signed distance `field`, adding each point's distance outside the grid."""
    distances = sample_grid(field, points)
    for index in range(len(points)):
        squared_excess = 0.0
        for axis in range(3):
            offset = points[index, axis] - field.origin[axis]
            extent = field.spacing * (field.values.shape[axis] - 1)
            squared_excess += max(0.0, -offset, offset - extent) ** 2
        distances[index] += np.sqrt(squared_excess)
    return distances


@njit(cache=True, fastmath=True)
def march_rays(field: Grid, origin: FloatArray, rays: FloatArray) -> FloatArray:
    """Return the depth at which each ray meets the signed distance `field`, or MAX_DEPTH_CM."""
    depths = np.full(len(rays), MAX_DEPTH_CM, dtype=np.float32)
    values, scale = field.values, 1 / field.spacing
    start = (origin - field.origin) * scale
    for index in range(len(rays)):
        depth, exit_depth = 0.0, MAX_DEPTH_CM
        for axis in range(3):
            slope = rays[index, axis] or 1e-9
            lower = (field.origin[axis] - origin[axis]) / slope
            upper = lower + field.spacing * (field.values.shape[axis] - 1) / slope
            depth = max(depth, min(lower, upper))
            exit_depth = min(exit_depth, max(lower, upper))
        for _ in range(MAX_MARCH_STEPS):
            if depth > exit_depth:
                break
            distance = _interpolate_value(
                values,
                start[0] + rays[index, 0] * scale * depth,
                start[1] + rays[index, 1] * scale * depth,
                start[2] + rays[index, 2] * scale * depth,
            )
            depth += distance
            if distance < HIT_DISTANCE_CM:
                break
        if depth <= exit_depth:
            depths[index] = depth
    return depths


def compute_normals(field: Grid, points: FloatArray) -> FloatArray:
    offsets = to_float32(np.eye(3) * field.spacing)
    gradient = [
        sample_grid(field, points + offset) - sample_grid(field, points - offset)
        for offset in offsets
    ]
    return normalize_vectors(np.stack(gradient, axis=-1))
