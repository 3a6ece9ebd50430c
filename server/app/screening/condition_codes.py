"""The ICD-10 hierarchy: N18.4 is a descendant of N18, and N18.9 means N18 at an unstated stage."""

import re

# Chapters O, R and Z hold pregnancy complications, signs and procedures.
DISEASE_CODE_PATTERN = re.compile(r"(?![ORZ])[A-Z][0-9]{2}")


def list_code_lineage(code: str) -> set[str]:
    """Return `code` and its ancestors. A tag has no ancestors."""
    category, _, subdivision = code.partition(".")
    return {category, *(f"{category}.{subdivision[: n + 1]}" for n in range(len(subdivision)))}


def remove_unspecified_suffix(code: str) -> str:
    return code.removesuffix(".9")


def is_disease_code(code: str) -> bool:
    return DISEASE_CODE_PATTERN.match(code) is not None


def is_descendant_code(code: str, ancestor_code: str) -> bool:
    return code != ancestor_code and ancestor_code in list_code_lineage(code)
