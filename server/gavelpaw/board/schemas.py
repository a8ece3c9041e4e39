from pydantic import Field

from gavelpaw.api.schemas import ApiModel


class Board(ApiModel):
    """Tallies of the current couple's scored verdicts. All are zero for an unlinked user."""

    case_count: int
    viewer_loss_count: int
    partner_loss_count: int
    draw_count: int
    reconciled_count: int
    recent_viewer_faults: list[int] = Field(description="The last 12, oldest first.")
