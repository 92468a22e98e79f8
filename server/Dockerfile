FROM python:3.11-slim AS dependencies
WORKDIR /build
RUN pip install --no-cache-dir uv
COPY pyproject.toml requirements.txt ./
# The runtime dependencies only, at the versions in the lock file.
RUN python -m venv /opt/venv \
    && uv pip install --python /opt/venv --compile-bytecode -r pyproject.toml -c requirements.txt

FROM python:3.11-slim
ENV PATH=/opt/venv/bin:$PATH PYTHONUNBUFFERED=1 API_HOST=0.0.0.0
COPY --from=dependencies /opt/venv /opt/venv
WORKDIR /app
COPY alembic.ini ./
COPY migrations migrations
COPY awning awning
USER 10001:10001
EXPOSE 8000
ENTRYPOINT ["python", "-m", "awning"]
CMD ["api"]
