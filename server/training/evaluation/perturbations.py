"""Changes to a photo that evaluation applies, written separately from training's augmentation."""

import cv2
import numpy as np
from numpy.random import Generator

from training.imaging import blend_images, compress_jpeg, convert_to_bytes, resize_image
from whorl.analysis.geometry import ByteArray
from whorl.analysis.types import BoundingBox

FRAME_SIZES = ((768, 1024), (576, 1024), (1024, 1024), (1024, 768))
# The median over the labelled training photos.
SOURCE_HEAD_WIDTH = 0.83
THINNING_STROKE_COUNT = 1500


def simulate_retake(random: Generator, image: ByteArray, gamma: float) -> ByteArray:
    """Gains apply to `image ** gamma`: 2.2 is linear light, and 1 is over twice as strong."""
    height, width = image.shape[:2]
    matrix = cv2.getRotationMatrix2D(
        (width / 2, height / 2), random.uniform(-8, 8), random.uniform(0.92, 1.08)
    )
    matrix[:, 2] = matrix[:, 2] + random.uniform(-0.04, 0.04, 2) * (width, height)
    moved = cv2.warpAffine(image, matrix, (width, height), borderMode=cv2.BORDER_REFLECT)

    angle = random.uniform(0, 2 * np.pi)
    x, y = np.meshgrid(np.linspace(-1, 1, width), np.linspace(-1, 1, height), sparse=True)
    gradient = 1 + random.uniform(-0.2, 0.2) * (x * np.cos(angle) + y * np.sin(angle))
    channel_gains = 2 ** random.uniform(-0.7, 0.7) * random.uniform(0.8, 1.2, 3)
    gains = gradient[..., None] ** (1 / gamma) * channel_gains ** (1 / gamma)
    noise = 2 * random.standard_normal(image.shape, np.float32)
    return compress_jpeg(convert_to_bytes(moved * gains + noise), 80)


def reframe_photo(random: Generator, image: ByteArray, background: ByteArray) -> ByteArray:
    """Paste the square `image` anywhere in a frame, with the head 30 to 90% of its width."""
    width, height = FRAME_SIZES[random.integers(len(FRAME_SIZES))]
    head_width = min(random.uniform(0.3, 0.9) * width, 0.9 * height)
    size = round(head_width / SOURCE_HEAD_WIDTH)
    left, top = np.rint(random.random(2) * (width - size, height - size))
    frame = resize_image(background, width, height)
    cv2.warpAffine(
        resize_image(image, size, size),
        np.array([[1, 0, left], [0, 1, top]]),
        (width, height),
        frame,
        borderMode=cv2.BORDER_TRANSPARENT,
    )
    return frame


def draw_scalp_strokes(
    random: Generator, image: ByteArray, head: BoundingBox, skin_color: ByteArray
) -> ByteArray:
    """Draw fine strokes of `skin_color` over about a sixth of the cranium."""
    size = np.array(image.shape[1::-1])
    radii = size * (head.width, head.height) / 2
    center = size * (head.x, head.y) + radii
    alpha = np.zeros(image.shape[:2], np.uint8)
    for _ in range(THINNING_STROKE_COUNT):
        angle = random.uniform(0, 2 * np.pi)
        direction = radii * (np.cos(angle), np.sin(angle))
        start = center + direction * 0.95 * np.sqrt(random.random())
        end = start + 0.06 * direction + radii * random.normal(0, 0.02, 2)
        cv2.line(alpha, start.astype(int).tolist(), end.astype(int).tolist(), [255], 1, cv2.LINE_AA)
    return blend_images(np.full_like(image, skin_color), image, alpha)


def fade_hair(
    random: Generator, image: ByteArray, head: BoundingBox, skin_color: ByteArray
) -> ByteArray:
    """Blend the cranium unevenly towards `skin_color`, by about a sixth."""
    height, width = image.shape[:2]
    x = (np.linspace(0, 1, width) - head.x) / head.width * 2 - 1
    y = (np.linspace(0, 1, height) - head.y) / head.height * 2 - 1
    cranium = np.clip((1 - np.hypot(x, y[:, None])) / 0.1, 0, 1)
    opacity = resize_image(random.integers(0, 85, (32, 32), np.uint8), width, height)
    return blend_images(np.full_like(image, skin_color), image, convert_to_bytes(cranium * opacity))
