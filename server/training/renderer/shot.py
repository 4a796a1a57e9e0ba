"""The parameters of one photo, and their distribution. Angles are in degrees."""

from dataclasses import dataclass
from typing import Literal

import numpy as np

from training.renderer.arrays import Color, Vector
from training.renderer.sampling import create_rng, sample_color

Zone = Literal["hairline", "crown", "temples"]
View = Literal[Zone, "back"]

ZONES: tuple[Zone, ...] = ("hairline", "crown", "temples")


@dataclass(frozen=True)
class Pose:
    """The camera's position relative to the head.

    Attributes:
        yaw: 0 is in front of the face and 180 behind. At 90 the face points to the image's left.
        pitch: Elevation; 90 is above the head.
        roll: Clockwise rotation of the head in the image.
        distance: Centimetres to the centre of the cranium.
        neck_flexion: Forward tilt of the head relative to the torso.
        neck_rotation: Turn of the torso towards positive yaw.
    """

    yaw: float
    pitch: float
    roll: float = 0.0
    distance: float = 55.0
    neck_flexion: float = 0.0
    neck_rotation: float = 0.0


@dataclass(frozen=True)
class Framing:
    """The centre is in fractions of the image; 20 cm span `head_fraction` of `width`."""

    width: int
    height: int
    center_x: float = 0.5
    center_y: float = 0.5
    head_fraction: float = 0.65


@dataclass(frozen=True)
class Light:
    """A key light plus ambient light.

    Attributes:
        direction: Towards the key light, in camera space (x right, y up, z towards the camera).
        ambient_fraction: Share of the light that has no direction.
        softness: Width of the penumbra per distance from the occluder.
    """

    direction: Vector
    ambient_fraction: float
    softness: float
    intensity: float = 1.0
    key_color: Color = (255, 255, 255)
    ambient_color: Color = (255, 255, 255)


@dataclass(frozen=True)
class Background:
    color: Color
    object_count: int = 0


@dataclass(frozen=True)
class Shot:
    """`seed` fixes the background's objects."""

    seed: int
    view: View
    pose: Pose
    framing: Framing
    light: Light
    background: Background


def sample_shot(seed: int, view: View, width: int = 288, height: int = 288) -> Shot:
    rng = create_rng(seed, "shot")
    return Shot(
        seed=seed,
        view=view,
        pose=_sample_pose(rng, view),
        framing=Framing(
            width=width,
            height=height,
            center_x=rng.uniform(0.47, 0.53),
            center_y=rng.uniform(0.47, 0.53) if view == "crown" else rng.uniform(0.42, 0.48),
            head_fraction=rng.uniform(0.55, 0.68) * min(1.2, height / width),
        ),
        light=_sample_light(rng),
        background=Background(
            color=sample_color(rng, (50, 46, 42), (240, 236, 228), jitter=0.05),
            object_count=0 if rng.random() < 0.3 else int(rng.integers(3, 50)),
        ),
    )


def _sample_pose(rng: np.random.Generator, view: View) -> Pose:
    yaw = rng.normal(0, 8)
    neck_rotation = rng.normal(0, 5)
    if view == "hairline":
        pitch = rng.triangular(-3, 30, 55)
    elif view == "temples":
        yaw = rng.triangular(35, 82, 105) * (1 if rng.random() < 0.5 else -1)
        pitch = rng.triangular(-12, 6, 35)
        neck_rotation = yaw * rng.uniform(0, 0.7)
    elif view == "back":
        yaw, pitch = yaw + 180, rng.uniform(-15, 18)
    elif rng.random() < 0.7:
        pitch = rng.triangular(56, 78, 112)
    else:
        yaw, pitch = yaw + 180, rng.uniform(50, 92)
    roll = rng.triangular(-15, 0, 15)
    distance = rng.uniform(30, 64)
    is_from_behind = abs(yaw) >= 120
    neck_flexion = rng.uniform(-15, 10) if is_from_behind else max(0, pitch) * rng.uniform(0.1, 0.7)
    return Pose(yaw, pitch, roll, distance, neck_flexion, neck_rotation)


def _sample_light(rng: np.random.Generator) -> Light:
    return Light(
        direction=(rng.normal(0, 0.7), rng.normal(0.5, 0.5), rng.uniform(0, 1.2)),
        ambient_fraction=rng.uniform(0.2, 0.8),
        softness=rng.uniform(0.08, 0.6),
        intensity=rng.uniform(0.8, 1.5),
        key_color=sample_color(rng, (255, 236, 210), (240, 248, 255), jitter=0.01),
        ambient_color=sample_color(rng, (255, 242, 226), (232, 242, 255), jitter=0.01),
    )
