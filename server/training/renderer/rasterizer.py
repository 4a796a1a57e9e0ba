"""Antialiased drawing of polylines that are thinner than a pixel."""

import math

import numpy as np
from numba import njit

from training.renderer.arrays import FloatArray, IndexArray, to_float32


def draw_polylines(
    vertices: FloatArray, widths: FloatArray, colors: FloatArray, depth_buffer: FloatArray
) -> FloatArray:
    """Composite polylines back to front into a premultiplied image whose last channel is opacity.

    Args:
        vertices: (line, point, 3) of column, row and depth.
        widths: (line, point) in pixels.
        colors: (line, point, channel). With no channels, the result holds only opacity.
        depth_buffer: (row, column). Whatever is deeper than it is hidden.
    """
    line_count, point_count, channel_count = colors.shape
    vertex_count = line_count * point_count
    starts = np.arange(vertex_count).reshape(line_count, point_count)[:, :-1].ravel()
    if channel_count > 0:
        starts = starts[np.argsort(-vertices[:, 1:, 2].ravel())]
    image = np.zeros((*depth_buffer.shape, channel_count + 1), dtype=np.float32)
    attributes = np.concatenate([vertices, widths[..., None], colors], axis=-1)
    _draw_segments(
        image, depth_buffer, to_float32(attributes).reshape(vertex_count, 4 + channel_count), starts
    )
    return image


@njit(cache=True, fastmath=True)
def _draw_segments(
    image: FloatArray, depth_buffer: FloatArray, attributes: FloatArray, starts: IndexArray
) -> None:
    """Wu's algorithm: each step along the major axis shares its area between two pixels."""
    row_count, column_count, channel_count = image.shape
    for start in starts:
        first, second = attributes[start], attributes[start + 1]
        major = 0 if abs(second[0] - first[0]) > abs(second[1] - first[1]) else 1
        span = second[major] - first[major]
        if abs(span) < 1e-4:
            continue
        slope = (second[1 - major] - first[1 - major]) / span
        thickness = first[3] * math.sqrt(1 + slope * slope)
        lower, upper = min(first[major], second[major]), max(first[major], second[major])
        for step in range(math.floor(lower + 0.5), math.floor(upper + 0.5) + 1):
            step_start, step_end = max(lower, step - 0.5), min(upper, step + 0.5)
            offset = (step_start + step_end) / 2 - first[major]
            fraction = offset / span
            minor = first[1 - major] + slope * offset
            depth = first[2] + (second[2] - first[2]) * fraction
            for neighbor in range(math.floor(minor), math.floor(minor) + 2):
                row, column = (neighbor, step) if major == 0 else (step, neighbor)
                is_inside = 0 <= row < row_count and 0 <= column < column_count
                if not is_inside or depth > depth_buffer[row, column]:
                    continue
                opacity = min(
                    1.0, thickness * (step_end - step_start) * (1 - abs(minor - neighbor))
                )
                for channel in range(channel_count - 1):
                    color = first[4 + channel] * (1 - fraction) + second[4 + channel] * fraction
                    image[row, column, channel] += (color - image[row, column, channel]) * opacity
                image[row, column, -1] += (1 - image[row, column, -1]) * opacity
