"""The scalp and its zones as functions of head-space points. None depends on the hair."""

import numpy as np

from training.renderer.arrays import FloatArray, compute_norm, compute_smoothstep, to_float32
from training.renderer.shot import Zone

SCALP_RADIUS_CM = 9.0
HAIRLINE_ZONE_DEPTH_CM = 5.0
TEMPLE_ZONE_DEPTH_CM = 3.5
ZONE_HALF_WIDTH_CM = 4.8
CROWN_CENTER_SETBACK_CM = 11.8
CROWN_HALF_LENGTH_CM = 6.3
HAIRLINE_CORNER = to_float32([4.6, 4.9, 5.9])
TEMPORAL_POINT = to_float32([6.4, 0.8, 5.2])

# (azimuth in degrees from the face, y) of the original hairline: forehead, corner, temporal
# point, sideburn, above the ear, nape.
HAIRLINE_PROFILE = np.array([
    (0, 5.1), (20, 5.2), (38, 4.9), (47, 3.2), (51, 0.8), (60, -0.8), (69, -2.4), (74, -4.6),
    (82, -4.6), (86, -1.4), (98, -0.6), (111, -1.5), (122, -5.2), (140, -7.8), (180, -8.6),
])  # fmt: skip


def compute_scalp_height(points: FloatArray) -> FloatArray:
    """Return the height above the original hairline, which is negative outside the scalp."""
    azimuth = np.degrees(np.arctan2(np.abs(points[:, 0]), points[:, 2]))
    return to_float32(
        points[:, 1] - np.interp(azimuth, HAIRLINE_PROFILE[:, 0], HAIRLINE_PROFILE[:, 1])
    )


def compute_setback(points: FloatArray) -> FloatArray:
    """Return the arc length behind the original frontal hairline, over the top of the head."""
    x, y, z = points.T
    hairline_angle = -1.0 + 0.006 * x * x
    return to_float32(SCALP_RADIUS_CM * (np.arctan2(-z, y) - hairline_angle))


def mirror_points(points: FloatArray) -> FloatArray:
    """Reflect the points with negative x to the positive side."""
    return np.column_stack([np.abs(points[:, 0]), points[:, 1:]])


def compute_temple_distance(points: FloatArray) -> FloatArray:
    """Return the distance to the nearer segment from hairline corner to temporal point."""
    offsets = mirror_points(points) - HAIRLINE_CORNER
    edge = TEMPORAL_POINT - HAIRLINE_CORNER
    fraction = np.clip(offsets @ edge / (edge @ edge), 0, 1)
    return compute_norm(offsets - fraction[:, None] * edge)


def compute_scalp_mask(points: FloatArray) -> FloatArray:
    return _to_mask(compute_scalp_height(points))


def compute_zone_mask(points: FloatArray, zone: Zone, side: float) -> FloatArray:
    """Return each point's membership of `zone`. The sign of `side` selects the temple, as x."""
    x, y, _ = points.T
    if zone == "hairline":
        margin = np.minimum(
            HAIRLINE_ZONE_DEPTH_CM - compute_setback(points), ZONE_HALF_WIDTH_CM - np.abs(x)
        )
    elif zone == "crown":
        along = (compute_setback(points) - CROWN_CENTER_SETBACK_CM) / CROWN_HALF_LENGTH_CM
        radius = np.cbrt(np.abs(along) ** 3 + np.abs(x / ZONE_HALF_WIDTH_CM) ** 3)
        margin = (1 - radius) * ZONE_HALF_WIDTH_CM
    else:
        margin = np.minimum.reduce(
            [TEMPLE_ZONE_DEPTH_CM - compute_temple_distance(points), y, x if side >= 0 else -x]
        )
    return _to_mask(np.minimum(margin, compute_scalp_height(points)))


def _to_mask(margin: FloatArray) -> FloatArray:
    return compute_smoothstep(-0.1, 0.1, margin)
