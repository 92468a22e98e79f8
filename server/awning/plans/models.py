from enum import StrEnum


class Plan(StrEnum):
    FREE = "free"
    PRO = "pro"
    PREMIUM = "premium"
