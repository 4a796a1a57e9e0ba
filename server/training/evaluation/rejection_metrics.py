"""Rejection rates on real photos."""

from collections.abc import Iterator

from training.evaluation.metric import Metric
from training.evaluation.scored_photos import ScoredPhoto, measure_pixels
from training.evaluation.statistics import calculate_percentage
from whorl.analysis.geometry import ByteArray
from whorl.analysis.types import Scorer, Zone


def measure_rejections(
    scorer: Scorer,
    photos: list[ScoredPhoto],
    back_views: list[ByteArray],
    non_heads: list[ByteArray],
) -> Iterator[Metric]:
    def measure_percentage(images: list[ByteArray], zone: Zone) -> float:
        results = [measure_pixels(scorer, image, zone) for image in images]
        return calculate_percentage([result.rejection_reason is not None for result in results])

    outcomes = [photo.measurement.rejection_reason is not None for photo in photos]
    yield Metric("Ordinary head photos rejected %", calculate_percentage(outcomes), maximum=2)
    lowest_percentage = min(measure_percentage(non_heads, zone) for zone in Zone)
    yield Metric("Photos without a head rejected %, worst zone", lowest_percentage, minimum=95)
    for shown_zone in Zone:
        images = [photo.image for photo in photos if photo.zone == shown_zone]
        for zone in Zone:
            if zone != shown_zone:
                name = f"Wrong view rejected %, {shown_zone} sent as {zone}"
                yield Metric(name, measure_percentage(images, zone))
    name = "Wrong view rejected %, back sent as crown"
    yield Metric(name, measure_percentage(back_views, Zone.CROWN))
