"""Create the CTG and consultation tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "ctg_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("facility_id", sa.Uuid(), nullable=False),
        sa.Column("midwife_id", sa.Uuid(), nullable=False),
        sa.Column("device_serial", sa.Text(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("duration_sec", sa.Integer(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=True),
        sa.Column("pregnancy_id", sa.Uuid(), nullable=True),
        sa.Column("is_shared_with_facility", sa.Boolean(), nullable=False),
        sa.Column("consultation_id", sa.Uuid(), nullable=True),
        sa.Column("signal_loss_percent", sa.Double(), nullable=False),
        sa.Column("baseline_bpm", sa.Integer(), nullable=True),
        sa.Column("variability_bpm", sa.Double(), nullable=True),
        sa.Column("deceleration_count", sa.Integer(), nullable=True),
        sa.Column("acceleration_count", sa.Integer(), nullable=True),
        sa.Column("fhr", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("toco", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("baseline_series_bpm", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("decelerations", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("accelerations", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["facility_id"], ["facilities.id"], name=op.f("fk_ctg_sessions_facility_id")
        ),
        sa.ForeignKeyConstraint(
            ["midwife_id"], ["users.id"], name=op.f("fk_ctg_sessions_midwife_id")
        ),
        sa.ForeignKeyConstraint(
            ["patient_id"], ["records.id"], name=op.f("fk_ctg_sessions_patient_id")
        ),
        sa.ForeignKeyConstraint(
            ["pregnancy_id"], ["records.id"], name=op.f("fk_ctg_sessions_pregnancy_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ctg_sessions")),
        sa.UniqueConstraint(
            "facility_id",
            "started_at",
            "midwife_id",
            "device_serial",
            name=op.f("uq_ctg_sessions_facility_id_started_at_midwife_id_device_serial"),
        ),
    )
    op.create_index(
        op.f("ix_ctg_sessions_pregnancy_id"), "ctg_sessions", ["pregnancy_id"], unique=False
    )
    op.create_table(
        "consultations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("facility_id", sa.Uuid(), nullable=False),
        sa.Column("ctg_id", sa.Uuid(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("pregnancy_id", sa.Uuid(), nullable=False),
        sa.Column("midwife_id", sa.Uuid(), nullable=False),
        sa.Column("obstetrician_id", sa.Uuid(), nullable=True),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("question", sa.Text(), nullable=False),
        sa.Column("summary", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("conclusion", sa.Text(), nullable=True),
        sa.Column("advice", sa.Text(), nullable=True),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("claim_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["ctg_id"], ["ctg_sessions.id"], name=op.f("fk_consultations_ctg_id")
        ),
        sa.ForeignKeyConstraint(
            ["facility_id"], ["facilities.id"], name=op.f("fk_consultations_facility_id")
        ),
        sa.ForeignKeyConstraint(
            ["midwife_id"], ["users.id"], name=op.f("fk_consultations_midwife_id")
        ),
        sa.ForeignKeyConstraint(
            ["obstetrician_id"], ["users.id"], name=op.f("fk_consultations_obstetrician_id")
        ),
        sa.ForeignKeyConstraint(
            ["patient_id"], ["records.id"], name=op.f("fk_consultations_patient_id")
        ),
        sa.ForeignKeyConstraint(
            ["pregnancy_id"], ["records.id"], name=op.f("fk_consultations_pregnancy_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_consultations")),
    )
    op.create_index(
        op.f("ix_consultations_facility_id_updated_at"),
        "consultations",
        ["facility_id", "updated_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_consultations_obstetrician_id_updated_at"),
        "consultations",
        ["obstetrician_id", "updated_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_consultations_status_created_at"),
        "consultations",
        ["status", "created_at"],
        unique=False,
    )
    op.create_table(
        "consultation_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("consultation_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("sender_role", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["consultation_id"],
            ["consultations.id"],
            name=op.f("fk_consultation_messages_consultation_id"),
        ),
        sa.ForeignKeyConstraint(
            ["sender_id"], ["users.id"], name=op.f("fk_consultation_messages_sender_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_consultation_messages")),
        sa.UniqueConstraint(
            "consultation_id",
            "sequence_number",
            name=op.f("uq_consultation_messages_consultation_id_sequence_number"),
        ),
    )
    op.create_table(
        "consultation_read_marks",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("consultation_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["consultation_id"],
            ["consultations.id"],
            name=op.f("fk_consultation_read_marks_consultation_id"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_consultation_read_marks_user_id")
        ),
        sa.PrimaryKeyConstraint(
            "user_id", "consultation_id", name=op.f("pk_consultation_read_marks")
        ),
    )
