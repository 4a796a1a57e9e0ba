import pytest

from harness.device import ScanUpload, extract_scores
from tests.support.factories import create_photo, create_photos
from whorl.models import Analysis

PREVIOUS_SCORES = {"hairline": 40, "crown": 46, "temples": 62}


def test_analyse_scores_each_zone_from_its_own_photo(device, scan):
    response = device.analyse_scan(scan)

    assert extract_scores(response) == {"hairline": 40, "crown": 50, "temples": 60}


def test_analyse_returns_the_model_version(device, scan):
    assert device.analyse_scan(scan).json()["modelVersion"] == "fake-1"


def test_analyse_returns_the_evidence_for_a_zone(device, scan):
    box = {"x": 0.1, "y": 0.2, "width": 0.7, "height": 0.6}

    assert device.analyse_scan(scan).json()["zones"][1] == {
        "zone": "crown",
        "score": 50,
        "observations": [
            "Coverage is about the same from the front of this area to the back.",
            "The left and right sides look about the same.",
        ],
        "headBoundingBox": box,
        "coverageMap": {
            "boundingBox": box,
            "columnCount": 2,
            "rowCount": 1,
            "coverage": [30, 90],
            "zoneWeights": [100, 0],
        },
    }


@pytest.mark.parametrize("version", [None, "fake-1"])
def test_summary_compares_with_previous_scores(device, scan, version):
    response = device.analyse_scan(
        scan, previousScores=PREVIOUS_SCORES, previousModelVersion=version
    )

    assert "your crown score is up 4 points" in response.json()["summary"]


def test_summary_describes_no_change_across_model_versions(device, scan):
    response = device.analyse_scan(
        scan, previousScores=PREVIOUS_SCORES, previousModelVersion="fake-0"
    )

    assert response.json()["summary"] == (
        "The way Whorl measures photos has been updated since your last scan, so these scores "
        "are not compared with earlier ones. They are a new starting point for later scans."
    )


def test_previous_scores_do_not_affect_the_scores(device, scan):
    response = device.analyse_scan(scan, previousScores={"hairline": 0, "crown": 100})

    assert extract_scores(response) == {"hairline": 40, "crown": 50, "temples": 60}


def test_unusable_photo_returns_422_with_its_zone_and_reason(device):
    response = device.analyse_scan(device.upload_scan(create_photos(crown=0)))

    assert response.status_code == 422
    assert response.json() == {
        "code": "photo_unusable",
        "message": "The crown photo is unusable: underexposed.",
        "requestId": response.headers["X-Request-Id"],
        "zone": "crown",
        "rejectionReason": "underexposed",
    }


def test_unusable_photo_is_scored_when_its_quality_check_is_skipped(device):
    scan = device.upload_scan(create_photos(crown=0))

    response = device.analyse_scan(scan, skipQualityCheckZones=["crown"])

    assert extract_scores(response)["crown"] == 0


def test_skipping_one_quality_check_keeps_the_others(device):
    scan = device.upload_scan(create_photos(crown=0, temples=0))

    response = device.analyse_scan(scan, skipQualityCheckZones=["crown"])

    assert response.json()["zone"] == "temples"


def test_identical_request_returns_the_stored_result_without_a_second_job(
    device, scan, stored_data
):
    first_response = device.analyse_scan(scan)

    assert device.analyse_scan(scan).json() == first_response.json()
    assert stored_data.select_column(Analysis.attempt) == [1]


def test_scorer_error_returns_500(device, scan, scorer):
    scorer.fail_measurements()

    response = device.analyse_scan(scan)

    assert (response.status_code, response.json()["code"]) == (500, "analysis_failed")


def test_failed_job_runs_again_on_retry(device, scan, scorer):
    scorer.fail_measurements()
    device.analyse_scan(scan)
    scorer.resume_measurements()

    assert device.analyse_scan(scan).status_code == 200


def test_analyse_returns_404_for_a_scan_of_another_device(scan, other_device):
    response = other_device.analyse_scan(scan)

    assert (response.status_code, response.json()["code"]) == (404, "scan_not_found")


def test_analyse_returns_404_for_handles_of_another_device(device, scan, other_device):
    other_scan = other_device.upload_scan(create_photos())

    response = device.analyse_scan(ScanUpload(scan.id, other_scan.handles))

    assert (response.status_code, response.json()["code"]) == (404, "handle_not_found")


def test_analyse_returns_404_for_a_handle_of_another_zone(device, scan):
    scan.handles["temples"] = scan.handles["crown"]

    response = device.analyse_scan(scan)

    assert (response.status_code, response.json()["zone"]) == (404, "temples")


def test_analyse_returns_404_for_a_replaced_handle(device, scan):
    device.upload_photo(scan.id, "crown", create_photo())

    response = device.analyse_scan(scan)

    assert (response.status_code, response.json()["zone"]) == (404, "crown")


@pytest.mark.parametrize(
    ("fields", "expected_location"),
    [
        ({"handles": {"hairline": "a", "crown": "b"}}, "body.handles.temples"),
        ({"previousScores": {"crown": 101}}, "body.previousScores.crown"),
        ({"previousModelVersion": "a\x00"}, "body.previousModelVersion"),
        ({"skipQualityCheckZones": ["nape"]}, "body.skipQualityCheckZones.0"),
    ],
)
def test_invalid_body_returns_422_that_names_the_field(device, scan, fields, expected_location):
    response = device.analyse_scan(scan, **fields)

    assert response.status_code == 422
    assert response.json()["message"].startswith(f"{expected_location}: ")


def test_form_encoded_body_returns_422_that_names_the_content_type(client, device, scan):
    response = client.post(
        f"/v1/scans/{scan.id}/analyse", data=scan.handles, headers=device.headers
    )

    assert response.status_code == 422
    assert "Content-Type: application/json" in response.json()["message"]


def test_analyse_rejects_a_body_over_16_kilobytes(device, scan):
    response = device.analyse_scan(scan, padding="0" * 16 * 1024)

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")
