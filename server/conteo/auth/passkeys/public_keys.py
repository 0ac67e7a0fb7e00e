"""COSE public keys (RFC 9053) and their signatures."""

from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec, padding, rsa

ES256 = -7
RS256 = -257
SUPPORTED_ALGORITHMS = (ES256, RS256)

# COSE labels, and the values that they must have.
KEY_TYPE, ALGORITHM = 1, 3
EC2_KEY_TYPE, EC2_CURVE, EC2_X, EC2_Y, P256_CURVE = 2, -1, -2, -3, 1
RSA_KEY_TYPE, RSA_MODULUS, RSA_EXPONENT = 3, -1, -2
MIN_RSA_KEY_BITS = 2048


def read_integer(cose_key: dict[object, object], label: int) -> int:
    value = cose_key.get(label)
    if not isinstance(value, bytes):
        raise ValueError(f"COSE key parameter {label} is not a byte string")
    return int.from_bytes(value)


def load_cose_key(cose_key: dict[object, object]) -> ec.EllipticCurvePublicKey | rsa.RSAPublicKey:
    kind = (cose_key.get(KEY_TYPE), cose_key.get(ALGORITHM))
    if kind == (EC2_KEY_TYPE, ES256) and cose_key.get(EC2_CURVE) == P256_CURVE:
        x, y = read_integer(cose_key, EC2_X), read_integer(cose_key, EC2_Y)
        return ec.EllipticCurvePublicNumbers(x, y, ec.SECP256R1()).public_key()
    if kind == (RSA_KEY_TYPE, RS256):
        modulus = read_integer(cose_key, RSA_MODULUS)
        if modulus.bit_length() >= MIN_RSA_KEY_BITS:
            return rsa.RSAPublicNumbers(read_integer(cose_key, RSA_EXPONENT), modulus).public_key()
    raise ValueError(f"the key is neither ES256 nor RS256 with {MIN_RSA_KEY_BITS} bits or more")


def convert_cose_key_to_der(cose_key: dict[object, object]) -> bytes:
    return load_cose_key(cose_key).public_bytes(
        serialization.Encoding.DER, serialization.PublicFormat.SubjectPublicKeyInfo
    )


def verify_signature(der_key: bytes, signature: bytes, data: bytes) -> None:
    """Raises `InvalidSignature` on a mismatch."""
    key = serialization.load_der_public_key(der_key)
    if isinstance(key, ec.EllipticCurvePublicKey):
        key.verify(signature, data, ec.ECDSA(hashes.SHA256()))
    elif isinstance(key, rsa.RSAPublicKey):
        key.verify(signature, data, padding.PKCS1v15(), hashes.SHA256())
    else:
        raise TypeError(f"der_key has unsupported type {type(key).__name__}")
