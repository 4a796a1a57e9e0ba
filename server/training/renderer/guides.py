"""Guide curves: the combed paths that the strands around them follow."""

import numpy as np

from training.renderer.anatomy import build_skull_field
from training.renderer.arrays import (
    FloatArray,
    compute_dot,
    compute_norm,
    compute_smoothstep,
    mix_vectors,
    normalize_vectors,
    to_float32,
)
from training.renderer.follicles import compute_parting_distance, compute_top_weight
from training.renderer.grid import compute_normals, sample_grid
from training.renderer.noise import sample_noise
from training.renderer.person import LENGTH_RANGES, Curl, Hair, Person
from training.renderer.sampling import create_rng
from training.renderer.scalp import compute_scalp_height, compute_setback

DOWN = to_float32([0, -1, -0.15])
MAX_FRINGE_CM = 2.5
MAX_COILED_LENGTH_CM = 9.0
MIN_POINTS_PER_TURN = 3.3
# (radius, period) of the helix in centimetres.
CURL_HELICES: dict[Curl, tuple[float, float]] = {
    "straight": (0.05, 9.0),
    "wavy": (0.32, 5.5),
    "curly": (0.45, 2.4),
    "coily": (0.22, 0.8),
}


def get_path_length(hair: Hair) -> float:
    """Return the length of the longest guides. Coily hair shrinks to a fraction of its length."""
    return min(hair.length, MAX_COILED_LENGTH_CM) if hair.curl == "coily" else hair.length


def grow_guides(person: Person, roots: FloatArray, point_count: int) -> FloatArray:
    """Return a polyline of `point_count` points from each root, at a height above the skull."""
    hair = person.hair
    rng = create_rng(person.seed, "guides")
    field = build_skull_field(person.skull.shape_index)
    lengths = _compute_lengths(hair, roots)
    steps = lengths / (point_count - 1)
    layers = np.clip(
        rng.uniform(0.4, 0.9, len(roots)) + 0.5 * hair.disorder * sample_noise(roots, 1.6, rng),
        0.15,
        1.3,
    )
    final_heights = hair.volume * layers * lengths / get_path_length(hair)
    deviations = hair.disorder * (
        0.8 * sample_noise(roots, 2.2, rng) + rng.normal(0, 0.4, len(roots))
    )
    points = [roots]
    for index in range(1, point_count):
        normals = compute_normals(field, points[-1])
        flow = _compute_flow(person, roots, points[-1], normals)
        tangents = normalize_vectors(flow - normals * compute_dot(flow, normals)[:, None])
        tangents = normalize_vectors(tangents + np.cross(normals, tangents) * deviations[:, None])
        heights = final_heights * (1 - np.exp(-0.9 * index * steps / final_heights))
        rise = np.clip((heights - sample_grid(field, points[-1])) / steps, -0.5, 0.85)
        directions = tangents * np.sqrt(1 - rise**2)[:, None] + normals * rise[:, None]
        # Below the skull's widest point, long hair hangs instead of following the surface.
        hanging = compute_smoothstep(1, -2, points[-1][:, 1])
        hanging *= compute_smoothstep(2, 6, index * steps)
        directions = mix_vectors(directions, DOWN, hanging * (rise < 0.1))
        points.append(to_float32(points[-1] + directions * steps[:, None]))
    return np.stack(points, axis=1)


def curl_guides(person: Person, guides: FloatArray) -> FloatArray:
    """Wind each guide into a helix. Neighbours have similar phases, so that they form locks."""
    rng = create_rng(person.seed, "curl")
    radius, period = CURL_HELICES[person.hair.curl]
    segments = np.gradient(guides, axis=1)
    steps = compute_norm(segments)
    arc_lengths = np.cumsum(steps, axis=1) - steps[:, :1]
    period = max(period, MIN_POINTS_PER_TURN * float(steps.max()))
    phases = 2.5 * sample_noise(guides[:, 0], period / 2, rng) + rng.normal(0, 0.4, len(guides))
    angles = (2 * np.pi * arc_lengths / period + phases[:, None])[..., None]
    lateral = normalize_vectors(np.cross(segments, guides))
    outward = normalize_vectors(np.cross(lateral, segments))
    radii = np.minimum(radius, 0.4 * arc_lengths)[..., None]
    return to_float32(guides + radii * (lateral * np.cos(angles) + 0.7 * outward * np.sin(angles)))


def _compute_lengths(hair: Hair, roots: FloatArray) -> FloatArray:
    ratio = hair.side_length_ratio
    top_weight = compute_top_weight(roots)
    lengths = get_path_length(hair) * (ratio + (1 - ratio) * top_weight)
    if hair.length < LENGTH_RANGES["long"][0]:
        taper = compute_smoothstep(4, -1, compute_scalp_height(roots)) * (1 - top_weight)
        lengths *= 1 - 0.55 * taper
    if hair.style == "natural":
        lengths = np.minimum(lengths, MAX_FRINGE_CM + 0.7 * np.abs(compute_setback(roots)))
    return to_float32(lengths)


def _compute_flow(
    person: Person, roots: FloatArray, points: FloatArray, normals: FloatArray
) -> FloatArray:
    """Return the combing direction at `points` of the guides that start at `roots`."""
    hair = person.hair
    x, y, z = points.T
    if hair.style == "swept_back":
        lateral = 0.03 * x + 0.08 * hair.parting_offset * (y > 3)
        return to_float32(np.stack([lateral, 0.1 * z - 0.35, -np.ones_like(x)], axis=-1))
    offsets = points - to_float32(hair.whorl_position)
    radial = normalize_vectors(offsets - normals * compute_dot(offsets, normals)[:, None])
    twist = hair.whorl_twist * np.exp(-compute_norm(offsets) / 4)
    spiral = radial + np.cross(normals, radial) * twist[:, None]
    flow = mix_vectors(spiral, to_float32([0, -1, -0.45]), compute_smoothstep(5.5, 1, y))
    if hair.style == "natural":
        return flow
    side = np.sign(compute_parting_distance(person, roots))
    # The backward component grows towards the forehead, which keeps the hair off the face.
    backward = 0.1 + 0.9 * compute_smoothstep(2, 8, z)
    parted = np.stack(
        [side * compute_smoothstep(-1, 5, y), -compute_smoothstep(2, 7, side * x), -backward],
        axis=-1,
    )
    return mix_vectors(flow, parted, compute_smoothstep(-7.5, -3.5, z))
