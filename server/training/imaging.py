"""Typed uint8 image operations on OpenCV."""

from collections.abc import Sequence

import cv2
import numpy as np

from whorl.analysis.geometry import (
    ByteArray,
    FloatArray,
    calculate_scale,
    create_scaling,
    create_translation,
)

# Bilinear sampling aliases when it skips source pixels.
MAXIMUM_SAMPLING_STEP = 1.7


def resize_image(image: ByteArray, width: int, height: int) -> ByteArray:
    interpolation = cv2.INTER_AREA if width < image.shape[1] else cv2.INTER_LINEAR
    return np.asarray(cv2.resize(image, (width, height), interpolation=interpolation))


def warp_image(
    image: ByteArray,
    output_to_source: FloatArray,
    size: int,
    border_mode: int = cv2.BORDER_CONSTANT,
    border_color: Sequence[float] = (0, 0, 0),
) -> ByteArray:
    """Sample a `size` x `size` image through a matrix in continuous pixel coordinates."""
    while calculate_scale(output_to_source) > MAXIMUM_SAMPLING_STEP and min(image.shape[:2]) > 1:
        height, width = image.shape[0] // 2, image.shape[1] // 2
        image = resize_image(image[: 2 * height, : 2 * width], width, height)
        output_to_source = create_scaling(0.5) @ output_to_source
    # OpenCV puts pixel centres at integer coordinates.
    matrix = create_translation(-0.5, -0.5) @ output_to_source @ create_translation(0.5, 0.5)
    flags = cv2.INTER_LINEAR | cv2.WARP_INVERSE_MAP
    return np.asarray(
        cv2.warpAffine(image, matrix[:2], (size, size), None, flags, border_mode, border_color)
    )


def blend_images(foreground: ByteArray, background: ByteArray, alpha: ByteArray) -> ByteArray:
    weights = alpha.astype(np.float32) / 255
    return np.asarray(cv2.blendLinear(foreground, background, weights, 1 - weights))


def blur_image(image: ByteArray, sigma: float) -> ByteArray:
    return np.asarray(cv2.GaussianBlur(image, (0, 0), sigma))


def compress_jpeg(image: ByteArray, quality: int) -> ByteArray:
    """Return the RGB `image` after a JPEG round trip."""
    bgr_image = cv2.cvtColor(image, cv2.COLOR_RGB2BGR)
    _, encoded = cv2.imencode(".jpg", bgr_image, [cv2.IMWRITE_JPEG_QUALITY, quality])
    return np.asarray(cv2.imdecode(encoded, cv2.IMREAD_COLOR_RGB))


def convert_to_bytes(values: FloatArray) -> ByteArray:
    return np.clip(values + 0.5, 0, 255).astype(np.uint8)
