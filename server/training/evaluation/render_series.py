"""Renders and caches the series of photos that the rendered measurements compare."""

import json
from collections.abc import Callable
from dataclasses import dataclass, replace
from pathlib import Path

import numpy as np
from scipy.optimize import brentq

from training import renderer
from training.imaging import compress_jpeg, convert_to_bytes
from training.renderer import Loss, Person, Shot, render_head, sample_person, sample_shot
from training.renderer.coverage import compute_scores, draw_coverage_map
from training.renderer.shot import ZONES
from training.renderer.strands import grow_strands
from whorl.analysis.geometry import ByteArray
from whorl.analysis.types import Zone

# Training uses seeds from 0. Each series owns SEED_STRIDE seeds.
FIRST_SEED = 1_000_000
SEED_STRIDE = 1000
IMAGE_SIZE = (288, 384)
TRUE_FALL = 8
WIDE_PARTING_CM = 1.5

Scenes = list[tuple[Person, Shot]]
SceneFactory = Callable[[int, renderer.Zone], Scenes]


@dataclass(frozen=True)
class Series:
    zone: Zone
    images: list[ByteArray]
    true_scores: list[float]
    groups: dict[str, str]


def find_person(seed: int, is_suitable: Callable[[Person], bool]) -> Person:
    return next(filter(is_suitable, map(sample_person, range(seed, seed + SEED_STRIDE))))


def sample_retakes(seed: int, zone: renderer.Zone, count: int) -> list[Shot]:
    """Return shots within 10 degrees of one pose on each axis, with new light and background."""
    random = np.random.default_rng(seed)
    pose = sample_shot(seed, zone).pose
    shots = []
    for index in range(count):
        yaw, pitch, roll = np.add((pose.yaw, pose.pitch, pose.roll), random.uniform(-10, 10, 3))
        shot = sample_shot(seed + index, zone, *IMAGE_SIZE)
        shots.append(replace(shot, pose=replace(pose, yaw=yaw, pitch=pitch, roll=roll)))
    return shots


def create_single_scene(seed: int, zone: renderer.Zone) -> Scenes:
    return [(sample_person(seed), sample_shot(seed, zone, *IMAGE_SIZE))]


def create_retake_scenes(seed: int, zone: renderer.Zone) -> Scenes:
    return [(sample_person(seed), shot) for shot in sample_retakes(seed, zone, 3)]


def create_thinning_scenes(seed: int, zone: renderer.Zone) -> Scenes:
    first_shot, second_shot = sample_retakes(seed, zone, 2)
    side = 1 if first_shot.pose.yaw >= 0 else -1

    def calculate_score(person: Person) -> float:
        coverage_map = draw_coverage_map(grow_strands(person))
        return compute_scores(coverage_map, person.skull.shape_index, side)[zone]

    def thin_person(factor: float) -> Person:
        return replace(person, loss=replace(person.loss, density=factor * person.loss.density))

    person = find_person(seed, lambda candidate: calculate_score(candidate) >= 2 * TRUE_FALL)
    target = calculate_score(person) - TRUE_FALL
    factor = brentq(lambda value: calculate_score(thin_person(value)) - target, 0.01, 1, rtol=0.02)
    return [(person, first_shot), (thin_person(factor), second_shot)]


def create_long_hair_scenes(seed: int, zone: renderer.Zone) -> Scenes:
    """A full head of long hair and, for the crown, the same shot with a wider parting."""

    def has_long_parted_hair(person: Person) -> bool:
        return renderer.get_groups(person)["length"] == "long" and person.hair.style == "parted"

    person = find_person(seed, has_long_parted_hair)
    losses = [Loss(), Loss(parting_width=WIDE_PARTING_CM)] if zone == "crown" else [Loss()]
    return [(replace(person, loss=loss), sample_shot(seed, zone, *IMAGE_SIZE)) for loss in losses]


def write_series(path: Path, scenes: Scenes, zone: renderer.Zone) -> None:
    random = np.random.default_rng(0)
    renders = [render_head(person, shot) for person, shot in scenes]
    noisy_images = [render.image + random.normal(0, 2, render.image.shape) for render in renders]
    np.savez(
        path,
        images=[compress_jpeg(convert_to_bytes(image), 90) for image in noisy_images],
        true_scores=[render.scores[zone] for render in renders],
        groups=json.dumps(renderer.get_groups(scenes[0][0])),
    )


def load_series(cache_directory: Path, create_scenes: SceneFactory, count: int) -> list[Series]:
    cache_directory.mkdir(parents=True, exist_ok=True)
    all_series = []
    for index in range(count):
        zone, path = ZONES[index % len(ZONES)], cache_directory / f"{index:04d}.npz"
        if not path.exists():
            write_series(path, create_scenes(FIRST_SEED + index * SEED_STRIDE, zone), zone)
        with np.load(path) as archive:
            images, true_scores = list(archive["images"]), archive["true_scores"].tolist()
            groups = json.loads(archive["groups"].item())
        all_series.append(Series(Zone(zone), images, true_scores, groups))
    return all_series
