"""The `PhotoStorage` contract, against a directory and against a local S3-compatible server."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

import boto3
import pytest
from moto.server import ThreadedMotoServer

from harness.processes import LOOPBACK_HOST
from tests.support.mock_http_server import MockHttpServer
from tests.support.server_thread import serve_in_thread
from whorl.settings import Settings
from whorl.storage import create_storage
from whorl.storage.base import StorageError, delete_prefix
from whorl.storage.s3 import S3Storage


@pytest.fixture(autouse=True)
def local_credentials(monkeypatch):
    monkeypatch.setenv("AWS_ACCESS_KEY_ID", "test")
    monkeypatch.setenv("AWS_SECRET_ACCESS_KEY", "test")
    monkeypatch.setenv("AWS_DEFAULT_REGION", "us-east-1")
    monkeypatch.setenv("AWS_EC2_METADATA_DISABLED", "true")


@pytest.fixture(scope="module")
def s3_endpoint_url():
    server = ThreadedMotoServer(LOOPBACK_HOST, port=0, verbose=False)
    server.start()
    yield f"http://{LOOPBACK_HOST}:{server.get_host_and_port()[1]}"
    server.stop()


@pytest.fixture(params=["directory", "s3"])
def storage_settings(request, tmp_path, s3_endpoint_url):
    if request.param == "directory":
        return Settings.model_construct(photo_directory=tmp_path / "photos")
    return Settings.model_construct(s3_bucket=uuid4().hex, s3_endpoint_url=s3_endpoint_url)


@pytest.fixture
def storage(storage_settings):
    if storage_settings.s3_bucket:
        client = boto3.client("s3", endpoint_url=storage_settings.s3_endpoint_url)
        client.create_bucket(Bucket=storage_settings.s3_bucket)
    return create_storage(storage_settings)


@pytest.fixture
def broken_storage(storage_settings, tmp_path):
    """A bucket that does not exist, or a directory whose path is a file."""
    (tmp_path / "photos").touch()
    return create_storage(storage_settings)


def list_keys(storage, prefix=""):
    return sorted(stored_object.key for stored_object in storage.list_objects(prefix))


def test_read_returns_the_written_content(storage):
    storage.write_object("a/b/1.jpg", b"content")

    assert storage.read_object("a/b/1.jpg") == b"content"


def test_read_returns_none_for_a_missing_key(storage):
    assert storage.read_object("a/b/1.jpg") is None


def test_list_returns_only_keys_below_the_prefix(storage):
    for key in ("a/b/1.jpg", "a/c/2.jpg", "ab/b/3.jpg"):
        storage.write_object(key, b"content")

    assert list_keys(storage, "a/") == ["a/b/1.jpg", "a/c/2.jpg"]


def test_list_returns_nothing_for_an_unknown_prefix(storage):
    assert list_keys(storage, "a/") == []


def test_list_reports_the_time_of_the_write(storage):
    storage.write_object("a/b/1.jpg", b"content")

    (stored_object,) = storage.list_objects("")

    assert stored_object.modified_at == pytest.approx(datetime.now(UTC), abs=timedelta(minutes=10))


def test_delete_prefix_keeps_other_prefixes(storage):
    for key in ("a/b/1.jpg", "a/b/2.jpg", "a/c/3.jpg"):
        storage.write_object(key, b"content")

    delete_prefix(storage, "a/b/")

    assert list_keys(storage) == ["a/c/3.jpg"]


def test_delete_continues_past_a_thousand_missing_keys(storage):
    storage.write_object("a/b/1000.jpg", b"content")

    storage.delete_objects(f"a/b/{index}.jpg" for index in range(1001))

    assert list_keys(storage) == []


def test_access_check_leaves_no_object(storage):
    storage.check_access()

    assert list_keys(storage) == []


@pytest.mark.parametrize(
    "operation",
    [
        pytest.param(lambda storage: storage.write_object("device/1.jpg", b"content"), id="write"),
        pytest.param(lambda storage: storage.read_object("device/1.jpg"), id="read"),
        pytest.param(lambda storage: list_keys(storage, "device/"), id="list"),
        pytest.param(lambda storage: storage.delete_objects(["device/1.jpg"]), id="delete"),
        pytest.param(lambda storage: storage.check_access(), id="check"),
    ],
)
def test_failure_raises_a_storage_error_without_the_key(broken_storage, operation):
    with pytest.raises(StorageError) as error:
        operation(broken_storage)

    assert "device" not in error.value.message


def test_s3_list_follows_continuation_tokens():
    contents = "<Contents><Key>{}</Key><LastModified>2026-01-01T00:00:00Z</LastModified></Contents>"
    continuation = "<IsTruncated>true</IsTruncated><NextContinuationToken>2</NextContinuationToken>"
    pages = [
        f"<ListBucketResult>{continuation}{contents.format('a/1.jpg')}</ListBucketResult>",
        f"<ListBucketResult>{contents.format('a/2.jpg')}</ListBucketResult>",
    ]

    with serve_in_thread(MockHttpServer(*pages)) as server:
        assert list_keys(S3Storage("photos", server.url)) == ["a/1.jpg", "a/2.jpg"]


def test_s3_delete_raises_for_a_key_failure_inside_a_200_response():
    body = "<DeleteResult><Error><Key>a/1.jpg</Key><Code>AccessDenied</Code></Error></DeleteResult>"

    with (
        serve_in_thread(MockHttpServer(body)) as server,
        pytest.raises(StorageError, match="AccessDenied for 1 of 2 keys"),
    ):
        S3Storage("photos", server.url).delete_objects(["a/1.jpg", "a/2.jpg"])
