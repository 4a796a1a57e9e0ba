"""The shot's light in head space, the shadow that hair casts, and the shading of strands."""

from dataclasses import dataclass

import numpy as np
from scipy.spatial.transform import Rotation

from training.renderer.arrays import (
    FloatArray,
    compute_norm,
    compute_smoothstep,
    normalize_vectors,
    to_float32,
    to_linear,
)
from training.renderer.camera import Camera
from training.renderer.grid import Grid, sample_grid
from training.renderer.person import Hair
from training.renderer.shot import Light
from training.renderer.strands import Strands

ROOT_BRIGHTNESS = 0.55
SHADOW_GRID_SIZE = 72
SHADOW_SPACING_CM = 0.45
SHADOW_ORIGIN_CM = -SHADOW_SPACING_CM * (SHADOW_GRID_SIZE - 1) / 2


class HairShadow:
    """An opacity shadow map: the optical depth of the hair between any point and the light."""

    def __init__(self, strands: Strands, direction: FloatArray) -> None:
        rotation, _ = Rotation.align_vectors([[-1.0, 0.0, 0.0]], [direction.tolist()])
        self._head_to_light = to_float32(rotation.as_matrix().T)
        points = strands.points[:, 1:].reshape(-1, 3) @ self._head_to_light
        cells = np.rint((points - SHADOW_ORIGIN_CM) / SHADOW_SPACING_CM).astype(np.intp)
        shape = (SHADOW_GRID_SIZE,) * 3
        areas = compute_norm(np.diff(strands.points, axis=1)) * strands.widths[:, None]
        indices = np.ravel_multi_index(tuple(cells.T), shape, mode="clip")
        cell_areas = np.bincount(indices, areas.ravel(), minlength=SHADOW_GRID_SIZE**3)
        depths = to_float32(cell_areas).reshape(shape) / SHADOW_SPACING_CM**2
        self._grid = Grid(
            to_float32(np.cumsum(depths, axis=0) - depths),
            to_float32([SHADOW_ORIGIN_CM] * 3),
            SHADOW_SPACING_CM,
        )

    def sample_optical_depth(self, points: FloatArray) -> FloatArray:
        return sample_grid(self._grid, points @ self._head_to_light)


@dataclass(frozen=True)
class Illumination:
    """Unit vectors in head space and linear colours. `half_vector` bisects light and camera."""

    direction: FloatArray
    half_vector: FloatArray
    ambient_direction: FloatArray
    key_color: FloatArray
    ambient_color: FloatArray
    softness: float
    hair_shadow: HairShadow


def build_illumination(light: Light, camera: Camera, strands: Strands) -> Illumination:
    direction = camera.to_head_direction(light.direction)
    return Illumination(
        direction=direction,
        half_vector=normalize_vectors(direction + normalize_vectors(camera.position)),
        ambient_direction=camera.to_head_direction((0, 0.5, 1)),
        key_color=to_linear(light.key_color) * light.intensity * (1 - light.ambient_fraction),
        ambient_color=to_linear(light.ambient_color) * light.intensity * light.ambient_fraction,
        softness=light.softness,
        hair_shadow=HairShadow(strands, direction),
    )


def shade_strands(strands: Strands, hair: Hair, illumination: Illumination) -> FloatArray:
    """Return each vertex's linear colour, with Kajiya-Kay highlights."""
    points = strands.points.reshape(-1, 3)
    tangents = normalize_vectors(np.gradient(strands.points, axis=1).reshape(-1, 3))
    # The hair's outer surface is a dome above the cranium's centre and a cylinder below it.
    normals = points.copy()
    normals[:, 1] = np.maximum(normals[:, 1], -1)
    normals = normalize_vectors(normals)

    # Light hair scatters most of the light that it intercepts to the strands behind it.
    absorption = 0.55 - 0.45 * float(to_linear(hair.color).mean()) ** 0.5
    key = np.exp(-absorption * illumination.hair_shadow.sample_optical_depth(points))
    key *= compute_smoothstep(-0.35, 0.6, normals @ illumination.direction)
    diffuse = key * (1 - 0.6 * (tangents @ illumination.direction) ** 2)
    highlight = key * np.exp(-45 * (tangents @ illumination.half_vector) ** 2)
    highlight *= hair.shine * compute_smoothstep(0.3, 1, normals @ illumination.half_vector)
    ambient = 0.7 + 0.3 * (normals @ illumination.ambient_direction)
    ambient_alignment = (tangents @ illumination.ambient_direction) ** 2
    ambient *= 1 - 0.55 * ambient_alignment
    sheen = hair.shine * ambient**4 * np.exp(-25 * ambient_alignment)

    light_colors = np.stack([illumination.key_color, illumination.ambient_color])
    irradiance = np.stack([diffuse + 0.5 * highlight, ambient], axis=-1) @ light_colors
    reflection = np.stack([0.3 * highlight, 0.03 * sheen], axis=-1) @ light_colors
    shape = strands.points.shape
    radiance = strands.colors[:, None] * irradiance.reshape(shape) + reflection.reshape(shape)
    radiance[:, 0] *= ROOT_BRIGHTNESS
    return to_float32(radiance)
