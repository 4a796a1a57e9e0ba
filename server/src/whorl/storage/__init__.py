"""Photo storage: a directory by default, or an S3 bucket."""

from whorl.settings import Settings
from whorl.storage.base import PhotoStorage
from whorl.storage.directory import DirectoryStorage


def create_storage(settings: Settings) -> PhotoStorage:
    if settings.s3_bucket:
        # boto3 adds to the memory of every process that imports it.
        from whorl.storage.s3 import S3Storage

        return S3Storage(settings.s3_bucket, settings.s3_endpoint_url)
    return DirectoryStorage(settings.photo_directory)
