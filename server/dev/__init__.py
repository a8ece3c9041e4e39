"""The dev entry and its stand-ins. The wheel does not include this package."""
