"""Keyed hashing and encryption of stored values, both under DATA_KEY."""

import base64
import hmac

from cryptography.fernet import Fernet

from anamel.core.config import get_config


def compute_keyed_hash(purpose: str, value: str) -> str:
    key = get_config().data_key.encode()
    return hmac.digest(key, f"{purpose}:{value}".encode(), "sha256").hex()


def _create_cipher() -> Fernet:
    key = bytes.fromhex(compute_keyed_hash("encryption-key", ""))
    return Fernet(base64.urlsafe_b64encode(key))


def encrypt_text(text: str) -> str:
    return _create_cipher().encrypt(text.encode()).decode()


def decrypt_text(ciphertext: str) -> str:
    return _create_cipher().decrypt(ciphertext).decode()
