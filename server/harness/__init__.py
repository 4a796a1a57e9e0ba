"""Disposable server deployments and a client, shared by the tests and the benchmarks."""
