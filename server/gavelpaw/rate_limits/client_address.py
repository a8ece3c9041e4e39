from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request


async def get_client_address(request: Request) -> str:
    """Return the subject of per-address limits. An IPv6 subscriber holds a whole /64."""
    host = request.client.host if request.client else ""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((address, 64), strict=False))


ClientAddress = Annotated[str, Depends(get_client_address)]
