"""The mapping from OpenStreetMap tags to a category and a lifecycle."""

from awning.places.models import Category, Lifecycle
from awning.text import split_words

VENUE_KEYS = ("amenity", "shop", "leisure", "tourism")
PLANNED_PREFIXES = ("construction", "planned", "proposed")
CLOSED_PREFIXES = ("disused", "was", "abandoned")
VACANT = "vacant"

# The first matching row wins. Any other `shop` is a `Category.SHOP`.
CATEGORY_TAGS = (
    (Category.WINE_BAR, "amenity", ("wine_bar",)),
    (Category.BAKERY, "shop", ("bakery", "pastry")),
    (Category.CAFE, "amenity", ("cafe", "ice_cream")),
    (Category.RESTAURANT, "amenity", ("restaurant", "fast_food")),
    (Category.BAR, "amenity", ("bar", "pub", "biergarten")),
    (Category.GALLERY, "tourism", ("gallery",)),
    (Category.GALLERY, "shop", ("art",)),
    (Category.FITNESS, "leisure", ("fitness_centre",)),
    (Category.FITNESS, "amenity", ("gym",)),
)

FOOD_AND_DRINK = frozenset(
    {Category.CAFE, Category.RESTAURANT, Category.BAR, Category.BAKERY, Category.WINE_BAR}
)

WINE_WORDS = frozenset(
    split_words(
        "wine wines winebar wein weinbar weinstube weinlokal vinothek vin vins vinbar vino vinos "
        "vini vinho vinhos enoteca vinoteca vineria vinoteka wijn wijnbar winiarnia viinibaari "
        "вино винный винотека ワイン ワインバー 와인 와인바"
    )
)


def get_values(tags: dict[str, str], key: str) -> set[str]:
    if key not in tags:
        return set()
    return {value.strip() for value in tags[key].split(";")} - {""}


def is_vacant(tags: dict[str, str]) -> bool:
    return any(VACANT in get_values(tags, key) for key in VENUE_KEYS)


def has_wine_tags(tags: dict[str, str]) -> bool:
    words = split_words(f"{tags.get('name', '')} {tags.get('cuisine', '')}")
    return (
        "wine" in get_values(tags, "bar")
        or not get_values(tags, "drink:wine").isdisjoint({"yes", "served"})
        or not WINE_WORDS.isdisjoint(words)
    )


def get_category(tags: dict[str, str], key_prefix: str) -> Category | None:
    """Return the category that the venue keys with `key_prefix` describe."""
    values = {key: get_values(tags, key_prefix + key) for key in VENUE_KEYS}
    if "bar" in values["amenity"] and has_wine_tags(tags):
        return Category.WINE_BAR
    for category, key, category_values in CATEGORY_TAGS:
        if not values[key].isdisjoint(category_values):
            return category
    return Category.SHOP if values["shop"] - {VACANT, "no"} else None


def get_prefixed_category(tags: dict[str, str], prefixes: tuple[str, ...]) -> Category | None:
    return next(filter(None, (get_category(tags, f"{prefix}:") for prefix in prefixes)), None)


def classify_tags(tags: dict[str, str]) -> tuple[Category, Lifecycle] | None:
    """Return None if `tags` describe no present, planned or former venue."""
    if category := get_category(tags, ""):
        return category, Lifecycle.ACTIVE
    closed_category = get_prefixed_category(tags, CLOSED_PREFIXES)
    if is_vacant(tags):
        return closed_category or Category.SHOP, Lifecycle.CLOSED
    if category := get_prefixed_category(tags, PLANNED_PREFIXES):
        return category, Lifecycle.PLANNED
    return (closed_category, Lifecycle.CLOSED) if closed_category else None
