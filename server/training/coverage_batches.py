"""Draws the batches of the coverage network."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from numpy.random import Generator

from training import augmentation
from training.backgrounds import Backgrounds, choose_item
from training.imaging import blend_images, convert_to_bytes, resize_image
from training.render_samples import RenderSample
from training.samples import PhotoSample, Sample
from whorl.analysis.geometry import ByteArray, FloatArray, create_viewport
from whorl.analysis.signature import COVERAGE_EXTENT, COVERAGE_INPUT_SIZE, View

RENDER_COUNT = 16
NEGATIVE_COUNT = 3
VIEWPORT = create_viewport(COVERAGE_INPUT_SIZE, COVERAGE_EXTENT)


@dataclass(frozen=True)
class Crop:
    """`jitter` maps the crop's coordinates to the true head coordinates."""

    image: ByteArray
    jitter: FloatArray
    view: View


@dataclass(frozen=True)
class CoverageBatch:
    renders: list[RenderSample]
    render_crops: list[Crop]
    photos: list[PhotoSample]
    """Consecutive pairs: two hairlines, two crowns, then both temples of one person."""
    photo_crops: list[Crop]
    """Two consecutive crops of each photo."""
    mixed_crops: list[Crop]
    """For each pair of photos, patches of the first over the second."""
    mixing_masks: list[ByteArray]
    unusable_crops: list[Crop]

    @property
    def groups(self) -> list[list[Crop]]:
        return [self.render_crops, self.photo_crops, self.mixed_crops, self.unusable_crops]


def sample_locator_error(random: Generator, view: View) -> FloatArray:
    roll = random.normal(0, 8)
    if view == View.TOP and random.random() < 0.4:
        roll = random.uniform(-180, 180)
    return augmentation.sample_jitter(random, 0.04, roll)


def sample_mixing_mask(random: Generator) -> ByteArray:
    noise = random.integers(0, 256, random.integers(2, 8, 2), np.uint8)
    field = resize_image(noise, COVERAGE_INPUT_SIZE, COVERAGE_INPUT_SIZE).astype(np.float32)
    return convert_to_bytes(128 + (field - 128) * random.uniform(2, 8))


class CoverageSampler:
    def __init__(
        self,
        photos: Sequence[PhotoSample],
        renders: Sequence[RenderSample],
        backgrounds: Backgrounds,
    ) -> None:
        self.backgrounds = backgrounds
        self.renders = [render for render in renders if render.view != View.BACK]
        self.back_views = [sample for sample in (*photos, *renders) if sample.view == View.BACK]
        self.photos = {view: [photo for photo in photos if photo.view == view] for view in View}
        temples_by_person = defaultdict(list)
        for photo in self.photos[View.SIDE]:
            temples_by_person[photo.person].append(photo)
        self.temple_pairs = list(temples_by_person.values())

    def draw_scene(self, random: Generator, sample: Sample, jitter: FloatArray) -> ByteArray:
        if random.random() < 0.35:
            sample = augmentation.crop_tightly(random, sample)
        background = self.backgrounds.sample_background(random, COVERAGE_INPUT_SIZE)
        return augmentation.compose_scene(random, sample, jitter @ VIEWPORT, background)

    def create_crop(self, random: Generator, sample: Sample) -> Crop:
        jitter = sample_locator_error(random, sample.view)
        return Crop(self.draw_scene(random, sample, jitter), jitter, sample.view)

    def mix_crop(self, random: Generator, crop: Crop, other: Sample, mask: ByteArray) -> Crop:
        image = blend_images(crop.image, self.draw_scene(random, other, crop.jitter), mask)
        return Crop(image, crop.jitter, crop.view)

    def create_unusable_crops(self, random: Generator, samples: list[Sample]) -> list[Crop]:
        sample = choose_item(random, samples)
        if sample.view == View.TOP or random.random() < 0.3:
            sample = choose_item(random, self.back_views)
        else:
            sample = augmentation.cover_head(random, sample, self.backgrounds)
        crops = [self.create_crop(random, sample)]
        for _ in range(NEGATIVE_COUNT):
            negative = self.backgrounds.sample_negative(random, COVERAGE_INPUT_SIZE)
            crops.append(Crop(negative, np.eye(3), View.NO_HEAD))
        return crops

    def sample_batch(self, random: Generator) -> CoverageBatch:
        renders = [choose_item(random, self.renders) for _ in range(RENDER_COUNT)]
        views = (View.FRONT, View.FRONT, View.TOP, View.TOP)
        photos = [choose_item(random, self.photos[view]) for view in views]
        photos += choose_item(random, self.temple_pairs)
        photo_crops = [self.create_crop(random, photo) for photo in photos for _ in range(2)]
        masks = [sample_mixing_mask(random) for _ in photos[::2]]
        return CoverageBatch(
            renders=renders,
            render_crops=[self.create_crop(random, render) for render in renders],
            photos=photos,
            photo_crops=photo_crops,
            mixed_crops=[
                self.mix_crop(random, crop, other, mask)
                for crop, other, mask in zip(photo_crops[::4], photos[1::2], masks, strict=True)
            ],
            mixing_masks=masks,
            unusable_crops=self.create_unusable_crops(random, [*photos, *renders[:4]]),
        )
