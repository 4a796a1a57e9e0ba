"""Batches and losses of the locator."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
import torch
from numpy.random import Generator
from torch import Tensor
from torch.nn import functional

from training.augmentation import (
    compose_scene,
    cover_head,
    crop_around_head,
    sample_jitter,
    simulate_camera,
)
from training.backgrounds import Backgrounds
from training.loop import Forward
from training.randomness import choose_item
from training.samples import Sample
from whorl.analysis import geometry
from whorl.analysis.geometry import ByteArray, FloatArray
from whorl.analysis.signature import LOCATOR_EXTENT, LOCATOR_GRID_SIZE, LOCATOR_INPUT_SIZE, View

HEAD_COUNT = 26
NEGATIVE_COUNT = 7
# Inference classifies the view only on a refined crop.
IGNORED_VIEW = -1
# Follows the order of `encode_frame`.
PARAMETER_WEIGHTS = torch.tensor([2, 2, 2, 2, 2, 0.7, 0.7])


def sample_roll(random: Generator, view: View, deviation: float) -> float:
    is_arbitrary = random.random() < (0.35 if view == View.TOP else 0.08)
    return random.uniform(-180, 180) if is_arbitrary else random.normal(0, deviation)


def sample_photo_framing(random: Generator, sample: Sample) -> FloatArray:
    """Return a head frame in -1..1 image coordinates, as the locator's first pass sees it."""
    radius = np.exp(random.uniform(np.log(0.15), np.log(1.2)))
    stretch = np.exp(random.normal(0, 0.12))
    return (
        geometry.create_translation(*random.uniform(-1, 1, 2) * max(1 - 0.8 * radius, 0.25))
        @ geometry.create_scaling(radius * stretch * choose_item(random, (-1, 1)), radius / stretch)
        @ geometry.create_rotation(sample_roll(random, sample.view, 14))
        @ geometry.create_scaling(1 / geometry.calculate_scale(sample.frame))
        @ geometry.create_translation(*-sample.frame[:2, 2])
        @ sample.frame
    )


def sample_crop_framing(random: Generator, sample: Sample) -> FloatArray:
    """Return a head frame in -1..1 image coordinates, as a refinement pass sees it."""
    deviation = choose_item(random, (0.08, 0.2))
    jitter = sample_jitter(random, deviation, sample_roll(random, sample.view, 14))
    return geometry.create_scaling(1 / LOCATOR_EXTENT) @ jitter


def add_letterbox(random: Generator, image: ByteArray, frame: FloatArray) -> None:
    """Fill two opposite margins, as inference does for a photo that is not square."""
    axis = int(random.random() < 0.3)
    clearance = 1 - abs(frame[axis, 2]) - 0.9 * np.hypot(*frame[axis, :2])
    margin = int(min(clearance, random.uniform(0.2, 0.5)) * len(image) / 2)
    if margin > 0:
        rows = image if axis else image.swapaxes(0, 1)
        rows[:margin] = rows[-margin:] = image[::4, ::4].mean((0, 1))


def calculate_frame_losses(
    center_logits: Tensor, parameters: Tensor, targets: Tensor
) -> dict[str, Tensor]:
    cells = torch.tensor(np.stack(geometry.create_grid(LOCATOR_GRID_SIZE, 1))).flatten(1)
    radii = torch.exp((targets[:, 2:3] + targets[:, 4:5]) / 2)
    squared_distances = (cells - targets[:, :2, None]).square().sum(1)
    cell_weights = torch.softmax(-squared_distances / (2 * (0.25 * radii).clamp(min=0.09) ** 2), 1)
    scales = PARAMETER_WEIGHTS.repeat(len(targets), 1)
    scales[:, :2] /= radii.clamp(min=0.35)
    errors = (parameters.flatten(2) - targets[..., None]) * cell_weights[:, None]
    return {
        "center": 0.5 * functional.cross_entropy(center_logits.flatten(1), cell_weights),
        "cell_frame": 0.5 * (errors.abs().sum(2) * scales).sum(1).mean(),
        "pooled_frame": (errors.sum(2).abs() * scales).sum(1).mean(),
    }


@dataclass(frozen=True)
class LocatorObjective:
    photos: Sequence[Sample]
    renders: Sequence[Sample]
    backgrounds: Backgrounds
    mined_samples: Sequence[Sample]

    def create_example(self, random: Generator) -> tuple[ByteArray, FloatArray, int]:
        is_render = bool(self.renders) and random.random() < 0.55
        sample = choose_item(random, self.renders if is_render else self.photos)
        if random.random() < 0.3:
            sample = crop_around_head(random, sample, cut_probability=0.3)
        if sample.view in (View.FRONT, View.SIDE) and random.random() < 0.06:
            sample = cover_head(random, sample, self.backgrounds)
        is_first_pass = random.random() < 0.45
        frame = (sample_photo_framing if is_first_pass else sample_crop_framing)(random, sample)
        image = self.draw_scene(random, sample, frame)
        if is_first_pass and random.random() < 0.6:
            add_letterbox(random, image, frame)
        if np.linalg.det(frame) < 0:
            frame = frame @ geometry.MIRROR
        return image, geometry.encode_frame(frame), IGNORED_VIEW if is_first_pass else sample.view

    def draw_scene(self, random: Generator, sample: Sample, frame: FloatArray) -> ByteArray:
        output_to_head = np.linalg.inv(frame) @ geometry.create_viewport(LOCATOR_INPUT_SIZE, 1)
        background = self.backgrounds.sample_background(random, LOCATOR_INPUT_SIZE)
        return compose_scene(random, sample, output_to_head, background)

    def create_negative(self, random: Generator) -> tuple[ByteArray, View]:
        if self.mined_samples and random.random() < 0.8:
            sample = choose_item(random, self.mined_samples)
            return self.draw_scene(random, sample, sample_crop_framing(random, sample)), sample.view
        image = self.backgrounds.sample_negative(random, LOCATOR_INPUT_SIZE)
        for _ in range(random.poisson(0.5)):
            add_letterbox(random, image, geometry.create_scaling(0.5))
        return image, View.NO_HEAD

    def calculate_losses(self, forward: Forward, random: Generator) -> dict[str, Tensor]:
        examples = [self.create_example(random) for _ in range(HEAD_COUNT)]
        heads, targets, views = zip(*examples, strict=True)
        negative_examples = [self.create_negative(random) for _ in range(NEGATIVE_COUNT)]
        negatives, negative_views = zip(*negative_examples, strict=True)
        images = np.stack([simulate_camera(random, image) for image in (*heads, *negatives)])
        center_logits, parameters, view_logits = forward(torch.from_numpy(images))
        view_targets = torch.tensor([*views, *negative_views])
        losses = calculate_frame_losses(
            center_logits[:HEAD_COUNT],
            parameters[:HEAD_COUNT],
            torch.from_numpy(np.stack(targets)).float(),
        )
        losses["view"] = functional.cross_entropy(
            view_logits, view_targets, ignore_index=IGNORED_VIEW, label_smoothing=0.02
        )
        return losses
