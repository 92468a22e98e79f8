"""Reads venue names from tags and decides whether two names denote one business."""

import re
import unicodedata

from rapidfuzz import fuzz

from awning.places.categories import CLOSED_PREFIXES, PLANNED_PREFIXES
from awning.text import normalize_text, split_words

MIN_SIMILARITY_PERCENT = 80
MIN_WORD_SIMILARITY_PERCENT = 90
MIN_CONTAINED_WIDTH = 5

LOCALIZED_NAME_KEY_PATTERN = re.compile(r"name:[a-z]{2,3}(?:[-_]\w+)?")
FORMER_NAME_KEYS = ("name", *(f"{prefix}:name" for prefix in CLOSED_PREFIXES), "old_name")
PLANNED_NAME_KEYS = tuple(f"{prefix}:name" for prefix in PLANNED_PREFIXES)

FUNCTION_WORDS = (
    "the a an and of at by le la les l du de des d et au aux chez der die das und zum zur am im "
    "il lo i gli di da del della al e el los las y o os as do het en"
)
GENERIC_WORDS = (
    "cafe caffe coffee kaffee cafeteria restaurant ristorante restaurante restauracja bar pub "
    "bistro bistrot brasserie trattoria osteria pizzeria bakery bäckerei boulangerie patisserie "
    "shop store boutique gallery galerie galleria кафе ресторан бар магазин кофейня καφέ "
    "εστιατόριο مقهى مطعم קפה מסעדת kawiarnia kavarna restaurace restoran ravintola kahvila "
    "étterem kávézó panadería padaria panificio pasticceria gelateria bakkerij piekarnia kafe "
    "lokantası warung кав'ярня пекарня كافه رستوران कैफे रेस्टोरेंट"
)
IGNORED_WORDS = frozenset(split_words(f"{FUNCTION_WORDS} {GENERIC_WORDS}"))
# Generic words of languages in which spaces do not delimit words.
UNSPACED_GENERIC_PATTERN = re.compile(
    "咖啡[馆館店厅廳]?|餐[厅廳]|酒吧|カフェ|レストラン|喫茶店?|居酒屋|카페|식당|ร้าน|คาเฟ่|"
    r"\b(?:nha hang|ca phe)\b"
)


def get_first_value(tags: dict[str, str], *keys: str) -> str | None:
    """Return the first of the tags `keys` that is not blank, on one line."""
    values = (" ".join(tags[key].split()) for key in keys if key in tags)
    return next(filter(None, values), None)


def get_localized_name_keys(tags: dict[str, str]) -> list[str]:
    keys = filter(LOCALIZED_NAME_KEY_PATTERN.fullmatch, tags)
    return sorted(keys, key=lambda key: (key != "name:en", key))


def get_other_names(tags: dict[str, str]) -> set[str]:
    keys = (*get_localized_name_keys(tags), "int_name", "official_name")
    return {tags[key] for key in keys if key in tags}


def get_display_name(tags: dict[str, str]) -> str | None:
    return get_first_value(tags, "name") or get_first_value(
        tags, *PLANNED_NAME_KEYS, *get_localized_name_keys(tags), "brand"
    )


def get_distinctive_words(name: str) -> list[str]:
    """Return the words of `name` without articles and generic words, unless nothing is left."""
    text = " ".join(split_words(name))
    words = UNSPACED_GENERIC_PATTERN.sub(" ", text).split()
    return [word for word in words if word not in IGNORED_WORDS] or text.split() or [name]


def get_letters(name: str) -> str:
    return normalize_text(name).replace(" ", "") or name


def get_width(text: str) -> int:
    """Return the length of `text`, counting each Chinese, Japanese or Korean character twice."""
    return sum(2 if unicodedata.east_asian_width(character) == "W" else 1 for character in text)


def get_numbers(text: str) -> set[tuple[int, ...]]:
    """Return each run of digits, in any script, as its digit values."""
    return {tuple(map(unicodedata.decimal, digits)) for digits in re.findall(r"\d+", text)}


def are_words_contained(words: list[str], other_words: list[str]) -> bool:
    """Return whether each of `words` is in `other_words`, allowing a typo in a long word."""
    return all(
        any(fuzz.ratio(word, other) >= MIN_WORD_SIMILARITY_PERCENT for other in other_words)
        for word in words
    )


def do_names_match(first_name: str | None, second_name: str | None) -> bool:
    """Return whether two names are spellings of one name. A missing name matches nothing."""
    if not first_name or not second_name:
        return False
    first, second = get_distinctive_words(first_name), get_distinctive_words(second_name)
    first_numbers, second_numbers = get_numbers(" ".join(first)), get_numbers(" ".join(second))
    if not (first_numbers <= second_numbers or second_numbers <= first_numbers):
        return False
    shorter, longer = sorted(("".join(first), "".join(second)), key=len)
    return (
        are_words_contained(first, second)
        or are_words_contained(second, first)
        or (shorter in longer and get_width(shorter) >= MIN_CONTAINED_WIDTH)
        or fuzz.ratio(shorter, longer) >= MIN_SIMILARITY_PERCENT
        or get_letters(first_name) == get_letters(second_name)
    )


def is_extension(name: str, previous_name: str) -> bool:
    """Return whether `name` only adds words, which may complete a generic name such as Bakery."""
    previous_words = set(split_words(previous_name))
    return bool(previous_words) and previous_words <= set(split_words(name))


def is_translation(previous_tags: dict[str, str], tags: dict[str, str]) -> bool:
    """Return whether an edit only swapped `name` with another name of the same business."""
    previous_names = get_other_names(previous_tags)
    # A name that the edit left alone may be stale, so only the added ones count.
    added_names = get_other_names(tags) - previous_names
    return any(do_names_match(tags.get("name"), name) for name in previous_names) or any(
        do_names_match(previous_tags.get("name"), name) for name in added_names
    )
