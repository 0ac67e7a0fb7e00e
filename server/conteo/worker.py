"""Schedules the background jobs."""

from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager
from datetime import UTC

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlmodel import func, select

from conteo.cleanup import JOBS as CLEANUP_JOBS
from conteo.clock import get_now
from conteo.crews.jobs import JOBS as CREW_JOBS
from conteo.database import Database
from conteo.jobs import Job
from conteo.moderation.jobs import JOBS as MODERATION_JOBS
from conteo.services import Services

JOBS = (*CLEANUP_JOBS, *CREW_JOBS, *MODERATION_JOBS)

logger = structlog.get_logger()


async def run_job(job: Job, database: Database, services: Services) -> None:
    """Skips the run while another worker process is running the same job."""
    job_name = job.run.__name__
    try:
        async with database.begin() as session:
            lock = select(func.pg_try_advisory_xact_lock(func.hashtext(job_name)))
            if (await session.exec(lock)).one():
                await job.run(session, services)
    except Exception:
        logger.exception("job_failed", job=job_name)


@asynccontextmanager
async def run_scheduler(services: Services) -> AsyncIterator[None]:
    async with aclosing(Database(services.settings)) as database:
        scheduler = AsyncIOScheduler(timezone=UTC)
        for job in JOBS:
            scheduler.add_job(
                run_job,
                "interval",
                args=(job, database, services),
                seconds=job.interval.total_seconds(),
                next_run_time=get_now(),
                misfire_grace_time=None,
            )
        scheduler.start()
        try:
            yield
        finally:
            scheduler.shutdown()
