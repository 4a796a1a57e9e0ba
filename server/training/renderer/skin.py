"""The albedo of the skin, with the facial features painted in head space."""

import numpy as np

from training.renderer.arrays import (
    FloatArray,
    compute_smoothstep,
    mix_vectors,
    to_float32,
    to_linear,
)
from training.renderer.noise import sample_noise
from training.renderer.person import Person
from training.renderer.sampling import create_rng

EYE_X_CM = 3.15
EYE_Y_CM = -2.85
MOUTH_Y_CM = -9.42
REDNESS_TINT = to_float32([1.0, 0.76, 0.76])
LIP_TINT = to_float32([0.88, 0.68, 0.72])
FRECKLE_TINT = to_float32([0.62, 0.5, 0.42])
SCLERA_COLOR = to_linear((205, 196, 190))
DARK_FEATURE_COLOR = to_linear((44, 33, 28))


def compute_skin_albedo(person: Person, points: FloatArray) -> FloatArray:
    rng = create_rng(person.seed, "skin")
    mottling = person.skin.mottling
    grain = sample_noise(points * to_float32([0.4, 1, 0.4]), 0.04, rng)
    blotches = sample_noise(points, 2.5, rng)
    spots = sample_noise(points, 0.35, rng)
    albedo = np.outer(1 + mottling * (0.03 * grain + 0.02 * spots), to_linear(person.skin.color))
    albedo = mix_vectors(albedo, albedo * REDNESS_TINT, 0.2 * mottling * blotches)
    albedo = mix_vectors(
        albedo, albedo * FRECKLE_TINT, mottling * compute_smoothstep(2.6, 3.6, spots)
    )
    is_face = (points[:, 1] < 0.5) & (points[:, 2] > -1)
    albedo[is_face] = _paint_face(person, points[is_face], albedo[is_face], grain[is_face])
    return albedo


def compute_skin_shine(person: Person, points: FloatArray) -> FloatArray:
    x, y, z = points.T
    return (
        person.skin.shine
        * (1 - person.face.beard_opacity * _compute_beard_mask(np.abs(x), y, z)) ** 3
    )


def _paint_face(
    person: Person, points: FloatArray, albedo: FloatArray, grain: FloatArray
) -> FloatArray:
    face = person.face
    x, y, z = np.abs(points[:, 0]), points[:, 1], points[:, 2]
    eyebrows = face.eyebrow_opacity * _compute_eyebrow_mask(x, y)
    beard = face.beard_opacity * _compute_beard_mask(x, y, z)
    hair_opacity = 1 - np.exp(-2.5 * (eyebrows + beard) ** 1.5 * np.exp(-0.3 * grain))
    hair_color = np.outer(
        np.exp(0.2 * grain), 0.55 * to_linear(person.hair.color) + 0.15 * person.hair.grey_fraction
    )
    albedo = mix_vectors(albedo, hair_color, hair_opacity)
    albedo = _paint_lips(albedo, x, y)
    albedo = _paint_eyes(albedo, x, y, face.eye_opening)
    if face.has_glasses:
        return mix_vectors(albedo, DARK_FEATURE_COLOR, _compute_glasses_mask(x, y))
    return albedo


def _compute_eyebrow_mask(x: FloatArray, y: FloatArray) -> FloatArray:
    arch = -0.7 - 0.12 * (x - 2.6) ** 2
    half_height = 0.42 * compute_smoothstep(0.6, 1.6, x) * compute_smoothstep(6.6, 3.6, x)
    return compute_smoothstep(0, 0.55, 1.45 * half_height - np.abs(y - arch))


def _compute_beard_mask(x: FloatArray, y: FloatArray, z: FloatArray) -> FloatArray:
    cheek_line = -7.6 + 3.2 * compute_smoothstep(3, 7, x)
    mask = compute_smoothstep(0.7, -1.4, y - cheek_line) * compute_smoothstep(-15.5, -13.5, y)
    around_lips = compute_smoothstep(0.9, 1.3, np.hypot(x / 2.4, (y - MOUTH_Y_CM + 0.2) / 0.9))
    return mask * compute_smoothstep(0.5, 2.2, z) * around_lips


def _compute_glasses_mask(x: FloatArray, y: FloatArray) -> FloatArray:
    lens = np.cbrt(np.abs((x - EYE_X_CM) / 2.5) ** 3 + np.abs((y - EYE_Y_CM + 0.3) / 1.7) ** 3)
    rim = compute_smoothstep(0.13, 0.07, np.abs(lens - 1))
    bridge_and_arms = compute_smoothstep(0.28, 0.16, np.abs(y - EYE_Y_CM - 0.7)) * (lens > 1)
    return to_float32(np.maximum(rim, bridge_and_arms))


def _paint_lips(albedo: FloatArray, x: FloatArray, y: FloatArray) -> FloatArray:
    height = y - MOUTH_Y_CM
    lips = compute_smoothstep(-0.12, 0.2, 0.85 * (1 - (x / 2.4) ** 2) - np.abs(height))
    line = compute_smoothstep(0.12, 0, np.abs(height)) * compute_smoothstep(2.6, 2.1, x)
    return mix_vectors(albedo, albedo * LIP_TINT, lips) * (1 - 0.6 * line[:, None])


def _paint_eyes(albedo: FloatArray, x: FloatArray, y: FloatArray, opening: float) -> FloatArray:
    arc = 1 - ((x - EYE_X_CM) / 1.4) ** 2
    lower_lid = EYE_Y_CM - 0.42 * arc
    upper_lid = lower_lid + 0.95 * opening * arc
    iris = compute_smoothstep(0.62, 0.5, np.hypot(x - EYE_X_CM, y - EYE_Y_CM))
    aperture = compute_smoothstep(0, 0.08, np.minimum(y - lower_lid, upper_lid - y))
    albedo = mix_vectors(albedo, mix_vectors(SCLERA_COLOR, DARK_FEATURE_COLOR, iris), aperture)
    lashes = compute_smoothstep(0.14, 0.02, np.abs(y - upper_lid))
    lashes *= compute_smoothstep(-0.1, 0.4, arc)
    return mix_vectors(albedo, DARK_FEATURE_COLOR, 0.85 * lashes)
