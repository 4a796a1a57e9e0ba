import numpy as np
import pytest
from PIL import Image

from whorl.analysis import geometry
from whorl.analysis.resampling import resample_region


def test_positive_rotation_is_clockwise_on_screen():
    assert geometry.create_rotation(90) @ (1, 0, 1) == pytest.approx((0, 1, 1))


def test_decode_frame_inverts_encode_frame():
    frame = np.array([[30.0, -12, 100], [25, 40, 80], [0, 0, 1]])

    assert geometry.decode_frame(geometry.encode_frame(frame)) == pytest.approx(frame)


def test_crop_is_centred_on_the_frame():
    photo = Image.new("RGB", (800, 600))
    photo.paste((255, 255, 255), (480, 180, 520, 220))
    frame = geometry.create_translation(500, 200) @ geometry.create_scaling(100)

    crop = resample_region(photo, frame, radius=20).extract_crop(frame, size=40, extent=1)

    assert Image.fromarray(crop[..., 0] > 127).getbbox() == (16, 16, 24, 24)


def test_crop_averages_stripes_finer_than_its_pixels():
    pixels = np.zeros((600, 600, 3), np.uint8)
    pixels[:, ::2] = 200
    frame = geometry.create_translation(300, 300) @ geometry.create_scaling(250)

    region = resample_region(Image.fromarray(pixels), frame, radius=84)

    assert region.extract_crop(frame, size=160, extent=1).std() < 5
