from contextlib import closing
from uuid import UUID

import pytest

from whorl.errors import ErrorCode, ServiceError
from whorl.models import Analysis
from whorl.resources import create_resources
from whorl.schemas import AnalysisRequest
from whorl.services.analyses import submit_analysis
from whorl.services.devices import hash_device_id
from whorl.services.jobs import claim_job, fail_job


@pytest.fixture
def analysis_id(device, scan, override_settings):
    """A queued analysis on a queue that no worker reads."""
    request = AnalysisRequest(handles=scan.handles)
    with closing(create_resources(override_settings())) as resources:
        device_hash = hash_device_id(UUID(device.id))
        return submit_analysis(resources, device_hash, UUID(scan.id), request).analysis_id


def test_job_with_a_valid_lease_cannot_be_claimed_again(resources, analysis_id):
    claim_job(resources.engine, analysis_id, lease_seconds=600)

    assert claim_job(resources.engine, analysis_id, lease_seconds=600) is None


def test_attempt_that_lost_its_lease_cannot_overwrite_the_next(resources, analysis_id, stored_data):
    stale_job = claim_job(resources.engine, analysis_id, lease_seconds=0)
    claim_job(resources.engine, analysis_id, lease_seconds=600)

    fail_job(resources.engine, stale_job, ServiceError(ErrorCode.ANALYSIS_FAILED, "stale"))

    assert stored_data.select_column(Analysis.status) == ["running"]
