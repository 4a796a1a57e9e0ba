import numpy as np
import pytest

from training.renderer import render_head, sample_person, sample_shot
from training.renderer.dataset import load_sample, write_dataset


@pytest.fixture(scope="module")
def dataset_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("dataset")
    write_dataset(directory, range(3, 7, 2), size=64)
    return directory


def test_writes_one_file_per_index(dataset_directory):
    assert {path.name for path in dataset_directory.iterdir()} == {"000003.npz", "000005.npz"}


def test_sample_is_reproducible_from_its_index(dataset_directory):
    sample = load_sample(dataset_directory / "000003.npz")

    render = render_head(sample_person(3), sample_shot(3, sample.metadata["view"], 64, 64))

    assert np.array_equal(sample.image, render.image)


def test_stored_maps_give_the_visible_score(dataset_directory):
    sample = load_sample(dataset_directory / "000005.npz")

    score = 100 * np.average(sample.coverage / 255, weights=sample.zone_mask)

    assert score == pytest.approx(sample.metadata["visible_score"], abs=0.2)
