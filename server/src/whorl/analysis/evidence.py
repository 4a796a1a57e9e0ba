"""Converts an estimate in head coordinates to what the app shows and describes."""

import numpy as np
from PIL import Image

from whorl.analysis.coverage import MINIMUM_ZONE_WEIGHT, CoverageEstimate
from whorl.analysis.geometry import (
    FloatArray,
    create_grid,
    create_scaling,
    create_translation,
    create_viewport,
)
from whorl.analysis.resampling import calculate_bounds
from whorl.analysis.signature import COVERAGE_EXTENT, COVERAGE_GRID_SIZE
from whorl.analysis.types import BoundingBox, CoverageMap, RegionalCoverage, Zone

MAP_SIZE = 24


def create_bounding_box(bounds: FloatArray, photo_size: tuple[int, int]) -> BoundingBox:
    x, y = (bounds[0] / photo_size).round(4).tolist()
    width, height = ((bounds[1] - bounds[0]) / photo_size).round(4).tolist()
    return BoundingBox(x, y, width, height)


def resample_percentages(grid: FloatArray, map_to_grid: FloatArray) -> list[int]:
    image = Image.fromarray(grid.astype(np.float32)).transform(
        (MAP_SIZE, MAP_SIZE),
        Image.Transform.AFFINE,
        map_to_grid[:2].ravel().tolist(),
        Image.Resampling.BILINEAR,
    )
    return [round(100 * value) for value in np.asarray(image).ravel().tolist()]


def create_coverage_map(
    estimate: CoverageEstimate, frame: FloatArray, photo_size: tuple[int, int]
) -> CoverageMap:
    bounds = calculate_bounds(frame, COVERAGE_EXTENT)
    cell_size = (bounds[1] - bounds[0]) / MAP_SIZE
    map_to_photo = create_translation(*bounds[0]) @ create_scaling(*cell_size)
    grid_to_photo = frame @ create_viewport(COVERAGE_GRID_SIZE, COVERAGE_EXTENT)
    map_to_grid = np.linalg.inv(grid_to_photo) @ map_to_photo
    return CoverageMap(
        bounding_box=create_bounding_box(bounds, photo_size),
        column_count=MAP_SIZE,
        row_count=MAP_SIZE,
        coverage=resample_percentages(estimate.coverage, map_to_grid),
        zone_weights=resample_percentages(estimate.zone_weights, map_to_grid),
    )


def split_coverage(estimate: CoverageEstimate, axis: FloatArray, part_count: int) -> list[float]:
    """Return the coverage, 0..100, of equal-area parts of the zone in order of `axis`."""
    _, line_indices = np.unique(axis.ravel(), return_inverse=True)
    weights = estimate.zone_weights.ravel() + MINIMUM_ZONE_WEIGHT
    area = np.cumsum([0, *np.bincount(line_indices, weights)])
    covered_area = np.cumsum([0, *np.bincount(line_indices, weights * estimate.coverage.ravel())])
    edges = np.linspace(0, area[-1], part_count + 1)
    shares = np.diff(np.interp(edges, area, covered_area)) / np.diff(edges)
    return [round(100 * float(share), 1) for share in shares]


def measure_regions(estimate: CoverageEstimate, frame: FloatArray, zone: Zone) -> RegionalCoverage:
    x, y = create_grid(COVERAGE_GRID_SIZE, COVERAGE_EXTENT)
    if zone == Zone.TEMPLES:
        # The temple lies on the face's side of the cranium's centre.
        is_facing_left = (x * estimate.zone_weights).sum() < 0
        front, centre, back = split_coverage(estimate, x if is_facing_left else -x, 3)
        return RegionalCoverage(front, centre, back, left=None, right=None)
    front, centre, back = split_coverage(estimate, -y, 3)
    is_upright = frame[0, 0] > 0
    left, right = split_coverage(estimate, x if is_upright else -x, 2)
    return RegionalCoverage(front, centre, back, left, right)
