import pytest
import typer

from awning.cli.parsers import parse_place_id
from awning.openings.models import OpeningState, PlaceFlag, ReportReason
from awning.plans.models import Plan
from tests.factories import START_TIME, create_area, create_member, create_sync_set
from tests.place_factories import create_opening


async def test_grant_accepts_a_plan_and_code_as_typed(run_command, session, sync_set, member):
    code = member.sync_code.lower().replace("0", "o").replace("1", "l")

    result = await run_command(
        "grant-plan", " Premium", code[:4], f"{code[4:8]}-{code[8:]}", "--days", "30"
    )

    await session.refresh(sync_set)
    assert (result.exit_code, sync_set.plan) == (0, Plan.PREMIUM)
    assert member.sync_code not in result.output


@pytest.mark.parametrize("until", ["2099-12-31", "31.12.2099", "31 dec 2099", "December 31, 2099"])
async def test_grant_lasts_through_its_last_local_day(run_command, session, until):
    member = await create_member(session, await create_sync_set(session, timezone="Asia/Tokyo"))
    await session.commit()

    result = await run_command("grant-plan", "pro", member.sync_code, "--until", until)

    assert result.output == "The plan is pro until 2099-12-31 23:59 Asia/Tokyo.\n"


async def test_granting_free_revokes_the_grant(run_command, member):
    await run_command("grant-plan", "pro", member.sync_code, "--days", "30")

    result = await run_command("grant-plan", "free", member.sync_code)

    assert result.output == "The plan is free.\n"


@pytest.mark.parametrize(
    ("arguments", "message"),
    [
        (["gold", "--days", "1"], "'gold' is not one of free, pro, premium"),
        (["pro", "X", "--days", "1"], "no sync set has this code"),
        (["pro"], "give exactly one of them"),
        (["pro", "--days", "1", "--until", "2099-01-01"], "give exactly one of them"),
        (["pro", "--days", "0"], "'--days': Input should be greater than or equal to 1"),
        (["pro", "--until", "2020-01-01"], "2020-01-01 is not within the next"),
        (["pro", "--until", "9999-12-31"], "9999-12-31 is not within the next"),
        (["pro", "--until", "01/02/2099"], "'01/02/2099' does not match"),
    ],
)
async def test_bad_grant_names_the_cause(run_command, member, arguments, message):
    result = await run_command("grant-plan", *arguments, member.sync_code)

    assert result.exit_code == 2
    assert message in result.output


async def test_reports_are_listed_with_control_characters_escaped(run_command, session, sync_set):
    area = await create_area(session, sync_set)
    opening = await create_opening(session, area, id="node/7", name="Kiln")
    flag = PlaceFlag(
        sync_set_id=sync_set.id,
        event_id=opening.event_id,
        report_reason=ReportReason.NOT_NEW,
        report_note="Schön\n\x1b[2J",
        reported_at=START_TIME,
    )
    session.add(flag)
    await session.commit()

    result = await run_command("list-reports")

    assert result.output.splitlines() == [
        "node/7  Kiln  cafe",
        "  reasons: not_new (1)",
        "  last report: 2027-03-10 12:00 UTC",
        "  note: Schön\\n\\x1b[2J",
    ]


@pytest.mark.usefixtures("empty_database")
async def test_empty_report_list_says_so(run_command):
    assert (await run_command("list-reports")).output == "There are no reports.\n"


async def test_suppression_withdraws_the_opening(run_command, session, sync_set):
    opening = await create_opening(session, await create_area(session, sync_set), id="node/7")
    await session.commit()

    result = await run_command("suppress-place", "Node", "7")

    await session.refresh(opening)
    assert (result.output, opening.state) == ("node/7 is suppressed.\n", OpeningState.WITHDRAWN)


async def test_suppressing_an_unknown_place_names_it(run_command):
    result = await run_command("suppress-place", "w404")

    assert result.exit_code == 2
    assert "way/404 is not a known place" in result.output


@pytest.mark.parametrize(
    "text", ["way/12", " Way 12 ", "W12", "https://www.openstreetmap.org/way/12#map=19/52.5/13.4"]
)
def test_place_id_is_read_as_typed_or_pasted(text):
    assert parse_place_id(text) == "way/12"


@pytest.mark.parametrize("text", ["12", "Kiln", "changeset/12", "node/12 node/13"])
def test_text_that_is_not_one_place_id_is_refused(text):
    with pytest.raises(typer.BadParameter, match="is not an OpenStreetMap element"):
        parse_place_id(text)
