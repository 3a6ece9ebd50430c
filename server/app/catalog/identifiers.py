from uuid import UUID, uuid5

CATALOG_NAMESPACE = UUID("6f0b6c0e-3f4a-4f0d-9a57-1c1d6b1f7a21")


def derive_id(*key_parts: str) -> UUID:
    """Derive a record's ID from its natural key, so that loading twice addresses one row."""
    return uuid5(CATALOG_NAMESPACE, "\n".join(key_parts))


def derive_term_id(code: str) -> UUID:
    return derive_id("term", code)


def derive_substance_id(code: str) -> UUID:
    return derive_id("substance", code)


def derive_registered_product_id(register_number: str) -> UUID:
    return derive_id("product", register_number)
