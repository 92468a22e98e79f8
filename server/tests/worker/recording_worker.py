"""A worker process that appends its sends to a file.

Usage: python -m tests.worker.recording_worker OUTPUT_PATH SEND_DURATION_SECONDS
"""

import asyncio
import sys
from dataclasses import dataclass, replace
from typing import TextIO

from awning.cli.processes import run_worker_until_signal
from awning.config import Settings
from awning.production import create_production_services


@dataclass
class RecordingPush:
    """The device receives the push at once; the vendor confirms it after `duration_seconds`."""

    output: TextIO
    duration_seconds: float

    async def send(self, token, payload):
        print(token, payload.id, file=self.output, flush=True)
        await asyncio.sleep(self.duration_seconds)


def read_sends(*paths):
    """Return the (token, push id) of each recorded send."""
    return [tuple(line.split()) for path in paths for line in path.read_text().splitlines()]


if __name__ == "__main__":
    settings = Settings()
    with open(sys.argv[1], "a") as output:
        push = RecordingPush(output, float(sys.argv[2]))
        services = replace(create_production_services(settings), push=push)
        asyncio.run(run_worker_until_signal(settings, services))
