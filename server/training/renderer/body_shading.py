"""Shades the skin and the shirt."""

import numpy as np

from training.renderer.anatomy import build_head_field
from training.renderer.arrays import (
    FloatArray,
    blur_image,
    compute_norm,
    compute_smoothstep,
    to_float32,
    to_linear,
)
from training.renderer.body import Body, Surface
from training.renderer.coverage import sample_coverage_map
from training.renderer.grid import MAX_DEPTH_CM, Grid, sample_distance
from training.renderer.lighting import Illumination
from training.renderer.noise import sample_noise
from training.renderer.person import Person
from training.renderer.sampling import create_rng
from training.renderer.scalp import compute_scalp_height
from training.renderer.skin import compute_skin_albedo, compute_skin_shine

HEAD_SPHERE_CENTER = to_float32([0, -3, 1])
HEAD_SPHERE_RADIUS_CM = 9.0
SHADOW_SAMPLE_DISTANCES_CM = (0.5, 0.9, 1.5, 2.3, 3.4, 5.0, 7.5, 11.0)
OCCLUSION_SAMPLE_DISTANCES_CM = (0.5, 2.0)
# Red light travels furthest under the skin, so shadows on skin are warm.
SUBSURFACE_EXPONENTS = to_float32([0.9, 1.02, 1.08])


def shade_body(
    body: Body, person: Person, illumination: Illumination, coverage_map: FloatArray
) -> FloatArray:
    """Return a premultiplied linear RGBA image."""
    pixels = np.zeros((body.depth_buffer.size, 4), dtype=np.float32)
    pixels[body.head.pixel_indices, :3] = _shade_head(body.head, person, illumination, coverage_map)
    pixels[body.torso.pixel_indices, :3] = _shade_torso(body.torso, person, illumination)
    pixels[:, 3] = body.depth_buffer.ravel() < MAX_DEPTH_CM
    # One ray per pixel aliases the silhouette; a blur costs less than supersampling.
    return blur_image(pixels.reshape(*body.depth_buffer.shape, 4), sigma=0.55)


def _shade_head(
    head: Surface, person: Person, illumination: Illumination, coverage_map: FloatArray
) -> FloatArray:
    field = build_head_field(person.skull.shape_index)
    coverage = sample_coverage_map(blur_image(coverage_map, sigma=2), head.points)
    coverage *= compute_smoothstep(-3, 0, compute_scalp_height(head.points))
    absorption = 1 - 0.75 * float(to_linear(person.hair.color).mean()) ** 0.5
    key = _compute_key_visibility(field, head, illumination)
    key *= np.exp(-0.5 * absorption * illumination.hair_shadow.sample_optical_depth(head.points))
    ambient = _compute_ambient_visibility(field, head) * (1 - 0.6 * absorption * coverage**2)
    irradiance = _compute_irradiance(head, illumination, key, ambient) ** SUBSURFACE_EXPONENTS

    shine = person.skin.shine
    pores = sample_noise(head.points, 0.12, create_rng(person.seed, "pores"))
    gloss = compute_skin_shine(person, head.points) * (1 + 0.2 * person.skin.mottling * pores)
    alignment = head.normals @ illumination.half_vector - 1
    sharpness = 20 + 18 * shine / illumination.softness
    highlight = (
        key * gloss * (0.12 * np.exp(10 * alignment) + 0.9 * shine * np.exp(sharpness * alignment))
    )
    sheen = ambient * gloss * 0.1 * np.exp(9 * (head.normals @ illumination.ambient_direction - 1))
    reflection = np.outer(highlight, illumination.key_color) + np.outer(
        sheen, illumination.ambient_color
    )
    return to_float32(compute_skin_albedo(person, head.points) * irradiance + reflection)


def _shade_torso(torso: Surface, person: Person, illumination: Illumination) -> FloatArray:
    """Shade the torso, under the shadow of a sphere that approximates the head."""
    offsets = HEAD_SPHERE_CENTER - torso.points
    distances = compute_norm(offsets)
    along = np.maximum(offsets @ illumination.direction, 0)
    clearance = np.sqrt(np.maximum(distances**2 - along**2, 0)) - HEAD_SPHERE_RADIUS_CM
    key = compute_smoothstep(-1, 1, clearance / (illumination.softness * distances))
    ambient = 0.5 + 0.5 * compute_smoothstep(9, 24, distances)
    irradiance = _compute_irradiance(torso, illumination, key, ambient)
    if person.shirt_color is None:
        return to_linear(person.skin.color) * irradiance**SUBSURFACE_EXPONENTS
    rng = create_rng(person.seed, "shirt")
    folds = sample_noise(torso.points * to_float32([1, 0.3, 0.5]), 1.8, rng)
    weave = sample_noise(torso.points, 0.08, rng)
    brightness = np.exp(0.25 * person.skin.mottling * folds + 0.05 * weave)
    return to_float32(np.outer(brightness, to_linear(person.shirt_color)) * irradiance)


def _compute_irradiance(
    surface: Surface,
    illumination: Illumination,
    key_visibility: FloatArray,
    ambient_visibility: FloatArray,
) -> FloatArray:
    wrap = 0.6 * illumination.softness
    key = (
        key_visibility * np.maximum(surface.normals @ illumination.direction + wrap, 0) / (1 + wrap)
    )
    ambient = ambient_visibility * (
        0.62 + 0.38 * (surface.normals @ illumination.ambient_direction)
    )
    return to_float32(
        np.stack([key, ambient], axis=-1)
        @ np.stack([illumination.key_color, illumination.ambient_color])
    )


def _compute_key_visibility(
    field: Grid, surface: Surface, illumination: Illumination
) -> FloatArray:
    """Estimate a soft shadow from how closely the ray to the light passes the head."""
    origins = surface.points + 0.15 * surface.normals
    clearances = [
        sample_distance(field, origins + illumination.direction * distance) / distance
        for distance in SHADOW_SAMPLE_DISTANCES_CM
    ]
    return compute_smoothstep(
        -illumination.softness, illumination.softness, np.min(clearances, axis=0)
    )


def _compute_ambient_visibility(field: Grid, surface: Surface) -> FloatArray:
    clearances = [
        sample_distance(field, surface.points + surface.normals * distance) / distance
        for distance in OCCLUSION_SAMPLE_DISTANCES_CM
    ]
    return to_float32(0.3 + 0.7 * np.clip(np.mean(clearances, axis=0), 0, 1))
