import asyncio

WAIT_TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.01


def get_json(response):
    """Return the body of a response that must have succeeded."""
    assert response.is_success, response.text
    return response.json() if response.content else None


def get_error(response):
    return response.status_code, response.json().get("code")


async def wait_until(predicate):
    """Poll `predicate`, which may be async, until it is true."""
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while True:
            result = predicate()
            if await result if asyncio.iscoroutine(result) else result:
                return
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
