from enum import StrEnum


class CaseMode(StrEnum):
    REMOTE = "remote"
    ONE_PHONE = "onePhone"


class CaseStatus(StrEnum):
    AWAITING_REPLY = "awaitingReply"
    JUDGING = "judging"
    JUDGED = "judged"
    FAILED = "failed"
    WITHDRAWN = "withdrawn"
    EXPIRED = "expired"


class Side(StrEnum):
    """A is the complainant, and the owner of a one-phone case."""

    A = "A"
    B = "B"


class WithdrawalReason(StrEnum):
    COMPLAINANT = "complainant"
    RESPONDENT = "respondent"
    UNLINKED = "unlinked"


class CaseScope(StrEnum):
    OPEN = "open"
    FINISHED = "finished"
