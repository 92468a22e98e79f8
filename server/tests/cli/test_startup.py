import re
import socket

import pytest
from sqlalchemy import make_url

from awning.config import Settings
from tests.processes import SERVER_DIRECTORY, find_free_port

SETTING_NAMES = {name.upper() for name in Settings.model_fields} | {"FORWARDED_ALLOW_IPS"}


@pytest.mark.parametrize(
    ("command", "name", "value"),
    [
        ("migrate", "DATABASE_URL", ""),
        ("api", "DATABASE_URL", "mysql://user:hunter2@localhost/awning"),
        ("api", "SECRET_KEY", ""),
        ("worker", "SECRET_KEY", "hunter2"),
        ("worker", "OPERATOR_CONTACT", ""),
        ("worker", "OVERPASS_URL", "overpass"),
        ("worker", "LOG_LEVEL", "loud"),
        ("api", "API_PORT", "70000"),
        ("api", "API_HOST", "everywhere"),
    ],
)
async def test_missing_or_bad_setting_stops_start_up_with_its_name(
    run_command, command, name, value
):
    result = await run_command(command, **{name: value})

    assert result.exit_code == 1
    assert re.fullmatch(f"{name}: .+\n", result.output)
    assert "hunter2" not in result.output


async def test_unreachable_database_names_the_setting_without_its_password(run_command):
    url = f"postgresql://awning:hunter2@127.0.0.1:{find_free_port()}/awning"

    result = await run_command("worker", DATABASE_URL=url)

    assert result.output.startswith("DATABASE_URL: ")
    assert "hunter2" not in result.output


async def test_database_without_the_schema_says_how_to_migrate(run_command, database_url):
    url = make_url(database_url).set(database="postgres").render_as_string(hide_password=False)

    result = await run_command("api", DATABASE_URL=url)

    assert "run `python -m awning migrate`" in result.output


async def test_busy_port_names_the_setting(run_command):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        result = await run_command("api", API_PORT=str(listener.getsockname()[1]))

    assert result.output.startswith("API_HOST, API_PORT: ")


def test_example_file_lists_every_setting():
    example = (SERVER_DIRECTORY / ".env.example").read_text()

    assert set(re.findall(r"^(?:# )?([A-Z_]+)=", example, re.MULTILINE)) == SETTING_NAMES


def test_deployment_page_lists_every_setting():
    page = (SERVER_DIRECTORY.parent / "docs" / "deployment.md").read_text()

    assert set(re.findall(r"^\| `([A-Z_]+)` ", page, re.MULTILINE)) == SETTING_NAMES
