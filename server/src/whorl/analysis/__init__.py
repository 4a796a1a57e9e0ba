"""Hair coverage measurement of one photo, on ONNX Runtime."""
