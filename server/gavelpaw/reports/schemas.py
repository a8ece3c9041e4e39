from enum import StrEnum, auto

from gavelpaw.api.schemas import ApiModel


class ReportReason(StrEnum):
    UNFAIR = auto()
    HURTFUL = auto()
    UNSAFE = auto()
    PRIVACY = auto()
    OTHER = auto()


class ReportRequest(ApiModel):
    reason: ReportReason
