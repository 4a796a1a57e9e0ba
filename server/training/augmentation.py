"""Random framing, background and camera response for a training sample."""

from dataclasses import replace

import cv2
import numpy as np
from numpy.random import Generator

from training.backgrounds import Backgrounds, sample_color
from training.imaging import (
    blend_images,
    blur_image,
    compress_jpeg,
    convert_to_bytes,
    resize_image,
    warp_image,
)
from training.randomness import choose_item, sample_bernoulli
from training.samples import Sample
from whorl.analysis.geometry import (
    ByteArray,
    FloatArray,
    calculate_scale,
    create_grid,
    create_rotation,
    create_scaling,
    create_translation,
    create_viewport,
)
from whorl.analysis.signature import View

# Slicing one array is much cheaper than drawing new noise for every image.
NOISE = np.random.default_rng(0).standard_normal((512, 512, 3), np.float32)
LUMA_WEIGHTS = np.array([0.299, 0.587, 0.114])


def sample_jitter(random: Generator, deviation: float, roll: float) -> FloatArray:
    """Return an error of the head frame, mirrored half the time; `deviation` is in head radii."""
    width, height = np.exp(random.normal(0, deviation * 0.7) + random.normal(0, deviation * 0.7, 2))
    return (
        create_translation(*random.normal(0, deviation, 2))
        @ create_rotation(roll)
        @ create_scaling(width * choose_item(random, (-1, 1)), height)
    )


def compose_scene(
    random: Generator, sample: Sample, output_to_head: FloatArray, background: ByteArray
) -> ByteArray:
    """Draw `sample` cut out on `background`, pasted whole on it, or with its borders extended."""
    size = len(background)
    matrix = sample.frame @ output_to_head
    mode = choose_item(random, ("cut", "cut", "cut", "paste", "extend", "extend", "extend"))
    if mode == "extend":
        border_modes = [cv2.BORDER_CONSTANT, cv2.BORDER_CONSTANT, cv2.BORDER_REPLICATE]
        # In a wide view, reflection would show a second, unlabelled head.
        if calculate_scale(output_to_head) * size < 3.6:
            border_modes.append(cv2.BORDER_REFLECT)
        color = choose_item(random, (cv2.mean(sample.image[::8, ::8]), sample_color(random)))
        return warp_image(sample.image, matrix, size, choose_item(random, border_modes), color)
    image = warp_image(sample.image, matrix, size, cv2.BORDER_REPLICATE)
    if mode == "paste":
        alpha = warp_image(np.full_like(sample.alpha, 255), matrix, size)
    else:
        border_mode = choose_item(random, (cv2.BORDER_REPLICATE, cv2.BORDER_CONSTANT))
        alpha = warp_image(sample.alpha, matrix, size, border_mode)
    return blend_images(image, background, alpha)


def crop_around_head(random: Generator, sample: Sample, cut_probability: float = 0) -> Sample:
    """Move the photo's edges close to the head and, with `cut_probability`, one edge into it."""
    center, radii = sample.frame[:2, 2], np.linalg.norm(sample.frame[:2, :2], axis=1)
    distances = random.uniform((0.95, 0.95, 0.95, 1.1), (1.35, 1.35, 1.35, 2))
    if sample_bernoulli(random, cut_probability):
        distances[random.integers(4)] = random.uniform(0.05, 0.9)
    # A mined frame can lie outside its image; the crop keeps at least one pixel.
    last_pixel = np.subtract(sample.alpha.shape[::-1], 1)
    left, top = (center - radii * distances[:2]).clip(0, last_pixel).astype(int)
    right, bottom = (center + radii * distances[2:]).clip((left + 1, top + 1)).astype(int)
    return replace(
        sample,
        image=sample.image[top:bottom, left:right],
        alpha=sample.alpha[top:bottom, left:right],
        frame=create_translation(-left, -top) @ sample.frame,
    )


def cover_head(random: Generator, sample: Sample, backgrounds: Backgrounds) -> Sample:
    """Draw a cap over the cranium of a front or side view."""
    x, y = create_grid(64, 1.5)
    brim = random.uniform(0, 0.35) + random.uniform(0, 0.2) * x**2 + random.normal(0, 0.1) * x
    cap = (np.hypot(x, y * random.uniform(0.85, 1)) < random.uniform(1.08, 1.22)) & (y < brim)
    height, width = sample.alpha.shape
    size = max(height, width)
    matrix = np.linalg.inv(sample.frame @ create_viewport(64, 1.5))
    alpha = warp_image(convert_to_bytes(cap * 255.0), matrix, size)[:height, :width]
    fabric = backgrounds.sample_background(random, size, minimum_zoom=2)[:height, :width]
    image = blend_images(fabric, sample.image, alpha)
    return replace(
        sample, image=image, alpha=np.maximum(alpha, sample.alpha), view=View.ZONE_HIDDEN
    )


def vary_sharpness(random: Generator, image: ByteArray) -> ByteArray:
    mode = choose_item(random, ("keep", "keep", "keep", "blur", "downsample", "sharpen"))
    if mode == "blur":
        return blur_image(image, random.uniform(0.4, 1.0))
    if mode == "downsample":
        size = round(len(image) * random.uniform(0.6, 0.95))
        return resize_image(resize_image(image, size, size), len(image), len(image))
    if mode == "sharpen":
        amount = random.uniform(0.3, 1.0)
        return np.asarray(cv2.addWeighted(image, 1 + amount, blur_image(image, 1), -amount, 0))
    return image


def simulate_camera(random: Generator, image: ByteArray) -> ByteArray:
    """Vary sharpness, tone curve, colour, exposure, light falloff, noise and compression."""
    size = len(image)
    flare = random.uniform(0, 0.1) if random.random() < 0.25 else 0.0
    curve = 255 * (flare + (1 - flare) * np.linspace(0, 1, 256) ** np.exp(random.normal(0, 0.13)))
    values = cv2.LUT(vary_sharpness(random, image), curve.astype(np.float32))

    saturation = np.exp(random.normal(0, 0.22))
    color_matrix = saturation * np.eye(3) + (1 - saturation) * LUMA_WEIGHTS
    channel_gains = 2 ** random.uniform(-0.95, 0.75) * random.uniform(0.8, 1.2, (3, 1))
    values = cv2.transform(values, channel_gains * color_matrix)

    x, y = create_grid(4, 1.2)
    light = 1 + random.uniform(-0.22, 0.22) * x + random.uniform(-0.22, 0.22) * y
    light = light + random.normal(0, 0.04, light.shape)
    values = values * cv2.resize(np.dstack([light] * 3).astype(np.float32), (size, size))

    top, left = random.integers(0, len(NOISE) - size, 2)
    noise = NOISE[top : top + size, left : left + size]
    image = np.asarray(cv2.addWeighted(values, 1, noise, random.uniform(0, 2), 0, dtype=cv2.CV_8U))
    return compress_jpeg(image, int(random.integers(70, 96))) if random.random() < 0.2 else image
