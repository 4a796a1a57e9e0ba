import numpy as np
import pytest

from training.renderer.rasterizer import draw_polylines


def draw_lines(lines, width, grey_levels=(1,)):
    """Draw two-point lines of (column, row, depth) in front of a surface at depth 10."""
    vertices = np.array(lines, dtype=np.float32)
    colors = np.repeat(grey_levels, 2).reshape(-1, 2, 1)
    depth_buffer = np.full((16, 16), 10, dtype=np.float32)
    return draw_polylines(vertices, np.full((len(lines), 2), width), colors, depth_buffer)


@pytest.mark.parametrize("end", [(12, 2, 5), (2, 12, 5), (8, 10, 5)])
def test_total_opacity_is_length_times_width(end):
    image = draw_lines([[(2, 2, 5), end]], width=0.25)

    assert image[..., -1].sum() == pytest.approx(2.5)


def test_line_behind_the_depth_buffer_is_hidden():
    assert not draw_lines([[(2, 2, 11), (12, 2, 11)]], width=1).any()


def test_line_is_clipped_to_the_image():
    image = draw_lines([[(-20, 2, 5), (40, 2, 5)]], width=0.5)

    assert image[..., -1].sum() == pytest.approx(8)


def test_nearer_line_covers_the_farther_one():
    near, far = [(2, 8, 3), (12, 8, 3)], [(8, 2, 6), (8, 12, 6)]

    image = draw_lines([near, far], width=1, grey_levels=(0.25, 1))

    assert image[8, 8, 0] == 0.25
