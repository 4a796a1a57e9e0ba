"""`python -m whorl`. Each command imports only what it runs, which keeps workers small."""

import json
import sys
from pathlib import Path

import click

from whorl.analysis.types import Scorer, Zone
from whorl.errors import ErrorCode, ServiceError
from whorl.images import decode_stored_photo, normalise_photo


@click.group()
def main() -> None:
    """Whorl's server commands."""


@main.command("score")
@click.option("--zone", type=click.Choice(Zone, case_sensitive=False), required=True)
@click.argument("files", nargs=-1, required=True)
def score_files(zone: Zone, files: tuple[str, ...]) -> None:
    """Score JPEG files as an upload and an analysis would, printing one JSON line per file.

    A file that cannot be decoded has its error code as rejectionReason and sets exit status 1.
    """
    scorer = load_shipped_scorer()
    exit_status = 0
    for file in files:
        reason: str | None
        try:
            photo = decode_stored_photo(normalise_photo(_read_file(file)))
        except ServiceError as error:
            click.echo(f"{file}: {error.message}", err=True)
            score, reason, exit_status = None, error.code, 1
        else:
            measurement = scorer.measure_photo(photo, zone)
            reason = measurement.rejection_reason
            score = measurement.score if reason is None else None
        click.echo(json.dumps({"file": file, "score": score, "rejectionReason": reason}))
    sys.exit(exit_status)


@main.command("worker")
def start_worker() -> None:
    """Run the Celery worker, which analyses scans and deletes expired data."""
    from whorl.worker import run_worker

    run_worker(load_shipped_scorer)


@main.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI document."""
    from whorl.main import create_app

    click.echo(json.dumps(create_app().openapi(), indent=2))


def load_shipped_scorer() -> Scorer:
    from whorl.analysis.scorer import load_scorer

    return load_scorer()


def _read_file(file: str) -> bytes:
    try:
        return Path(file).read_bytes()
    except OSError as error:
        raise ServiceError(ErrorCode.INVALID_IMAGE, f"{error.strerror}.") from error
