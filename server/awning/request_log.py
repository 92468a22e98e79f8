"""Logs and measures HTTP requests by route template, without address, path values or query."""

import time

import structlog
from prometheus_client import Histogram
from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = structlog.get_logger()
request_duration = Histogram(
    "awning_http_request_duration_seconds", "Duration of an HTTP request.", ["route", "status"]
)


def format_route(scope: Scope) -> str:
    """Return one of a fixed set of values, because each value is a time series."""
    route = scope.get("route")
    if route is None or scope["method"] not in route.methods:
        return "unmatched"
    return f"{scope['method']} {route.path}"


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        status = 500
        start_time = time.perf_counter()

        async def send_and_record_status(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
            await send(message)

        try:
            await self._app(scope, receive, send_and_record_status)
        finally:
            duration = time.perf_counter() - start_time
            route = format_route(scope)
            request_duration.labels(route, status).observe(duration)
            logger.info("request", route=route, status=status, duration_ms=round(duration * 1000))
