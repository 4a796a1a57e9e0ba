"""Routes. They parse and serialise; `whorl.services` holds the logic."""
