"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "places",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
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
        sa.Column("address_text", sa.Text(), nullable=True),
        sa.Column("opening_date", sa.Date(), nullable=True),
        sa.Column(
            "opening_date_precision",
            sa.Enum("day", "month", "year", name="dateprecision", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("first_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("source_version", sa.Integer(), nullable=False),
        sa.Column("tags", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_places")),
    )
    op.create_table(
        "sync_sets",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("code_digest", sa.LargeBinary(), nullable=False),
        sa.Column("encrypted_code", sa.LargeBinary(), nullable=False),
        sa.Column(
            "plan",
            sa.Enum("free", "pro", "premium", name="plan", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("plan_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sync_sets")),
        sa.UniqueConstraint("code_digest", name=op.f("uq_sync_sets_code_digest")),
    )
    op.create_index(
        op.f("ix_sync_sets_plan_expires_at"), "sync_sets", ["plan_expires_at"], unique=False
    )
    op.create_table(
        "areas",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("sync_set_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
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
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("sync_set_id", sa.Text(), nullable=False),
        sa.Column("token_digest", sa.LargeBinary(), nullable=False),
        sa.Column("code_digest", sa.LargeBinary(), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="platform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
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
    op.create_index(op.f("ix_devices_sync_set_id"), "devices", ["sync_set_id"], unique=False)
    op.create_table(
        "place_events",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("place_id", sa.Text(), nullable=False),
        sa.Column("former_name", sa.Text(), nullable=True),
        sa.Column("detected_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["place_id"], ["places.id"], name=op.f("fk_place_events_place_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_place_events")),
    )
    op.create_index(op.f("ix_place_events_place_id"), "place_events", ["place_id"], unique=False)
    op.create_table(
        "openings",
        sa.Column("area_id", sa.Text(), nullable=False),
        sa.Column("event_id", sa.BigInteger(), nullable=False),
        sa.Column("sync_set_id", sa.Text(), nullable=False),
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
        sa.Column("sync_set_id", sa.Text(), nullable=False),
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
        sa.Column("report_note", sa.Text(), nullable=True),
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


def downgrade() -> None:
    op.drop_index(op.f("ix_place_flags_event_id"), table_name="place_flags")
    op.drop_table("place_flags")
    op.drop_index(op.f("ix_openings_sync_set_id_debut_at_event_id"), table_name="openings")
    op.drop_index(op.f("ix_openings_event_id"), table_name="openings")
    op.drop_table("openings")
    op.drop_index(op.f("ix_place_events_place_id"), table_name="place_events")
    op.drop_table("place_events")
    op.drop_index(op.f("ix_devices_sync_set_id"), table_name="devices")
    op.drop_table("devices")
    op.drop_index(op.f("ix_areas_sync_set_id"), table_name="areas")
    op.drop_table("areas")
    op.drop_index(op.f("ix_sync_sets_plan_expires_at"), table_name="sync_sets")
    op.drop_table("sync_sets")
    op.drop_table("places")
