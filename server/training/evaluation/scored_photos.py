"""Real photos with their unperturbed measurements."""

from dataclasses import dataclass
from pathlib import Path

from PIL import Image

from training.photos import HeadPhoto, Split, list_head_photos, read_pixels
from whorl.analysis.geometry import ByteArray
from whorl.analysis.signature import ZONE_CHANNELS, View
from whorl.analysis.types import Measurement, Scorer, Zone


@dataclass(frozen=True)
class ScoredPhoto:
    source: HeadPhoto
    zone: Zone
    image: ByteArray
    measurement: Measurement


def measure_pixels(scorer: Scorer, image: ByteArray, zone: Zone) -> Measurement:
    return scorer.measure_photo(Image.fromarray(image), zone)


def score_photos(scorer: Scorer, photo_directory: Path, split: Split) -> list[ScoredPhoto]:
    photos = []
    for source in list_head_photos(photo_directory, split):
        if source.view != View.BACK:
            zone, image = ZONE_CHANNELS[source.view], read_pixels(source.path)
            photos.append(ScoredPhoto(source, zone, image, measure_pixels(scorer, image, zone)))
    return photos
