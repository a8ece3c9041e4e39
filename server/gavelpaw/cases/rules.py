"""The deadlines and limits of a case, shared by the actions and by what the viewer is told."""

from datetime import datetime, timedelta

from gavelpaw.cases.enums import CaseStatus

REPLY_WINDOW = timedelta(days=7)
RETRY_WINDOW = timedelta(days=7)
REMINDER_INTERVAL = timedelta(days=1)
MAX_REMINDER_COUNT = 2


def get_pending_deadline(expires_at: datetime | None, *, now: datetime) -> datetime | None:
    return expires_at if expires_at is not None and expires_at > now else None


def resolve_status(status: CaseStatus, *, expires_at: datetime | None, now: datetime) -> CaseStatus:
    """A case expires at its deadline, whether or not the maintenance task has stored that yet."""
    if status is CaseStatus.AWAITING_REPLY and get_pending_deadline(expires_at, now=now) is None:
        return CaseStatus.EXPIRED
    return status


def get_next_reminder_time(reminded_at: datetime | None, *, now: datetime) -> datetime | None:
    """Return None if the reminder interval allows a reminder now."""
    if reminded_at is None:
        return None
    return get_pending_deadline(reminded_at + REMINDER_INTERVAL, now=now)
