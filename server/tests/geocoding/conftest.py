import pytest
import respx


@pytest.fixture
def nominatim():
    """The mocked search route. It finds one street until a test changes its response."""
    street = {
        "name": "Torstraße",
        "display_name": "Torstraße, Mitte, Berlin, 10119, Deutschland",
        "lat": "52.5291",
        "lon": "13.4012",
    }
    with respx.mock(assert_all_called=False) as router:
        yield router.get("http://nominatim.test/search").respond(json=[street])


@pytest.fixture
def search_address(client, member):
    async def search_address(text="Torstraße", language="de", **params):
        headers = member.headers | {"Accept-Language": language}
        return await client.get("/geocode", params={"q": text, **params}, headers=headers)

    return search_address
