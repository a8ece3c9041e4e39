import asyncio

import structlog

from gavelpaw.database.engine import Database
from gavelpaw.realtime.events import CHANNEL, Event
from gavelpaw.realtime.hub import EventHub

HEARTBEAT_INTERVAL_SECONDS = 10
RECONNECT_DELAY_SECONDS = 0.5

logger = structlog.get_logger()


async def listen_for_events(database: Database, hub: EventHub) -> None:
    """Keep this process's one LISTEN connection open until cancelled."""
    while True:
        try:
            await listen_until_disconnected(database, hub)
            logger.warning("listener_disconnected")
        except Exception:
            logger.exception("listener_failed")
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def listen_until_disconnected(database: Database, hub: EventHub) -> None:
    def dispatch_payload(_connection: object, _pid: int, _channel: str, payload: object) -> None:
        hub.dispatch(Event.model_validate_json(str(payload)))

    connection = await database.open_driver_connection()
    terminated = asyncio.Event()
    connection.add_termination_listener(lambda _: terminated.set())
    try:
        await connection.add_listener(CHANNEL, dispatch_payload)
        hub.mark_connected()
        while not terminated.is_set():
            try:
                async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
                    await terminated.wait()
            except TimeoutError:  # A connection that the network dropped fails only when used.
                await connection.execute("SELECT 1")
    finally:
        hub.mark_disconnected()
        connection.terminate()
