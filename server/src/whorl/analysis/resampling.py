"""Anti-aliased affine crops of a photo."""

from dataclasses import dataclass

import numpy as np
from PIL import Image, ImageStat

from whorl.analysis.geometry import (
    ByteArray,
    FloatArray,
    calculate_scale,
    create_scaling,
    create_translation,
    create_viewport,
)

# In head radii: enough for the corners of a rotated crop.
REGION_EXTENT = 2.3
# Bounds the memory for a frame that is smaller than a pixel.
MAXIMUM_MAGNIFICATION = 8


@dataclass(frozen=True)
class Region:
    """Part of a photo, resampled close to the scale of the crops that are taken from it."""

    image: Image.Image
    photo_to_region: FloatArray
    fill_color: tuple[int, ...]

    def extract_crop(self, frame: FloatArray, size: int, extent: float) -> ByteArray:
        matrix = self.photo_to_region @ frame @ create_viewport(size, extent)
        crop = self.image.transform(
            (size, size),
            Image.Transform.AFFINE,
            matrix[:2].ravel().tolist(),
            Image.Resampling.BILINEAR,
            fillcolor=self.fill_color,
        )
        return np.asarray(crop)


def calculate_bounds(frame: FloatArray, extent: float) -> FloatArray:
    """Return [[left, top], [right, bottom]] of the circle of radius `extent` in `frame`."""
    half_size = extent * np.linalg.norm(frame[:2, :2], axis=1)
    return np.array([frame[:2, 2] - half_size, frame[:2, 2] + half_size])


def clip_bounds(bounds: FloatArray, image: Image.Image) -> tuple[int, int, int, int]:
    """Return the pixel box of `bounds` inside `image`, at least 1 x 1."""
    left, top = bounds[0].clip(0, np.subtract(image.size, 1)).astype(int).tolist()
    right, bottom = np.ceil(bounds[1]).clip((left + 1, top + 1), image.size).astype(int).tolist()
    return left, top, right, bottom


def resample_region(photo: Image.Image, frame: FloatArray, radius: float) -> Region:
    """Resample the surroundings of `frame` so that its unit length spans `radius` pixels."""
    left, top, right, bottom = clip_bounds(calculate_bounds(frame, REGION_EXTENT), photo)
    scale = min(radius / calculate_scale(frame), MAXIMUM_MAGNIFICATION)
    width, height = max(1, round((right - left) * scale)), max(1, round((bottom - top) * scale))
    image = photo.resize(
        (width, height), Image.Resampling.HAMMING, (left, top, right, bottom), reducing_gap=1.5
    )
    scaling = create_scaling(width / (right - left), height / (bottom - top))
    fill_color = tuple(round(mean) for mean in ImageStat.Stat(image).mean)
    return Region(image, scaling @ create_translation(-left, -top), fill_color)
