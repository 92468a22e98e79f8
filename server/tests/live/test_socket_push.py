import pytest

from awning.alerts.models import PushKind
from awning.alerts.push_service import InvalidPushTokenError
from awning.alerts.schemas import PushPayload
from awning.live.socket_push import SocketPushService
from tests.factories import create_member
from tests.servers import open_socket, receive_message


def build_payload(title):
    return PushPayload(
        id=title, kind=PushKind.OPENING, title=title, body="240 m", event_id=1, is_silent=False
    )


async def test_push_reaches_only_the_device_that_registered_the_token(
    server_client, context, session, sync_set
):
    phone = await create_member(session, sync_set, push_token="phone-token")
    tablet = await create_member(session, sync_set, push_token="tablet-token")
    await session.commit()
    push_service = SocketPushService(context.engine)

    async with (
        open_socket(server_client, phone) as phone_socket,
        open_socket(server_client, tablet) as tablet_socket,
    ):
        await push_service.send("phone-token", build_payload("Café 'Kiln'"))
        await push_service.send("tablet-token", build_payload("喫茶店"))
        messages = [await receive_message(phone_socket), await receive_message(tablet_socket)]

    assert messages == [
        {"type": "push", "payload": build_payload(title).model_dump()}
        for title in ("Café 'Kiln'", "喫茶店")
    ]


async def test_unregistered_token_is_invalid(context):
    with pytest.raises(InvalidPushTokenError):
        await SocketPushService(context.engine).send("unknown-token", build_payload("Kiln"))
