"""Photo storage and hair-coverage analysis for the Whorl app."""
