from enum import StrEnum


class DeliveryMode(StrEnum):
    REALTIME = "realtime"
    DAILY = "daily"
    MONTHLY = "monthly"


class PushKind(StrEnum):
    OPENING = "opening"
    HEADS_UP = "heads_up"
    DIGEST = "digest"
    TEST = "test"
