import gc

# Above the object count of the requests in flight, so that reference counting frees them first.
YOUNG_GENERATION_THRESHOLD = 20_000


def configure_garbage_collector() -> None:
    """Call once after the imports. A full collection of their objects stalls every request."""
    gc.collect()
    gc.freeze()
    gc.set_threshold(YOUNG_GENERATION_THRESHOLD)
