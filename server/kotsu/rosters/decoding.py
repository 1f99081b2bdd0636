"""Decodes a text file, which does not state its encoding."""

from charset_normalizer import CharsetMatch, from_bytes

from kotsu.errors import ApiError, ErrorCode

# In order of preference.
ENCODINGS = ["utf_8", "utf_16", "cp932", "cp1252"]
# The library's default of 0.2 suits prose. It rejects a short list of accented names.
MAX_CHAOS = 0.5


def rank_match(match: CharsetMatch) -> tuple[bool, float, int]:
    """Rank valid UTF-8 first, and resolve an ambiguity between CP932 and CP1252 as Japanese.

    The library counts the rare kanji of names as chaos, so the share of bytes that form
    double-byte characters is credited against it.
    """
    double_byte_share = 2 * match.multi_byte_usage
    preference = ENCODINGS.index(match.encoding)
    return match.encoding != "utf_8", match.chaos - double_byte_share, preference


def decode_text(data: bytes) -> str:
    # One chunk, because samples can miss the only names that are not ASCII.
    matches = from_bytes(
        data, steps=1, chunk_size=len(data), threshold=MAX_CHAOS, cp_isolation=ENCODINGS
    )
    match = min(matches, key=rank_match, default=None)
    if match is None or "\0" in str(match):
        detail = f"The file is neither an XLSX workbook nor text in {', '.join(ENCODINGS)}"
        raise ApiError(ErrorCode.ROSTER_UNREADABLE, detail)
    return str(match)
