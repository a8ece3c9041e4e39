import hmac

from gavelpaw.settings import Settings


def compute_digest(settings: Settings, *parts: object) -> str:
    """Hash `parts` under the secret key, so that a database dump cannot be searched for them."""
    message = "\n".join(map(str, parts))
    key = settings.secret_key.get_secret_value()
    return hmac.new(key.encode(), message.encode(), "sha256").hexdigest()
