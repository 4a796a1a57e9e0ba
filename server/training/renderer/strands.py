"""A person's hair as polylines, interpolated from the guide curves."""

from dataclasses import dataclass

import numpy as np
from scipy.spatial import KDTree

from training.renderer.arrays import FloatArray, IndexArray, mix_vectors, to_float32, to_linear
from training.renderer.follicles import build_follicles, compute_density, compute_parting_distance
from training.renderer.guides import CURL_HELICES, curl_guides, get_path_length, grow_guides
from training.renderer.noise import sample_noise
from training.renderer.person import Hair, Person
from training.renderer.sampling import create_rng

GUIDE_COUNT = 2400
LOCK_COUNT = 350
SCALP_AREA_CM2 = 520.0
MAX_POINT_COUNT = 32
FIBER_WIDTH_CM = 0.018
KINK_SIZE_CM = 0.6
KINK_ELONGATION = 1.6
GREY_STRAND_COLOR = (200, 198, 195)


@dataclass(frozen=True)
class Strands:
    """`points` is (strand, point, 3); `widths` (cm) and linear `colors` are per strand."""

    points: FloatArray
    widths: FloatArray
    colors: FloatArray


def grow_strands(person: Person) -> Strands:
    """Lost strands draw their random values too, so that the remaining ones keep theirs."""
    hair = person.hair
    rng = create_rng(person.seed, "strands")
    point_count = _count_points(hair)
    roots = _sample_roots(person, point_count, rng)
    strand_count = len(roots)

    # Thinning hair is sparser, finer and shorter. The three exponents sum to 1, so strand area
    # is proportional to density.
    density = compute_density(person, roots)
    is_present = np.arange(strand_count) < strand_count * density**0.3
    full_width = _compute_full_width(hair, strand_count)
    widths = full_width * density**0.55 * rng.uniform(1.0, 1.5, strand_count)
    length_fractions = density**0.15 * rng.uniform(0.6, 1, strand_count)

    guides = _build_guides(person, roots[:GUIDE_COUNT], point_count)
    guide_indices = _find_nearest(person, guides[:, 0], roots[is_present])
    paths = _truncate_guides(guides, guide_indices, length_fractions[is_present])
    root_offsets = roots[is_present] - paths[:, 0]
    drift = _sample_tip_offsets(hair, strand_count, rng)[is_present] - hair.clumping * root_offsets
    paths += root_offsets[:, None] + drift[:, None] * to_float32(np.linspace([0], [1], point_count))
    if hair.curl == "coily":
        kinks = rng.random((strand_count, point_count - 1, 3), dtype=np.float32) - 0.5
        paths[:, 1:] += min(KINK_SIZE_CM, hair.length / 2) * kinks[is_present]

    colors = _sample_colors(hair, strand_count, full_width, rng)
    streaks = rng.normal(size=len(guides)) + sample_noise(guides[:, 0], 1.2, rng)
    return Strands(
        points=paths,
        widths=to_float32(widths[is_present]),
        colors=to_float32(colors[is_present] * np.exp(0.14 * streaks)[guide_indices, None]),
    )


def _sample_roots(person: Person, point_count: int, rng: np.random.Generator) -> FloatArray:
    follicles = build_follicles(person.skull.shape_index)
    strand_count = min(person.hair.vertex_count // max(point_count, 3), len(follicles))
    start = rng.integers(len(follicles) - strand_count + 1)
    return follicles[start : start + strand_count]


def _compute_full_width(hair: Hair, strand_count: int) -> float:
    """Return the width at which `strand_count` strands reach `hair.optical_depth`."""
    length = get_path_length(hair) * (KINK_ELONGATION if hair.curl == "coily" else 1)
    return hair.optical_depth * SCALP_AREA_CM2 / (strand_count * length)


def _sample_tip_offsets(hair: Hair, count: int, rng: np.random.Generator) -> FloatArray:
    """The Laplace distribution's long tails give a few stray hairs."""
    scale = (0.05 + 0.2 * hair.disorder) * min(hair.length, 3) ** 0.6
    return to_float32(rng.laplace(0, scale * (1.5 if hair.curl == "coily" else 1), (count, 3)))


def _count_points(hair: Hair) -> int:
    _, period = CURL_HELICES[hair.curl]
    return min(2 + round(get_path_length(hair) / min(1.5, period / 4)), MAX_POINT_COUNT)


def _build_guides(person: Person, roots: FloatArray, point_count: int) -> FloatArray:
    """Grow the guides and move their tips towards the nearest lock's guide."""
    guides = grow_guides(person, roots, point_count)
    locks = guides[_find_nearest(person, roots[:LOCK_COUNT], roots)]
    attraction = 0.7 * person.hair.clumping * np.linspace(0, 1, point_count)[:, None]
    return curl_guides(person, to_float32(guides + (locks - guides) * attraction))


def _find_nearest(person: Person, candidates: FloatArray, roots: FloatArray) -> IndexArray:
    """Return the index of each root's nearest candidate on the same side of any parting."""
    points = np.concatenate([candidates, roots])
    if person.hair.style == "parted":
        points[:, 0] += 5 * np.sign(compute_parting_distance(person, points))
    _, indices = KDTree(points[: len(candidates)]).query(points[len(candidates) :], eps=1)
    return np.asarray(indices, dtype=np.intp)


def _truncate_guides(
    guides: FloatArray, indices: IndexArray, length_fractions: FloatArray
) -> FloatArray:
    """Resample the first `length_fractions` of `guides[indices]` at the same point count."""
    point_count = guides.shape[1]
    positions = to_float32(
        np.outer(length_fractions, np.linspace(0, point_count - 1.001, point_count))
    )
    lower = positions.astype(np.intp) + indices[:, None] * point_count
    starts = guides.reshape(-1, 3).take(lower, axis=0)
    ends = guides.reshape(-1, 3).take(lower + 1, axis=0)
    return to_float32(starts + (ends - starts) * (positions - np.floor(positions))[..., None])


def _sample_colors(hair: Hair, count: int, width: float, rng: np.random.Generator) -> FloatArray:
    """Return each strand's colour as the mean over the fibres that its `width` stands for."""
    fiber_count = 1 + int(width / FIBER_WIDTH_CM)
    grey_fractions = rng.binomial(fiber_count, hair.grey_fraction, count) / fiber_count
    colors = mix_vectors(to_linear(hair.color), to_linear(GREY_STRAND_COLOR), grey_fractions)
    return to_float32(colors * rng.uniform(0.7, 1.3, (count, 1)))
