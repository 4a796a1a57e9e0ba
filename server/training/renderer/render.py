"""Composes a person and a shot into an image with its labels."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from training.renderer.arrays import GAMMA, FloatArray
from training.renderer.background import draw_background
from training.renderer.body import Body, trace_body
from training.renderer.body_shading import shade_body
from training.renderer.camera import Camera, HeadFrame
from training.renderer.coverage import compute_scores, draw_coverage_map
from training.renderer.lighting import build_illumination, shade_strands
from training.renderer.person import Person
from training.renderer.rasterizer import draw_polylines
from training.renderer.scalp import compute_scalp_mask, compute_zone_mask
from training.renderer.shot import Shot, Zone
from training.renderer.strands import grow_strands

# Strands are offset copies of their guides, so they can dip slightly below the skin.
DEPTH_BIAS_CM = 0.4
HIGHLIGHT_KNEE = 0.7


@dataclass(frozen=True)
class Render:
    """An image and its labels. Maps are (height, width), from 0 to 1.

    Attributes:
        image: sRGB, (height, width, 3).
        alpha: Opacity of the head, hair and torso.
        coverage: Opacity of the hair.
        scalp_mask: The scalp inside the original hairline, whether or not hair covers it.
        zone_mask: The part of `scalp_mask` in the view's zone; empty for the back view.
        scores: True score of each zone, 0 to 100. The shot only selects the nearer temple.
        visible_score: 100 times the mean of `coverage` in `zone_mask`; None if that is empty.
    """

    image: NDArray[np.uint8]
    alpha: FloatArray
    coverage: FloatArray
    scalp_mask: FloatArray
    zone_mask: FloatArray
    scores: dict[Zone, float]
    visible_score: float | None
    head_frame: HeadFrame


def render_head(person: Person, shot: Shot) -> Render:
    camera = Camera(shot, person.skull)
    strands = grow_strands(person)
    coverage_map = draw_coverage_map(strands)
    illumination = build_illumination(shot.light, camera, strands)
    body = trace_body(person, shot.pose, camera)

    vertices = camera.project_points(strands.points)
    hair_layer = draw_polylines(
        vertices,
        widths=strands.widths[:, None] * camera.focal_length / vertices[..., 2],
        colors=shade_strands(strands, person.hair, illumination),
        depth_buffer=body.depth_buffer + DEPTH_BIAS_CM,
    )
    coverage = hair_layer[..., 3]
    body_layer = shade_body(body, person, illumination, coverage_map)
    foreground = hair_layer + body_layer * (1 - hair_layer[..., 3:])
    radiance = foreground[..., :3] + draw_background(shot) * (1 - foreground[..., 3:])

    side = 1 if camera.position[0] >= 0 else -1
    zone_mask = np.zeros_like(coverage)
    if shot.view != "back":
        zone_mask = _scatter_to_image(body, compute_zone_mask(body.head.points, shot.view, side))
    visible_score = None
    if zone_mask.any():
        visible_score = 100 * float(np.average(coverage, weights=zone_mask))
    return Render(
        image=_encode_srgb(radiance),
        alpha=np.clip(foreground[..., 3], 0, 1),
        coverage=coverage,
        scalp_mask=_scatter_to_image(body, compute_scalp_mask(body.head.points)),
        zone_mask=zone_mask,
        scores=compute_scores(coverage_map, person.skull.shape_index, side),
        visible_score=visible_score,
        head_frame=camera.head_frame,
    )


def _scatter_to_image(body: Body, head_values: FloatArray) -> FloatArray:
    image = np.zeros_like(body.depth_buffer)
    np.put(image, body.head.pixel_indices, head_values)
    return image


def _encode_srgb(radiance: FloatArray) -> NDArray[np.uint8]:
    """Compress values above HIGHLIGHT_KNEE, as a phone camera does, and apply the gamma."""
    headroom = 1 - HIGHLIGHT_KNEE
    highlights = headroom * np.tanh(np.maximum(radiance - HIGHLIGHT_KNEE, 0) / headroom)
    compressed = np.clip(radiance, 0, HIGHLIGHT_KNEE) + highlights
    return np.asarray(np.rint(255 * compressed ** (1 / GAMMA)), dtype=np.uint8)
