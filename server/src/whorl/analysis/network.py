"""One ONNX Runtime session on one thread."""

import hashlib
from pathlib import Path

import numpy as np
import onnxruntime

from whorl.analysis.geometry import ByteArray, FloatArray


class Network:
    def __init__(self, path: Path) -> None:
        model = path.read_bytes()
        self.digest = hashlib.sha256(model).digest()
        options = onnxruntime.SessionOptions()
        # Workers scale by process, and one thread fixes the order of floating-point sums.
        options.intra_op_num_threads = 1
        self._session = onnxruntime.InferenceSession(model, options, ["CPUExecutionProvider"])

    def run_batch(self, images: list[ByteArray]) -> list[FloatArray]:
        return list(self._session.run(None, {"images": np.stack(images)}))


def apply_sigmoid(logits: FloatArray) -> FloatArray:
    return 0.5 + 0.5 * np.tanh(logits / 2)


def apply_softmax(logits: FloatArray) -> FloatArray:
    """Normalise over all elements of `logits`."""
    exponentials = np.exp(logits - logits.max())
    return np.asarray(exponentials / exponentials.sum())
