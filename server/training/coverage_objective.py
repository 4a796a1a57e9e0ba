"""Losses of the coverage network: exact labels on renders, weak labels and agreement on photos."""

from dataclasses import dataclass

import numpy as np
import torch
from numpy.random import Generator
from torch import Tensor
from torch.nn import functional

from training.coverage_batches import CoverageBatch, CoverageSampler, Crop
from training.loop import Forward
from whorl.analysis.signature import COVERAGE_EXTENT, COVERAGE_GRID_SIZE, ZONE_CHANNELS

# The error of a photo's weak label that is not penalised.
WEAK_LABEL_TOLERANCE = 0.02


@dataclass(frozen=True)
class LossWeights:
    """The defaults are those of the last stage."""

    render_coverage: float = 10
    render_zone: float = 14
    render_score: float = 10
    render_squared_error: float = 25
    render_agreement: float = 6
    weak_label: float = 2
    weak_label_squared_error: float = 12
    score_agreement: float = 10
    map_agreement: float = 1.5
    zone_agreement: float = 0.5
    zone_prior: float = 2
    bilateral: float = 3
    mixing: float = 3
    view: float = 0.8


def calculate_scores(maps: Tensor) -> Tensor:
    """`maps` stacks coverage and zone weights. The weights get no gradient, because a score
    loss would otherwise move the zone towards or away from the hair."""
    return average_in_zone(maps[:, 0], maps[:, 1])


def average_in_zone(values: Tensor, zone_weights: Tensor) -> Tensor:
    weights = zone_weights.detach() + 1e-6
    return (values * weights).sum((1, 2)) / weights.sum((1, 2))


def remove_jitter(maps: Tensor, crops: list[Crop]) -> Tensor:
    """Resample each crop's `maps` in true head coordinates."""
    matrices = torch.tensor(np.linalg.inv([crop.jitter for crop in crops])[:, :2]).float()
    matrices[:, :, 2] /= COVERAGE_EXTENT
    grid = functional.affine_grid(matrices, list(maps.shape), align_corners=False)
    return functional.grid_sample(maps, grid, padding_mode="border", align_corners=False)


def calculate_render_losses(logits: Tensor, batch: CoverageBatch) -> dict[str, Tensor]:
    pairs = zip(batch.renders, batch.render_crops, strict=True)
    labels = torch.tensor(np.stack([render.warp_labels(crop.jitter) for render, crop in pairs]))
    errors = functional.binary_cross_entropy_with_logits(logits, labels, reduction="none")
    true_scores = torch.tensor([render.score for render in batch.renders])
    scores = calculate_scores(logits.sigmoid())
    losses = {
        "render_coverage": average_in_zone(errors[:, 0], labels[:, 1] + 0.1).mean(),
        "render_zone": errors[:, 1].mean(),
        "render_score": functional.smooth_l1_loss(scores, true_scores, beta=0.02),
        "render_squared_error": functional.mse_loss(scores, true_scores),
    }
    if batch.render_pair_count:
        first, second = (scores - true_scores)[: 2 * batch.render_pair_count].view(-1, 2).T
        losses["render_agreement"] = functional.smooth_l1_loss(first, second, beta=0.06)
    return losses


def calculate_photo_losses(maps: Tensor, batch: CoverageBatch) -> dict[str, Tensor]:
    scores = calculate_scores(maps).view(-1, 2)
    means = scores.mean(1)
    labels = torch.tensor([photo.score for photo in batch.photos])
    # The square root spreads Norwood levels 5 to 7, whose coverage is close to 0.
    label_errors = ((means + 0.02).sqrt() - (labels + 0.02).sqrt()).abs()
    return {
        "weak_label": (label_errors - WEAK_LABEL_TOLERANCE).relu().mean(),
        "weak_label_squared_error": functional.mse_loss(means, labels),
        "score_agreement": functional.smooth_l1_loss(scores[:, 0], scores[:, 1], beta=0.01),
        "bilateral": (means[-1] - means[-2]).abs(),
    }


def calculate_mixing_loss(mixed_maps: Tensor, photo_maps: Tensor, batch: CoverageBatch) -> Tensor:
    """Each patch must keep the coverage it has in its own photo, so coverage stays local."""
    masks = torch.tensor(np.stack(batch.mixing_masks))[:, None] / 255
    masks = functional.adaptive_avg_pool2d(masks, COVERAGE_GRID_SIZE)
    masks = remove_jitter(masks, batch.mixed_crops)
    targets = torch.lerp(photo_maps[1::2], photo_maps[::2], masks).detach()
    coverage = remove_jitter(mixed_maps, batch.mixed_crops)[:, 0]
    errors = functional.smooth_l1_loss(coverage, targets[:, 0], reduction="none", beta=0.1)
    return average_in_zone(errors, targets[:, 1]).mean()


class CoverageObjective:
    def __init__(self, sampler: CoverageSampler, weights: LossWeights) -> None:
        self.sampler = sampler
        self.weights = weights
        zone_masks = np.stack([render.warp_labels(np.eye(3))[1] for render in sampler.renders])
        views = np.array([render.view for render in sampler.renders])
        mean_masks = [zone_masks[views == view].mean(0) for view in range(len(ZONE_CHANNELS))]
        self.zone_priors = torch.tensor(np.stack(mean_masks))

    def calculate_map_losses(self, maps: Tensor, batch: CoverageBatch) -> dict[str, Tensor]:
        errors = functional.smooth_l1_loss(maps[::2], maps[1::2], reduction="none", beta=0.1)
        priors = self.zone_priors[torch.tensor([crop.view for crop in batch.photo_crops])]
        return {
            "map_agreement": average_in_zone(errors[:, 0], maps[::2, 1] + 0.02).mean(),
            "zone_agreement": errors[:, 1].mean(),
            "zone_prior": functional.binary_cross_entropy(maps[:, 1].clamp(1e-4, 0.9999), priors),
        }

    def calculate_losses(self, forward: Forward, random: Generator) -> dict[str, Tensor]:
        batch = self.sampler.sample_batch(random)
        crops = [crop for group in batch.groups for crop in group]
        images = np.stack([self.sampler.augment_appearance(random, crop.image) for crop in crops])
        coverage_logits, zone_logits, view_logits = forward(torch.from_numpy(images))

        views = torch.tensor([crop.view for crop in crops])
        # The maps of unusable crops are discarded, so any channel serves for them.
        zone_logits = zone_logits[torch.arange(len(crops)), views % len(ZONE_CHANNELS)]
        logits = torch.stack([coverage_logits, zone_logits], 1)
        render_logits, photo_logits, mixed_logits, _ = torch.split(
            logits, [len(group) for group in batch.groups]
        )
        photo_maps = remove_jitter(photo_logits.sigmoid(), batch.photo_crops)
        mean_photo_maps = (photo_maps[::2] + photo_maps[1::2]) / 2
        losses = {
            **calculate_render_losses(render_logits, batch),
            **calculate_photo_losses(photo_logits.sigmoid(), batch),
            **self.calculate_map_losses(photo_maps, batch),
            "mixing": calculate_mixing_loss(mixed_logits.sigmoid(), mean_photo_maps, batch),
            "view": functional.cross_entropy(view_logits, views, label_smoothing=0.02),
        }
        return {name: getattr(self.weights, name) * loss for name, loss in losses.items()}
