"""Photo storage in an S3-compatible bucket. boto3 finds the credentials and the region."""

from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from itertools import islice

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from whorl.storage.base import StorageError, StoredObject

MAX_KEYS_PER_DELETE_REQUEST = 1000
# An upload holds its device's row lock during the call, so a stalled bucket must fail quickly.
CLIENT_CONFIG = Config(
    connect_timeout=2, read_timeout=4, retries={"mode": "standard", "total_max_attempts": 2}
)


class S3Storage:
    def __init__(self, bucket: str, endpoint_url: str | None) -> None:
        self._bucket = bucket
        self._client = boto3.Session().client("s3", endpoint_url=endpoint_url, config=CLIENT_CONFIG)

    def write_object(self, key: str, content: bytes) -> None:
        with _translate_errors():
            self._client.put_object(
                Bucket=self._bucket, Key=key, Body=content, ContentType="image/jpeg"
            )

    def read_object(self, key: str) -> bytes | None:
        with _translate_errors():
            try:
                response = self._client.get_object(Bucket=self._bucket, Key=key)
            except self._client.exceptions.NoSuchKey:
                return None
            return response["Body"].read()

    def list_objects(self, prefix: str) -> Iterator[StoredObject]:
        paginator = self._client.get_paginator("list_objects_v2")
        with _translate_errors():
            for page in paginator.paginate(Bucket=self._bucket, Prefix=prefix):
                for entry in page.get("Contents", []):
                    yield StoredObject(entry["Key"], entry["LastModified"])

    def delete_objects(self, keys: Iterable[str]) -> None:
        remaining_keys = iter(keys)
        while batch := list(islice(remaining_keys, MAX_KEYS_PER_DELETE_REQUEST)):
            with _translate_errors():
                response = self._client.delete_objects(
                    Bucket=self._bucket,
                    Delete={"Objects": [{"Key": key} for key in batch], "Quiet": True},
                )
            # S3 reports per-key failures inside a 200 response.
            if errors := response.get("Errors"):
                raise StorageError(f"{errors[0]['Code']} for {len(errors)} of {len(batch)} keys")

    def check_access(self) -> None:
        with _translate_errors():
            self._client.head_bucket(Bucket=self._bucket)


@contextmanager
def _translate_errors() -> Iterator[None]:
    try:
        yield
    except ClientError as error:
        raise StorageError(f"S3 error {error.response['Error']['Code']}") from None
    except BotoCoreError as error:
        raise StorageError(type(error).__name__) from None
