"""Comparison of the identifiers that users type."""

import unicodedata


def normalize_identifier(identifier: str) -> str:
    """Return the form in which club codes and login IDs are compared."""
    return unicodedata.normalize("NFKC", identifier).strip().casefold()
