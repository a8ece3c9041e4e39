"""Dispatches the events that this process receives to its sockets and its worker."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from gavelpaw.realtime.events import Event, EventType

CONNECTED_EVENT = Event(type=EventType.CONNECTED)
MAX_CONCURRENT_SOCKET_READS = 2


class Subscription:
    """Pending events without duplicates, so that a slow subscriber's backlog stays small."""

    def __init__(self) -> None:
        self._pending_events: list[Event] = []
        self._has_events = asyncio.Event()

    def put(self, event: Event) -> None:
        if event not in self._pending_events:
            self._pending_events.append(event)
        self._has_events.set()

    async def receive_events(self) -> list[Event]:
        await self._has_events.wait()
        self._has_events.clear()
        events, self._pending_events = self._pending_events, []
        return events


class EventHub:
    def __init__(self) -> None:
        self._subscriptions: dict[UUID | None, set[Subscription]] = {}
        self.is_connected = False
        # After a reconnect every socket reads at once. Requests must not queue behind them all.
        self.socket_read_semaphore = asyncio.Semaphore(MAX_CONCURRENT_SOCKET_READS)

    @contextmanager
    def subscribe(self, user_id: UUID | None) -> Iterator[Subscription]:
        """The first event is `CONNECTED`, which tells the subscriber to read the current state."""
        subscription = Subscription()
        subscription.put(CONNECTED_EVENT)
        subscriptions = self._subscriptions.setdefault(user_id, set())
        subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._subscriptions[user_id]

    def dispatch(self, event: Event) -> None:
        for subscription in self._subscriptions.get(event.user_id, ()):
            subscription.put(event)

    def mark_connected(self) -> None:
        """Events sent while the listener was disconnected are lost, so everyone reads again."""
        self.is_connected = True
        for subscriptions in self._subscriptions.values():
            for subscription in subscriptions:
                subscription.put(CONNECTED_EVENT)

    def mark_disconnected(self) -> None:
        self.is_connected = False
