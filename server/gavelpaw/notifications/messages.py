"""Notification text. It shows on a lock screen, so it holds no title, name or ratio."""

from dataclasses import dataclass
from uuid import UUID


@dataclass(frozen=True)
class PushMessage:
    title: str
    body: str


@dataclass(frozen=True, kw_only=True)
class Push:
    message: PushMessage
    user_id: UUID
    case_id: UUID


COMPLAINT_FILED = PushMessage("A complaint has arrived", "Judge Miso would like to hear your side.")
REPLY_REMINDER = PushMessage("A gentle reminder", "A case is still waiting for your side.")
REPLY_DECLINED = PushMessage("Let’s talk instead", "Your partner would rather talk this one over.")
VERDICT_READY = PushMessage("The verdict is in", "Judge Miso has read both sides.")
JUDGING_FAILED = PushMessage("No verdict this time", "Judge Miso couldn’t finish. Tap to see more.")
PARTNER_READY = PushMessage("Ready to make up", "Your partner is ready when you are.")
RECONCILED = PushMessage("You made up", "You’re both ready. Case closed.")
