from awning.live.hub import MAX_PENDING_MESSAGE_COUNT, RETRY_CLOSE_FRAME, Subscription


def test_client_that_stops_reading_is_disconnected_with_a_bounded_queue():
    subscription = Subscription("device")

    for _ in range(10 * MAX_PENDING_MESSAGE_COUNT):
        subscription.send("{}")

    items = [subscription.queue.get_nowait() for _ in range(subscription.queue.qsize())]
    assert items == ["{}"] * MAX_PENDING_MESSAGE_COUNT + [RETRY_CLOSE_FRAME]
