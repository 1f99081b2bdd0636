"""Formats a workbook's cell as the spreadsheet shows it, which openpyxl does not do."""

import re

# Quoted text, an escaped character, a hyphen, or `_x`, which is a space as wide as x.
LITERAL_PATTERN = re.compile(r'"([^"]*)"|\\(.)|(-)|_.')
# Only the first section of a format applies to a positive number.
INTEGER_FORMAT_PATTERN = re.compile(
    rf"(?P<prefix>({LITERAL_PATTERN.pattern})*)(?P<zeros>0+)"
    rf"(?P<suffix>({LITERAL_PATTERN.pattern})*)(;.*)?"
)


def unescape_literals(text: str) -> str:
    return LITERAL_PATTERN.sub(r"\1\2\3", text)


def format_cell(value: object, number_format: str | None) -> str:
    """Apply a format of zeros and literals to an integer, so 1 with `"S"000` gives `S001`."""
    if isinstance(value, float) and value.is_integer():
        value = int(value)
    if isinstance(value, int) and (match := INTEGER_FORMAT_PATTERN.fullmatch(number_format or "")):
        digits = str(value).zfill(len(match["zeros"]))
        return unescape_literals(match["prefix"]) + digits + unescape_literals(match["suffix"])
    return str(value)
