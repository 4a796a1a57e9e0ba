from pathlib import Path

import pytest
from PIL import Image

from whorl.analysis.scorer import load_scorer

FIXTURE_DIRECTORY = Path(__file__).with_name("fixtures")


@pytest.fixture(scope="session")
def shipped_scorer():
    return load_scorer()


@pytest.fixture(scope="session")
def measure_photo(shipped_scorer):
    return shipped_scorer.measure_photo


@pytest.fixture(scope="session")
def load_photo():
    def load(name):
        with Image.open(FIXTURE_DIRECTORY / f"{name}.jpg") as image:
            return image.convert("RGB")

    return load
