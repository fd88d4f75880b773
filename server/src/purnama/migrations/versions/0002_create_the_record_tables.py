"""Create the record and sync tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "records",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("facility_id", sa.Uuid(), sa.ForeignKey("facilities.id"), nullable=False),
        sa.Column("record_type", sa.Text(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), sa.ForeignKey("records.id"), nullable=False, index=True),
        sa.Column("pregnancy_id", sa.Uuid(), sa.ForeignKey("records.id"), index=True),
        sa.Column("owner_id", sa.Uuid(), sa.ForeignKey("users.id")),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("content", JSONB(), nullable=False),
        sa.Column("field_updates", JSONB(), nullable=False),
        sa.Column("amendments", JSONB()),
        sa.Column("created_by", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "is_archived",
            sa.Boolean(),
            sa.Computed("(content -> 'archived')::boolean", persisted=True),
        ),
        sa.Column("nik", sa.Text(), sa.Computed("content ->> 'nik'", persisted=True)),
        sa.Column(
            "search_name", sa.Text(), sa.Computed("lower(content ->> 'name')", persisted=True)
        ),
        sa.UniqueConstraint("facility_id", "revision"),
    )
    op.create_index(
        "ix_records_facility_id_nik",
        "records",
        ["facility_id", "nik"],
        unique=True,
        postgresql_where=sa.text("nik IS NOT NULL"),
    )
    op.create_index(
        "ix_records_patient_search",
        "records",
        ["facility_id", "is_archived", "search_name", "id", "nik"],
        postgresql_where=sa.text("search_name IS NOT NULL"),
    )
    op.create_table(
        "record_aliases",
        sa.Column("facility_id", sa.Uuid(), sa.ForeignKey("facilities.id"), primary_key=True),
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("target_id", sa.Uuid(), sa.ForeignKey("records.id"), nullable=False),
    )
    op.create_table(
        "applied_operations",
        sa.Column("facility_id", sa.Uuid(), sa.ForeignKey("facilities.id"), primary_key=True),
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("record_id", sa.Uuid(), sa.ForeignKey("records.id"), nullable=False),
    )
    op.create_table("sync_epoch", sa.Column("id", sa.Uuid(), primary_key=True))
    op.execute("INSERT INTO sync_epoch (id) VALUES (gen_random_uuid())")
