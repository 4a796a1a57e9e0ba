"""Measures exposure, focus, lighting and framing around the located head."""

import numpy as np
from PIL import Image

from whorl.analysis.geometry import FloatArray, create_grid
from whorl.analysis.resampling import Region, calculate_bounds, clip_bounds
from whorl.analysis.signature import COVERAGE_EXTENT, COVERAGE_GRID_SIZE
from whorl.analysis.types import PhotoConditions

LUMA_WEIGHTS = np.array([0.299, 0.587, 0.114], np.float32)
CLIPPED_LUMA = 0.98
SAMPLES_PER_CELL = 3
# Values of `measure_edge_ratio` at sharpness 0 and 1.
BLURRED_EDGE_RATIO = 0.245
SHARP_EDGE_RATIO = 0.45
# (row step, column step, factor). The factor equalises the ratios of a defocused photo, because a
# diagonal step is longer.
EDGE_DIRECTIONS = ((0, 1, 1.0), (1, 0, 1.0), (1, 1, 0.82), (1, -1, 0.82))


def measure_edge_strength(luma: FloatArray, row_step: int, column_step: int) -> float:
    """Return the 4-norm of second differences along one step, which strong edges dominate."""
    margin = max(row_step, abs(column_step))
    height, width = np.maximum(np.subtract(luma.shape, 2 * margin), 0)
    before, center, after = (
        luma[margin + sign * row_step :, margin + sign * column_step :][:height, :width]
        for sign in (-1, 0, 1)
    )
    return float(np.square(np.square(before - 2 * center + after)).sum() ** 0.25)


def measure_edge_ratio(luma: FloatArray) -> float:
    """Return fine over coarse edge strength: blur lowers it, a smooth bald scalp does not.

    Camera shake blurs along one direction only, so the lowest ratio counts.
    """
    ratios = []
    for row_step, column_step, factor in EDGE_DIRECTIONS:
        fine = measure_edge_strength(luma, 2 * row_step, 2 * column_step)
        coarse = measure_edge_strength(luma, 6 * row_step, 6 * column_step)
        ratios.append(factor * fine / max(coarse, 1e-6))
    return min(ratios)


def measure_cut_off_fraction(
    zone_weights: FloatArray, frame: FloatArray, photo_size: tuple[int, int]
) -> float:
    """Return the share of the zone that lies outside the photo."""
    x, y = create_grid(COVERAGE_GRID_SIZE, COVERAGE_EXTENT)
    positions = np.dstack([x, y, np.ones_like(x)]) @ frame[:2].T
    is_outside = ((positions < 0) | (positions > photo_size)).any(2)
    return float(np.average(is_outside, weights=zone_weights))


def measure_conditions(
    photo: Image.Image, region: Region, frame: FloatArray, zone_weights: FloatArray
) -> PhotoConditions:
    # Unlike a crop, this box has no fill, whose border would count as a sharp edge.
    bounds = calculate_bounds(region.photo_to_region @ frame, 1)
    head_image = region.image.crop(clip_bounds(bounds, region.image))
    head_luma = np.asarray(head_image) @ LUMA_WEIGHTS / 255

    size = COVERAGE_GRID_SIZE * SAMPLES_PER_CELL
    luma = region.extract_crop(frame, size, COVERAGE_EXTENT) @ LUMA_WEIGHTS / 255
    pixel_weights = zone_weights.repeat(SAMPLES_PER_CELL, 0).repeat(SAMPLES_PER_CELL, 1)
    x, y = create_grid(size, COVERAGE_EXTENT)
    is_head = np.hypot(x, y) < 0.9
    left, right = luma[is_head & (x < 0)].mean(), luma[is_head & (x > 0)].mean()

    edge_ratio = measure_edge_ratio(head_luma)
    return PhotoConditions(
        brightness=float(np.percentile(head_luma, 95)),
        clipped_fraction=float(np.average(luma > CLIPPED_LUMA, weights=pixel_weights)),
        sharpness=float(np.interp(edge_ratio, (BLURRED_EDGE_RATIO, SHARP_EDGE_RATIO), (0, 1))),
        light_imbalance=float(abs(left - right) / max(left + right, 1e-6)),
        head_size=float(2 * np.hypot(*frame[:2, 0]) / min(photo.size)),
        head_offset=float(np.hypot(*(frame[:2, 2] / photo.size - 0.5))),
    )
