import hmac

from pydantic import SecretStr

from conteo.config import Settings


def hash_with_secret(settings: Settings, *parts: str) -> str:
    """Returns an HMAC of `parts`, which a copy of the database alone cannot brute-force."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, "\0".join(parts).encode(), "sha256").hexdigest()


def matches_secret(candidate: str, secret: SecretStr) -> bool:
    """Compares in constant time."""
    return hmac.compare_digest(candidate.encode(), secret.get_secret_value().encode())
