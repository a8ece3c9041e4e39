from ipaddress import IPv4Address

import ifaddr
from pydantic import Field, HttpUrl, NonNegativeFloat, PositiveFloat, PositiveInt, SecretStr

from gavelpaw.settings import EnvironmentSettings, Settings

ALL_INTERFACES = "0.0.0.0"
UNLIMITED = 1_000_000


def find_lan_host() -> str:
    """Return this machine's private IPv4 address, preferring a home network to a container's."""
    addresses = [
        IPv4Address(entry.ip)
        for adapter in ifaddr.get_adapters()
        for entry in adapter.ips
        if isinstance(entry.ip, str)
    ]
    hosts = [
        str(address)
        for address in addresses
        if address.is_private and not address.is_loopback and not address.is_link_local
    ]
    hosts.sort(key=lambda host: (not host.startswith("192.168."), not host.startswith("10.")))
    return hosts[0] if hosts else "localhost"


class ListenerSettings(EnvironmentSettings):
    host: str = ALL_INTERFACES
    port: int = 8000


def build_public_url() -> HttpUrl:
    listener = ListenerSettings()
    host = find_lan_host() if listener.host == ALL_INTERFACES else listener.host
    return HttpUrl(f"http://{host}:{listener.port}")


class DevSettings(Settings, ListenerSettings):
    database_url: str = "postgresql://localhost/gavelpaw_dev"
    secret_key: SecretStr = SecretStr("development-only-key-that-signs-no-real-token")
    public_url: HttpUrl = Field(default_factory=build_public_url)
    signup_limit_per_hour: PositiveInt = UNLIMITED
    login_limit_per_hour: PositiveInt = UNLIMITED
    link_code_limit_per_hour: PositiveInt = UNLIMITED
    shutdown_timeout_seconds: PositiveFloat = 1

    judge_base_url: HttpUrl | None = None
    sample_judge_delay_seconds: NonNegativeFloat = 2
