import typer

from awning.cli import operations, processes

app = typer.Typer(
    help="Run and operate the Awning server. Settings come from environment variables.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
app.command("migrate")(processes.migrate_schema)
app.command("api")(processes.start_api)
app.command("worker")(processes.start_worker)
app.command("grant-plan")(operations.run_grant_plan)
app.command("list-reports")(operations.run_list_reports)
app.command("suppress-place")(operations.run_suppress_place)

if __name__ == "__main__":
    app(prog_name="python -m awning")
