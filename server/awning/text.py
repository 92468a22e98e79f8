"""Text normalization for comparing and searching names in any script."""

import re
import unicodedata

# Latin, Greek and Cyrillic accents, and the optional vowel points of Hebrew and Arabic. The marks
# of other scripts, such as Devanagari vowel signs, are part of the spelling.
ACCENT_PATTERN = re.compile("[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u064b-\u065f\ufe00-\ufe0f]")
APOSTROPHES = "'’‘ʼ`´"
APOSTROPHE_TABLE = str.maketrans("", "", APOSTROPHES)
ELISION_PATTERN = re.compile(rf"\b(?:l|d|dell|all)[{APOSTROPHES}]", re.IGNORECASE)
# Letters that Unicode does not decompose into a base letter and an accent, and the Persian forms
# of the Arabic kaf and yeh.
LETTER_TABLE = str.maketrans(
    {"ø": "o", "ł": "l", "đ": "d", "ı": "i", "æ": "ae", "œ": "oe"}
    | {"\u06a9": "\u0643", "\u06cc": "\u064a"}
)


def normalize_text(text: str) -> str:
    """Return `text` casefolded, without accents and punctuation, with single spaces."""
    decomposed = unicodedata.normalize("NFKD", text.translate(APOSTROPHE_TABLE))
    unaccented = ACCENT_PATTERN.sub("", decomposed.casefold()).translate(LETTER_TABLE)
    characters = (
        character if character.isalnum() or unicodedata.category(character)[0] == "M" else " "
        for character in unicodedata.normalize("NFC", unaccented)
    )
    return " ".join("".join(characters).split())


def split_words(text: str) -> list[str]:
    """Return the normalized words of `text`, without elided articles such as the French l'."""
    return normalize_text(ELISION_PATTERN.sub(" ", text)).split()
