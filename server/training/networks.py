"""The locator and the coverage network. Both take uint8 RGB batches in NHWC order."""

from itertools import pairwise

import numpy as np
import torch
from torch import Tensor, nn
from torch.nn import functional

from whorl.analysis import signature
from whorl.analysis.geometry import create_grid
from whorl.analysis.signature import ZONE_CHANNELS, View

# Added to 8-bit values before the logarithm, so that noise in black pixels is not amplified.
LOG_OFFSET = 8.0
# Channels at strides 2 to 32.
WIDTHS = (16, 32, 48, 80, 128)


def create_convolution(input_width: int, output_width: int, stride: int = 1) -> nn.Sequential:
    return nn.Sequential(
        nn.Conv2d(input_width, output_width, 3, stride, padding=1, bias=False),
        nn.BatchNorm2d(output_width),
        nn.ReLU(inplace=True),
    )


def create_disc(size: int, radius: float) -> Tensor:
    """Return a soft-edged centred disc; `radius` is a fraction of half of `size`."""
    distance = np.hypot(*create_grid(size, 1))
    return torch.from_numpy(np.clip((radius - distance) / 0.1 + 0.5, 0, 1))


def normalize_intensity(images: Tensor, reference_mask: Tensor) -> Tensor:
    """Subtract each channel's mean log intensity, which cancels exposure and white balance."""
    log_images = torch.log(images.permute(0, 3, 1, 2).float() + LOG_OFFSET)
    mean = (log_images * reference_mask).sum((2, 3), keepdim=True) / reference_mask.sum()
    return log_images - mean


class EncoderStage(nn.Module):
    def __init__(self, input_width: int, output_width: int) -> None:
        super().__init__()
        self.downsample = create_convolution(input_width, output_width, stride=2)
        self.residual = create_convolution(output_width, output_width)

    def forward(self, features: Tensor) -> Tensor:
        features = self.downsample(features)
        return torch.add(features, self.residual(features))


class DecoderStage(nn.Module):
    def __init__(self, input_width: int, output_width: int) -> None:
        super().__init__()
        self.projection = nn.Conv2d(input_width, output_width, 1)
        self.residual = create_convolution(output_width, output_width)

    def forward(self, features: Tensor, skip: Tensor) -> Tensor:
        features = skip + functional.interpolate(self.projection(features), scale_factor=2)
        return torch.add(features, self.residual(features))


class Backbone(nn.Module):
    """A U-Net that returns `map_count` maps at stride 8 and the view logits."""

    def __init__(self, map_count: int) -> None:
        super().__init__()
        self.stem = create_convolution(3, WIDTHS[0], stride=2)
        self.encoder = nn.ModuleList(EncoderStage(*pair) for pair in pairwise(WIDTHS))
        self.context = nn.Linear(WIDTHS[4], WIDTHS[4])
        self.decoder_16 = DecoderStage(WIDTHS[4], WIDTHS[3])
        self.decoder_8 = DecoderStage(WIDTHS[3], WIDTHS[2])
        self.map_output = nn.Conv2d(WIDTHS[2], map_count, 1)
        self.view_output = nn.Linear(WIDTHS[4], len(View))
        nn.init.normal_(self.map_output.weight, std=0.01)

    def forward(self, images: Tensor) -> tuple[Tensor, Tensor]:
        pyramid = [self.stem(images)]
        for stage in self.encoder:
            pyramid.append(stage(pyramid[-1]))
        pooled = pyramid[4].mean((2, 3))
        features = pyramid[4] + self.context(pooled)[:, :, None, None]
        features = self.decoder_8(self.decoder_16(features, pyramid[3]), pyramid[2])
        return self.map_output(features), self.view_output(pooled)


class LocatorNetwork(nn.Module):
    """Every cell votes for the head frame, encoded by `encode_frame` in -1..1 image coordinates."""

    output_names = ("center_logits", "frame_parameters", "view_logits")
    input_size = signature.LOCATOR_INPUT_SIZE

    def __init__(self) -> None:
        super().__init__()
        self.backbone = Backbone(map_count=8)
        self.reference_mask = create_disc(self.input_size, 0.8)
        self.cell_origins = torch.zeros(7, signature.LOCATOR_GRID_SIZE, signature.LOCATOR_GRID_SIZE)
        self.cell_origins[:2] = torch.tensor(np.stack(create_grid(signature.LOCATOR_GRID_SIZE, 1)))

    def forward(self, images: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        maps, view_logits = self.backbone(normalize_intensity(images, self.reference_mask))
        # The factor keeps one optimiser step small against the precision that the frame needs.
        return maps[:, 0], 0.25 * maps[:, 1:] + self.cell_origins, view_logits


class CoverageNetwork(nn.Module):
    """Predicts hair coverage and the three zones on a crop in head coordinates."""

    output_names = ("coverage_logits", "zone_logits", "view_logits")
    input_size = signature.COVERAGE_INPUT_SIZE

    def __init__(self) -> None:
        super().__init__()
        self.backbone = Backbone(map_count=1 + len(ZONE_CHANNELS))
        self.reference_mask = create_disc(self.input_size, 0.85 / signature.COVERAGE_EXTENT)
        # The corners of the crop hold only background.
        self.window = create_disc(self.input_size, 1.0)

    def forward(self, images: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        normalized = normalize_intensity(images, self.reference_mask)
        maps, view_logits = self.backbone(normalized * self.window)
        return maps[:, 0], maps[:, 1:], view_logits
