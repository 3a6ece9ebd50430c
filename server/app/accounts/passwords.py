import unicodedata

from passlib.context import CryptContext

# Plain bcrypt ignores input after 72 bytes, which is 36 Arabic letters.
password_context = CryptContext(schemes=["bcrypt_sha256"])


def hash_password(password: str) -> str:
    return password_context.hash(unicodedata.normalize("NFKC", password))


def verify_password(password: str, password_hash: str | None) -> bool:
    """Compare in the same time whether or not `password_hash` exists."""
    return password_context.verify(unicodedata.normalize("NFKC", password), password_hash)
