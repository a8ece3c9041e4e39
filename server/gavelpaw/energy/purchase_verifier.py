from typing import Protocol


class PurchaseVerifier(Protocol):
    async def verify(self, *, product_id: str, store_transaction_id: str) -> bool:
        """Return whether the store confirms a paid transaction for `product_id`."""
        ...
