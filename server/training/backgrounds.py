"""Images without a head: backgrounds, head coverings and negative examples."""

from pathlib import Path

import cv2
import numpy as np
from numpy.random import Generator

from training.imaging import blend_images, blur_image, convert_to_bytes, resize_image, warp_image
from training.photos import list_non_head_photos, read_pixels
from training.randomness import choose_item
from whorl.analysis.geometry import (
    ByteArray,
    create_grid,
    create_rotation,
    create_scaling,
    create_translation,
    create_viewport,
)

SOURCE_SIZE = 320
PATTERN_COUNT = 200


def sample_color(random: Generator) -> list[float]:
    channels = random.uniform(0, 255) + random.normal(0, random.uniform(0, 50), 3)
    return [float(channel) for channel in channels.clip(0, 255)]


def draw_pattern(random: Generator) -> ByteArray:
    """Draw overlapping ellipses, bars and stripes with surface texture."""
    image = np.full((SOURCE_SIZE, SOURCE_SIZE, 3), sample_color(random)).astype(np.uint8)
    for _ in range(random.integers(1, 30)):
        x, y, end_x, end_y = random.integers(0, SOURCE_SIZE, 4).tolist()
        width, height = random.integers(3, 70, 2).tolist()
        color = sample_color(random)
        shape = choose_item(random, ("ellipse", "rectangle", "rectangle", "stripes"))
        if shape == "ellipse":
            cv2.ellipse(image, (x, y), (width, height), end_x, 0, 360, color, cv2.FILLED)
        elif shape == "rectangle":
            cv2.rectangle(image, (x, y), (end_x, end_y), color, cv2.FILLED)
        else:
            for offset in range(0, 2 * height, width + 4):
                cv2.line(image, (x + offset, y), (end_x + offset, end_y), color, 1 + width // 8)
    grain_width, grain_height = random.integers(4, SOURCE_SIZE, 2).tolist()
    grain = random.integers(0, 256, (grain_height, grain_width), np.uint8)
    texture = resize_image(grain, SOURCE_SIZE, SOURCE_SIZE)[..., None] / 255 - 0.5
    textured = convert_to_bytes(image * (1 + texture * random.random() ** 2))
    return blur_image(textured, random.uniform(0.5, 2))


class Backgrounds:
    def __init__(self, photos: list[ByteArray]) -> None:
        random = np.random.default_rng(0)
        self.photos = [resize_image(photo, SOURCE_SIZE, SOURCE_SIZE) for photo in photos]
        self.patterns = [draw_pattern(random) for _ in range(PATTERN_COUNT)]

    def sample_crop(self, random: Generator, size: int, minimum_zoom: float = 1) -> ByteArray:
        source = choose_item(random, self.photos if random.random() < 0.75 else self.patterns)
        zoom = minimum_zoom * 4.5 ** random.random()
        center = SOURCE_SIZE / 2 * (1 + random.triangular(-1, 0, 1, 2) * (1 - 1 / zoom))
        matrix = (
            create_translation(*center)
            @ create_rotation(random.normal(0, choose_item(random, (5, 120))))
            @ create_scaling(choose_item(random, (-1, 1)), random.uniform(0.75, 1.33))
            @ create_viewport(size, SOURCE_SIZE / 2 / zoom)
        )
        border_mode = choose_item(random, (cv2.BORDER_REFLECT, cv2.BORDER_CONSTANT))
        crop = warp_image(source, matrix, size, border_mode, cv2.mean(source[::16, ::16]))
        if random.random() < 0.3:
            return np.asarray(cv2.transform(crop, np.eye(3)[random.permutation(3)]))
        return crop

    def sample_background(self, random: Generator, size: int, minimum_zoom: float = 1) -> ByteArray:
        if random.random() < 0.35:
            corners = sample_color(random) + random.normal(0, random.uniform(0, 20), (3, 3, 1))
            return resize_image(convert_to_bytes(corners), size, size)
        return self.sample_crop(random, size, minimum_zoom)

    def sample_negative(self, random: Generator, size: int) -> ByteArray:
        if random.random() < 0.75:
            return self.sample_crop(random, size)
        background = self.sample_background(random, size)
        if random.random() < 0.3:
            return background
        # A round outline alone must not count as a head.
        disc = np.hypot(*create_grid(size, 1)) < random.uniform(0.5, 0.9)
        return blend_images(
            self.sample_crop(random, size), background, convert_to_bytes(disc * 255.0)
        )


def load_backgrounds(photo_directory: Path) -> Backgrounds:
    paths = list_non_head_photos(photo_directory, "train")
    return Backgrounds([read_pixels(path) for path in paths])
