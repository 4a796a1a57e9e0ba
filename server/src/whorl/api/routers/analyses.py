"""Analysis of a scan's three photos."""

from functools import partial

import anyio
from anyio import to_thread
from fastapi import APIRouter, Depends

from whorl.api.dependencies import ApiContext, Context, DeviceHash, ScanId, enforce_rate_limits
from whorl.api.error_handlers import describe_error_responses
from whorl.errors import ErrorCode, ServiceError
from whorl.schemas import AnalysisRequest, AnalysisResponse
from whorl.services.analyses import Submission, poll_analysis, submit_analysis

# The worker's notification normally ends the wait. Polling covers a lost one and a dead worker.
POLL_INTERVAL_SECONDS = 2

# Abandoning the thread keeps the timeout even if the database stops answering mid-query.
run_in_thread = partial(to_thread.run_sync, abandon_on_cancel=True)

router = APIRouter(dependencies=[Depends(enforce_rate_limits)])


@router.post(
    "/v1/scans/{scanId}/analyse",
    responses=describe_error_responses(404, 410, 413, 422, 429, 503),
)
async def analyse_scan(
    context: Context, device_hash: DeviceHash, scan_id: ScanId, request: AnalysisRequest
) -> AnalysisResponse:
    """Score each zone. An identical request joins the running job or returns its result."""
    timeout_seconds = context.resources.settings.analysis_timeout_seconds
    with anyio.move_on_after(timeout_seconds):
        submission = await run_in_thread(
            submit_analysis, context.resources, device_hash, scan_id, request
        )
        return await _wait_for_result(context, submission)
    raise ServiceError(
        ErrorCode.ANALYSIS_TIMEOUT,
        f"The analysis did not finish within {timeout_seconds:g} s. Repeat the request.",
    )


async def _wait_for_result(context: ApiContext, submission: Submission) -> AnalysisResponse:
    """Wait without holding a thread or a database connection."""
    with context.event_listener.subscribe_to_scan(submission.scan_row_id) as events:
        while True:
            result = await run_in_thread(poll_analysis, context.resources, submission.analysis_id)
            if result is not None:
                return result
            with anyio.move_on_after(POLL_INTERVAL_SECONDS):
                event = await events.get()
                while not event.status.is_final:
                    event = await events.get()
