"""An in-memory server with the real API and canned results."""
