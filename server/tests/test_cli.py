"""`python -m whorl score` with the shipped model."""

import json

import pytest
from click.testing import CliRunner
from PIL import Image

from harness.device import extract_scores
from harness.processes import run_worker_process
from tests.support.factories import create_photo
from tests.support.phone_photos import PHONE_ENCODERS
from whorl.analysis.types import Zone
from whorl.cli import main
from whorl.settings import SERVER_DIRECTORY

FIXTURE_DIRECTORY = SERVER_DIRECTORY / "tests" / "analysis" / "fixtures"
FIXTURE_PATHS = {zone.value: FIXTURE_DIRECTORY / f"{zone}_thinning.jpg" for zone in Zone}


def run_score_command(*paths, zone="crown"):
    return CliRunner().invoke(
        main, ["score", "--zone", zone, *map(str, paths)], catch_exceptions=False
    )


def score_files(*paths, zone="crown"):
    return [json.loads(line) for line in run_score_command(*paths, zone=zone).stdout.splitlines()]


@pytest.fixture
def photo_path(tmp_path):
    return tmp_path / "photo.jpg"


def test_scores_equal_those_of_an_upload_and_analysis(start_api, override_settings):
    device = start_api()
    scan = device.upload_scan({zone: path.read_bytes() for zone, path in FIXTURE_PATHS.items()})

    with run_worker_process(override_settings()):
        response = device.analyse_scan(scan)

    assert extract_scores(response) == {
        zone: score_files(path, zone=zone)[0]["score"] for zone, path in FIXTURE_PATHS.items()
    }


@pytest.mark.parametrize("encoding", PHONE_ENCODERS)
def test_phone_photo_scores_within_2_points_of_the_clean_file(encoding, photo_path):
    with Image.open(FIXTURE_PATHS["crown"]) as image:
        photo_path.write_bytes(PHONE_ENCODERS[encoding](image))

    clean_line, phone_line = score_files(FIXTURE_PATHS["crown"], photo_path)

    assert abs(phone_line["score"] - clean_line["score"]) <= 2


def test_unusable_photo_has_a_rejection_reason_and_no_score(photo_path):
    photo_path.write_bytes(create_photo(score=0))

    assert score_files(photo_path) == [
        {"file": str(photo_path), "score": None, "rejectionReason": "underexposed"}
    ]


def test_files_after_a_missing_file_are_still_scored(photo_path):
    lines = score_files(photo_path, FIXTURE_PATHS["crown"])

    assert [line["rejectionReason"] for line in lines] == ["invalid_image", None]


def test_another_format_is_named_on_standard_error_with_exit_status_1(photo_path):
    Image.new("RGB", (8, 8)).save(photo_path, "PNG")

    result = run_score_command(photo_path)

    assert result.exit_code == 1
    assert result.stderr == f"{photo_path}: The photo's format is PNG; expected JPEG.\n"
