import shutil

import pytest

from whorl.analysis.scorer import WEIGHTS_DIRECTORY, load_scorer
from whorl.analysis.types import Zone


@pytest.mark.parametrize("zone", Zone)
def test_score_falls_with_density(measure_photo, load_photo, zone):
    dense, thinning, sparse = (
        measure_photo(load_photo(f"{zone}_{density}"), zone).score
        for density in ("dense", "thinning", "sparse")
    )

    assert dense - 10 > thinning > sparse + 10


@pytest.mark.parametrize("name", ["crown_long_hair", "crown_dark_skin", "crown_blond"])
def test_full_head_of_hair_scores_at_least_70(measure_photo, load_photo, name):
    assert measure_photo(load_photo(name), Zone.CROWN).score >= 70


def test_dark_bald_scalp_does_not_count_as_hair(measure_photo, load_photo):
    assert measure_photo(load_photo("crown_dark_skin_bald"), Zone.CROWN).score <= 15


def test_wider_parting_lowers_the_score(measure_photo, load_photo):
    narrow = measure_photo(load_photo("crown_long_hair"), Zone.CROWN)
    wide = measure_photo(load_photo("crown_wide_parting"), Zone.CROWN)

    assert wide.score <= narrow.score - 3


def test_second_scorer_returns_an_identical_measurement(measure_photo, load_photo):
    photo = load_photo("crown_thinning")

    assert load_scorer().measure_photo(photo, Zone.CROWN) == measure_photo(photo, Zone.CROWN)


def test_model_version_does_not_depend_on_the_weights_directory(shipped_scorer, tmp_path):
    weights_directory = shutil.copytree(WEIGHTS_DIRECTORY, tmp_path / "weights")

    assert load_scorer(weights_directory).model_version == shipped_scorer.model_version


def test_model_version_changes_with_a_model_file(shipped_scorer, tmp_path):
    weights_directory = shutil.copytree(WEIGHTS_DIRECTORY, tmp_path / "weights")
    shutil.copy(weights_directory / "locator.onnx", weights_directory / "coverage.onnx")

    assert load_scorer(weights_directory).model_version != shipped_scorer.model_version


def test_model_files_total_at_most_5_megabytes():
    assert sum(path.stat().st_size for path in WEIGHTS_DIRECTORY.iterdir()) <= 5_000_000
