from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import StringConstraints

from gavelpaw.api.schemas import NORMALIZED, ApiModel


class Energy(ApiModel):
    balance: int
    next_refill_at: datetime
    remaining_ad_count: int


class AdRewardRequest(ApiModel):
    reward_id: UUID


class PurchaseRequest(ApiModel):
    product_id: Literal["coffee"]
    store_transaction_id: Annotated[
        str, StringConstraints(min_length=1, max_length=512), NORMALIZED
    ]
