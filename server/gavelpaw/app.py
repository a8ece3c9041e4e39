import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager

from fastapi import FastAPI

from gavelpaw.api.application import create_api
from gavelpaw.context import AppContext
from gavelpaw.judging.worker import JudgingWorker
from gavelpaw.operations.maintenance import run_maintenance_loop
from gavelpaw.realtime.listener import listen_for_events


def create_app(
    context: AppContext, *, on_shutdown: Callable[[], Awaitable[None]] | None = None
) -> FastAPI:
    """Build the API and its background tasks. `on_shutdown` runs after the worker has drained."""

    @asynccontextmanager
    async def run_background_tasks(_: FastAPI) -> AsyncIterator[None]:
        worker = JudgingWorker(context)
        async with asyncio.TaskGroup() as task_group:
            tasks = [
                task_group.create_task(listen_for_events(context.database, context.event_hub)),
                task_group.create_task(run_maintenance_loop(context)),
                task_group.create_task(worker.run()),
            ]
            yield
            for task in tasks:
                task.cancel()
        await worker.drain(timeout_seconds=context.settings.shutdown_timeout_seconds)
        await context.database.close()
        if on_shutdown is not None:
            await on_shutdown()

    app = create_api(lifespan=run_background_tasks)
    app.state.context = context
    return app
