"""Draws the batches of the coverage network."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass

import cv2
import numpy as np
from numpy.random import Generator

from training import augmentation
from training.backgrounds import Backgrounds
from training.imaging import blend_images, convert_to_bytes, resize_image
from training.randomness import choose_item, sample_bernoulli
from training.render_samples import RenderSample
from training.samples import PhotoSample, Sample
from training.shadows import add_shadow
from whorl.analysis.geometry import ByteArray, FloatArray, create_viewport
from whorl.analysis.signature import COVERAGE_EXTENT, COVERAGE_INPUT_SIZE, View

RENDER_COUNT = 16
RENDER_PAIR_COUNT = 5
NEGATIVE_COUNT = 3
LOCATOR_DEVIATION = 0.04
VIEWPORT = create_viewport(COVERAGE_INPUT_SIZE, COVERAGE_EXTENT)


@dataclass(frozen=True)
class Probabilities:
    """The defaults are those of the last stage."""

    shadow: float = 0.4
    arbitrary_crown_roll: float = 0.9
    fine_mixing_mask: float = 0.6
    greyscale: float = 0.04


@dataclass(frozen=True)
class Crop:
    """`jitter` maps the crop's coordinates to the true head coordinates."""

    image: ByteArray
    jitter: FloatArray
    view: View


@dataclass(frozen=True)
class CoverageBatch:
    renders: list[RenderSample]
    render_pair_count: int
    """`renders` starts with this many pairs of shots of one person."""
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


def sample_mixing_mask(random: Generator, fine_probability: float) -> ByteArray:
    def sample_field(minimum_size: int, maximum_size: int) -> FloatArray:
        noise = random.integers(0, 256, random.integers(minimum_size, maximum_size, 2), np.uint8)
        return resize_image(noise, COVERAGE_INPUT_SIZE, COVERAGE_INPUT_SIZE) - np.float32(128)

    field = sample_field(2, 8)
    if sample_bernoulli(random, fine_probability):
        field = 0.3 * field + sample_field(12, 100) + random.uniform(-60, 60)
    return convert_to_bytes(128 + field * random.uniform(2, 8))


class CoverageSampler:
    def __init__(
        self,
        photos: Sequence[PhotoSample],
        renders: Sequence[RenderSample],
        backgrounds: Backgrounds,
        mined_samples: Sequence[Sample],
        retakes: Sequence[RenderSample],
        probabilities: Probabilities,
    ) -> None:
        """`retakes` are second shots of the first `renders`, in the same order."""
        self.mined_samples = mined_samples
        pairs = zip(renders, retakes, strict=False)
        self.render_pairs = [pair for pair in pairs if pair[0].view != View.BACK]
        self.probabilities = probabilities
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
            sample = augmentation.crop_around_head(random, sample)
        background = self.backgrounds.sample_background(random, COVERAGE_INPUT_SIZE)
        return augmentation.compose_scene(random, sample, jitter @ VIEWPORT, background)

    def create_crop(self, random: Generator, sample: Sample) -> Crop:
        roll = random.normal(0, 8)
        if sample.view == View.TOP and random.random() < self.probabilities.arbitrary_crown_roll:
            roll = random.uniform(-180, 180)
        jitter = augmentation.sample_jitter(random, LOCATOR_DEVIATION, roll)
        return Crop(self.draw_scene(random, sample, jitter), jitter, sample.view)

    def augment_appearance(self, random: Generator, image: ByteArray) -> ByteArray:
        if sample_bernoulli(random, self.probabilities.shadow):
            image = add_shadow(random, image)
        if sample_bernoulli(random, self.probabilities.greyscale):
            image = np.dstack([cv2.cvtColor(image, cv2.COLOR_RGB2GRAY)] * 3)
        return augmentation.simulate_camera(random, image)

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
            if self.mined_samples and random.random() < 0.85:
                crops.append(self.create_crop(random, choose_item(random, self.mined_samples)))
                continue
            negative = self.backgrounds.sample_negative(random, COVERAGE_INPUT_SIZE)
            crops.append(Crop(negative, np.eye(3), View.NO_HEAD))
        return crops

    def sample_batch(self, random: Generator) -> CoverageBatch:
        pair_count = RENDER_PAIR_COUNT if self.render_pairs else 0
        pairs = [choose_item(random, self.render_pairs) for _ in range(pair_count)]
        renders = [render for pair in pairs for render in pair]
        renders += [choose_item(random, self.renders) for _ in range(RENDER_COUNT - len(renders))]
        views = (View.FRONT, View.FRONT, View.TOP, View.TOP)
        photos = [choose_item(random, self.photos[view]) for view in views]
        photos += choose_item(random, self.temple_pairs)
        photo_crops = [self.create_crop(random, photo) for photo in photos for _ in range(2)]
        masks = [
            sample_mixing_mask(random, self.probabilities.fine_mixing_mask) for _ in photos[::2]
        ]
        return CoverageBatch(
            renders=renders,
            render_pair_count=pair_count,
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
