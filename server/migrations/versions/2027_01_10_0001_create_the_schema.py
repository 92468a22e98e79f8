"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "cached_searches",
        sa.Column("key_digest", sa.LargeBinary(), nullable=False),
        sa.Column("results", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_digest", name=op.f("pk_cached_searches")),
    )
    op.create_index(
        op.f("ix_cached_searches_expires_at"), "cached_searches", ["expires_at"], unique=False
    )
    op.create_table(
        "cells",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("cursor", sa.DateTime(timezone=True), nullable=True),
        sa.Column("baselined_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("refreshed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("checked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("unwatched_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("timeout_count", sa.Integer(), nullable=False),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cells")),
    )
    op.create_table(
        "heartbeats",
        sa.Column("role", sa.Text(collation="C"), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("role", name=op.f("pk_heartbeats")),
    )
    op.create_table(
        "id_watermarks",
        sa.Column("element_type", sa.Text(collation="C"), nullable=False),
        sa.Column("element_id", sa.BigInteger(), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("element_type", "element_id", name=op.f("pk_id_watermarks")),
    )
    op.create_table(
        "overpass_backoffs",
        sa.Column("host", sa.Text(collation="C"), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("host", name=op.f("pk_overpass_backoffs")),
    )
    op.create_table(
        "overpass_requests",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_baseline", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_overpass_requests")),
    )
    op.create_index(
        op.f("ix_overpass_requests_sent_at"), "overpass_requests", ["sent_at"], unique=False
    )
    op.create_table(
        "places",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("name", sa.Text(collation="C"), nullable=True),
        sa.Column(
            "category",
            sa.Enum(
                "cafe",
                "restaurant",
                "bar",
                "bakery",
                "wine_bar",
                "gallery",
                "shop",
                "fitness",
                name="category",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("address_text", sa.Text(collation="C"), nullable=True),
        sa.Column("opening_date", sa.Date(), nullable=True),
        sa.Column(
            "opening_date_precision",
            sa.Enum("day", "month", "year", name="dateprecision", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("first_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("source_version", sa.Integer(), nullable=False),
        sa.Column("tags", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("cell_id", sa.Integer(), nullable=False),
        sa.Column(
            "lifecycle",
            sa.Enum("active", "planned", "closed", name="lifecycle", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("opens_on", sa.Date(), nullable=True),
        sa.Column("last_name", sa.Text(collation="C"), nullable=True),
        sa.Column("search_text", sa.Text(collation="C"), nullable=False),
        sa.Column("is_opening_pending", sa.Boolean(), nullable=False),
        sa.Column("opening_checked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("suppressed_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_places")),
    )
    op.create_index(op.f("ix_places_cell_id_lat"), "places", ["cell_id", "lat"], unique=False)
    op.create_index(
        op.f("ix_places_opens_on"),
        "places",
        ["opens_on"],
        unique=False,
        postgresql_where=sa.text("is_opening_pending"),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_digest", sa.LargeBinary(), nullable=False),
        sa.Column("use_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_digest", name=op.f("pk_rate_limit_counters")),
    )
    op.create_index(
        op.f("ix_rate_limit_counters_expires_at"),
        "rate_limit_counters",
        ["expires_at"],
        unique=False,
    )
    op.create_table(
        "revoked_tokens",
        sa.Column("token_digest", sa.LargeBinary(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "device_removed",
                "sync_set_deleted",
                name="revocationreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("token_digest", name=op.f("pk_revoked_tokens")),
    )
    op.create_table(
        "sync_sets",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("code_digest", sa.LargeBinary(), nullable=False),
        sa.Column("encrypted_code", sa.LargeBinary(), nullable=False),
        sa.Column(
            "plan",
            sa.Enum("free", "pro", "premium", name="plan", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("plan_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("timezone", sa.Text(collation="C"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sync_sets")),
        sa.UniqueConstraint("code_digest", name=op.f("uq_sync_sets_code_digest")),
    )
    op.create_index(
        op.f("ix_sync_sets_plan_expires_at"), "sync_sets", ["plan_expires_at"], unique=False
    )
    op.create_table(
        "alert_settings",
        sa.Column("sync_set_id", sa.Text(collation="C"), nullable=False),
        sa.Column(
            "mode",
            sa.Enum(
                "realtime", "daily", "monthly", name="deliverymode", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("digest_time", sa.Time(), nullable=False),
        sa.Column("preopening", sa.Boolean(), nullable=False),
        sa.Column("quiet_enabled", sa.Boolean(), nullable=False),
        sa.Column("quiet_start", sa.Time(), nullable=False),
        sa.Column("quiet_end", sa.Time(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["sync_set_id"],
            ["sync_sets.id"],
            name=op.f("fk_alert_settings_sync_set_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("sync_set_id", name=op.f("pk_alert_settings")),
    )
    op.create_table(
        "applied_operations",
        sa.Column("sync_set_id", sa.Text(collation="C"), nullable=False),
        sa.Column("operation_id", sa.Text(collation="C"), nullable=False),
        sa.Column("applied_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["sync_set_id"],
            ["sync_sets.id"],
            name=op.f("fk_applied_operations_sync_set_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("sync_set_id", "operation_id", name=op.f("pk_applied_operations")),
    )
    op.create_index(
        op.f("ix_applied_operations_applied_at"), "applied_operations", ["applied_at"], unique=False
    )
    op.create_table(
        "areas",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("sync_set_id", sa.Text(collation="C"), nullable=False),
        sa.Column("name", sa.Text(collation="C"), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("radius_m", sa.Integer(), nullable=False),
        sa.Column("categories", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("paused", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["sync_set_id"], ["sync_sets.id"], name=op.f("fk_areas_sync_set_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_areas")),
    )
    op.create_index(op.f("ix_areas_sync_set_id"), "areas", ["sync_set_id"], unique=False)
    op.create_table(
        "devices",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("sync_set_id", sa.Text(collation="C"), nullable=False),
        sa.Column("token_digest", sa.LargeBinary(), nullable=False),
        sa.Column("push_token", sa.Text(collation="C"), nullable=True),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="platform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("label", sa.Text(collation="C"), nullable=False),
        sa.Column("timezone", sa.Text(collation="C"), nullable=False),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["sync_set_id"],
            ["sync_sets.id"],
            name=op.f("fk_devices_sync_set_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_devices")),
        sa.UniqueConstraint("token_digest", name=op.f("uq_devices_token_digest")),
    )
    op.create_index(
        op.f("ix_devices_push_token"),
        "devices",
        ["push_token"],
        unique=False,
        postgresql_using="hash",
    )
    op.create_index(op.f("ix_devices_sync_set_id"), "devices", ["sync_set_id"], unique=False)
    op.create_table(
        "entitlements",
        sa.Column("subscription_id", sa.Text(collation="C"), nullable=False),
        sa.Column("sync_set_id", sa.Text(collation="C"), nullable=False),
        sa.Column(
            "plan",
            sa.Enum("free", "pro", "premium", name="plan", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("will_renew", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["sync_set_id"],
            ["sync_sets.id"],
            name=op.f("fk_entitlements_sync_set_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("subscription_id", name=op.f("pk_entitlements")),
    )
    op.create_index(
        op.f("ix_entitlements_sync_set_id"), "entitlements", ["sync_set_id"], unique=False
    )
    op.create_table(
        "place_events",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("place_id", sa.Text(collation="C"), nullable=False),
        sa.Column("former_name", sa.Text(collation="C"), nullable=True),
        sa.Column("detected_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["place_id"], ["places.id"], name=op.f("fk_place_events_place_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_place_events")),
    )
    op.create_index(op.f("ix_place_events_place_id"), "place_events", ["place_id"], unique=False)
    op.create_table(
        "pushes",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("sync_set_id", sa.Text(collation="C"), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "opening",
                "heads_up",
                "digest",
                "test",
                name="pushkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(collation="C"), nullable=False),
        sa.Column("body", sa.Text(collation="C"), nullable=False),
        sa.Column("event_id", sa.BigInteger(), nullable=True),
        sa.Column("is_silent", sa.Boolean(), nullable=False),
        sa.Column("place_count", sa.Integer(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["sync_set_id"],
            ["sync_sets.id"],
            name=op.f("fk_pushes_sync_set_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pushes")),
    )
    op.create_index(op.f("ix_pushes_sent_at"), "pushes", ["sent_at"], unique=False)
    op.create_index(
        op.f("ix_pushes_sync_set_id_sequence_number"),
        "pushes",
        ["sync_set_id", "sequence_number"],
        unique=False,
    )
    op.create_table(
        "retired_sync_codes",
        sa.Column("sync_set_id", sa.Text(collation="C"), nullable=False),
        sa.Column("code_digest", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["sync_set_id"],
            ["sync_sets.id"],
            name=op.f("fk_retired_sync_codes_sync_set_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("sync_set_id", "code_digest", name=op.f("pk_retired_sync_codes")),
    )
    op.create_table(
        "alerts",
        sa.Column("sync_set_id", sa.Text(collation="C"), nullable=False),
        sa.Column("event_id", sa.BigInteger(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("heads_up", "open", name="alertkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("is_digest_only", sa.Boolean(), nullable=False),
        sa.Column("is_silent", sa.Boolean(), nullable=False),
        sa.Column(
            "mode",
            sa.Enum(
                "realtime", "daily", "monthly", name="deliverymode", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("digest_date", sa.Date(), nullable=True),
        sa.Column("push_id", sa.Text(collation="C"), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["place_events.id"], name=op.f("fk_alerts_event_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["push_id"], ["pushes.id"], name=op.f("fk_alerts_push_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["sync_set_id"],
            ["sync_sets.id"],
            name=op.f("fk_alerts_sync_set_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("sync_set_id", "event_id", "kind", name=op.f("pk_alerts")),
    )
    op.create_index(
        op.f("ix_alerts_due_at"),
        "alerts",
        ["due_at"],
        unique=False,
        postgresql_where=sa.text("due_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_alerts_event_id"), "alerts", ["event_id"], unique=False)
    op.create_index(
        op.f("ix_alerts_push_id"),
        "alerts",
        ["push_id"],
        unique=False,
        postgresql_where=sa.text("push_id IS NOT NULL"),
    )
    op.create_table(
        "area_cells",
        sa.Column("area_id", sa.Text(collation="C"), nullable=False),
        sa.Column("cell_id", sa.Integer(), nullable=False),
        sa.Column("watched_since", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sync_set_id", sa.Text(collation="C"), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("radius_m", sa.Integer(), nullable=False),
        sa.Column("categories", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["area_id"], ["areas.id"], name=op.f("fk_area_cells_area_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("area_id", "cell_id", name=op.f("pk_area_cells")),
    )
    op.create_index(
        op.f("ix_area_cells_cell_id"),
        "area_cells",
        ["cell_id"],
        unique=False,
        postgresql_include=[
            "area_id",
            "watched_since",
            "sync_set_id",
            "lat",
            "lon",
            "radius_m",
            "categories",
        ],
    )
    op.create_table(
        "area_place_counts",
        sa.Column("area_id", sa.Text(collation="C"), nullable=False),
        sa.Column("place_count", sa.Integer(), nullable=False),
        sa.Column("revision_sum", sa.BigInteger(), nullable=False),
        sa.Column("counted_on", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["area_id"], ["areas.id"], name=op.f("fk_area_place_counts_area_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("area_id", name=op.f("pk_area_place_counts")),
    )
    op.create_table(
        "deliveries",
        sa.Column("push_id", sa.Text(collation="C"), nullable=False),
        sa.Column("device_id", sa.Text(collation="C"), nullable=False),
        sa.Column("failure_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_deliveries_device_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["push_id"], ["pushes.id"], name=op.f("fk_deliveries_push_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("push_id", "device_id", name=op.f("pk_deliveries")),
    )
    op.create_index(op.f("ix_deliveries_device_id"), "deliveries", ["device_id"], unique=False)
    op.create_index(op.f("ix_deliveries_due_at"), "deliveries", ["due_at"], unique=False)
    op.create_table(
        "openings",
        sa.Column("area_id", sa.Text(collation="C"), nullable=False),
        sa.Column("event_id", sa.BigInteger(), nullable=False),
        sa.Column("sync_set_id", sa.Text(collation="C"), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "preopening", "open", "withdrawn", name="openingstate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("debut_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("distance_m", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["area_id"], ["areas.id"], name=op.f("fk_openings_area_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["event_id"], ["place_events.id"], name=op.f("fk_openings_event_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("area_id", "event_id", name=op.f("pk_openings")),
    )
    op.create_index(op.f("ix_openings_event_id"), "openings", ["event_id"], unique=False)
    op.create_index(
        op.f("ix_openings_sync_set_id_debut_at_event_id"),
        "openings",
        ["sync_set_id", "debut_at", "event_id"],
        unique=False,
    )
    op.create_table(
        "place_flags",
        sa.Column("sync_set_id", sa.Text(collation="C"), nullable=False),
        sa.Column("event_id", sa.BigInteger(), nullable=False),
        sa.Column("hidden", sa.Boolean(), nullable=False),
        sa.Column("hidden_updated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "report_reason",
            sa.Enum(
                "not_new",
                "closed",
                "wrong_place",
                "wrong_category",
                "other",
                name="reportreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("report_note", sa.Text(collation="C"), nullable=True),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["event_id"],
            ["place_events.id"],
            name=op.f("fk_place_flags_event_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["sync_set_id"],
            ["sync_sets.id"],
            name=op.f("fk_place_flags_sync_set_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("sync_set_id", "event_id", name=op.f("pk_place_flags")),
    )
    op.create_index(op.f("ix_place_flags_event_id"), "place_flags", ["event_id"], unique=False)
    op.create_table(
        "unnamed_events",
        sa.Column("event_id", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"],
            ["place_events.id"],
            name=op.f("fk_unnamed_events_event_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("event_id", name=op.f("pk_unnamed_events")),
    )


def downgrade() -> None:
    op.drop_table("unnamed_events")
    op.drop_index(op.f("ix_place_flags_event_id"), table_name="place_flags")
    op.drop_table("place_flags")
    op.drop_index(op.f("ix_openings_sync_set_id_debut_at_event_id"), table_name="openings")
    op.drop_index(op.f("ix_openings_event_id"), table_name="openings")
    op.drop_table("openings")
    op.drop_index(op.f("ix_deliveries_due_at"), table_name="deliveries")
    op.drop_index(op.f("ix_deliveries_device_id"), table_name="deliveries")
    op.drop_table("deliveries")
    op.drop_table("area_place_counts")
    op.drop_index(
        op.f("ix_area_cells_cell_id"),
        table_name="area_cells",
        postgresql_include=[
            "area_id",
            "watched_since",
            "sync_set_id",
            "lat",
            "lon",
            "radius_m",
            "categories",
        ],
    )
    op.drop_table("area_cells")
    op.drop_index(
        op.f("ix_alerts_push_id"),
        table_name="alerts",
        postgresql_where=sa.text("push_id IS NOT NULL"),
    )
    op.drop_index(op.f("ix_alerts_event_id"), table_name="alerts")
    op.drop_index(
        op.f("ix_alerts_due_at"),
        table_name="alerts",
        postgresql_where=sa.text("due_at IS NOT NULL"),
    )
    op.drop_table("alerts")
    op.drop_table("retired_sync_codes")
    op.drop_index(op.f("ix_pushes_sync_set_id_sequence_number"), table_name="pushes")
    op.drop_index(op.f("ix_pushes_sent_at"), table_name="pushes")
    op.drop_table("pushes")
    op.drop_index(op.f("ix_place_events_place_id"), table_name="place_events")
    op.drop_table("place_events")
    op.drop_index(op.f("ix_entitlements_sync_set_id"), table_name="entitlements")
    op.drop_table("entitlements")
    op.drop_index(op.f("ix_devices_sync_set_id"), table_name="devices")
    op.drop_index(op.f("ix_devices_push_token"), table_name="devices", postgresql_using="hash")
    op.drop_table("devices")
    op.drop_index(op.f("ix_areas_sync_set_id"), table_name="areas")
    op.drop_table("areas")
    op.drop_index(op.f("ix_applied_operations_applied_at"), table_name="applied_operations")
    op.drop_table("applied_operations")
    op.drop_table("alert_settings")
    op.drop_index(op.f("ix_sync_sets_plan_expires_at"), table_name="sync_sets")
    op.drop_table("sync_sets")
    op.drop_table("revoked_tokens")
    op.drop_index(op.f("ix_rate_limit_counters_expires_at"), table_name="rate_limit_counters")
    op.drop_table("rate_limit_counters")
    op.drop_index(
        op.f("ix_places_opens_on"),
        table_name="places",
        postgresql_where=sa.text("is_opening_pending"),
    )
    op.drop_index(op.f("ix_places_cell_id_lat"), table_name="places")
    op.drop_table("places")
    op.drop_index(op.f("ix_overpass_requests_sent_at"), table_name="overpass_requests")
    op.drop_table("overpass_requests")
    op.drop_table("overpass_backoffs")
    op.drop_table("id_watermarks")
    op.drop_table("heartbeats")
    op.drop_table("cells")
    op.drop_index(op.f("ix_cached_searches_expires_at"), table_name="cached_searches")
    op.drop_table("cached_searches")
