"""Create the initial tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "a681d162367e"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "devices",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("device_hash", sa.String(), nullable=False),
        sa.Column(
            "last_uploaded_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_devices")),
        sa.UniqueConstraint("device_hash", name=op.f("uq_devices_device_hash")),
    )
    op.create_index(
        op.f("ix_devices_last_uploaded_at"), "devices", ["last_uploaded_at"], unique=False
    )
    op.create_table(
        "scans",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("device_id", sa.BigInteger(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column(
            "last_uploaded_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_scans_device_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_scans")),
        sa.UniqueConstraint("device_id", "client_id", name=op.f("uq_scans_device_id_client_id")),
    )
    op.create_index(op.f("ix_scans_last_uploaded_at"), "scans", ["last_uploaded_at"], unique=False)
    op.create_table(
        "analyses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("scan_id", sa.BigInteger(), nullable=False),
        sa.Column("request_hash", sa.String(), nullable=False),
        sa.Column("request", postgresql.JSON(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "status",
            sa.Enum("QUEUED", "RUNNING", "COMPLETE", "FAILED", name="analysis_status"),
            nullable=False,
        ),
        sa.Column("attempt", sa.Integer(), nullable=False),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("result", postgresql.JSON(astext_type=sa.Text()), nullable=True),
        sa.Column("failure", postgresql.JSON(astext_type=sa.Text()), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "first_uploaded_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["scan_id"], ["scans.id"], name=op.f("fk_analyses_scan_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_analyses")),
        sa.UniqueConstraint(
            "scan_id", "request_hash", name=op.f("uq_analyses_scan_id_request_hash")
        ),
    )
    op.create_index(
        op.f("ix_analyses_first_uploaded_at"), "analyses", ["first_uploaded_at"], unique=False
    )
    op.create_table(
        "photos",
        sa.Column("scan_id", sa.BigInteger(), nullable=False),
        sa.Column("zone", sa.Enum("HAIRLINE", "CROWN", "TEMPLES", name="zone"), nullable=False),
        sa.Column("handle", sa.String(), nullable=False),
        sa.Column("object_key", sa.String(), nullable=False),
        sa.Column(
            "uploaded_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["scan_id"], ["scans.id"], name=op.f("fk_photos_scan_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("scan_id", "zone", name=op.f("pk_photos")),
    )
    op.create_index(op.f("ix_photos_uploaded_at"), "photos", ["uploaded_at"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_photos_uploaded_at"), table_name="photos")
    op.drop_table("photos")
    op.drop_index(op.f("ix_analyses_first_uploaded_at"), table_name="analyses")
    op.drop_table("analyses")
    op.drop_index(op.f("ix_scans_last_uploaded_at"), table_name="scans")
    op.drop_table("scans")
    op.drop_index(op.f("ix_devices_last_uploaded_at"), table_name="devices")
    op.drop_table("devices")
    sa.Enum(name="zone").drop(op.get_bind())
    sa.Enum(name="analysis_status").drop(op.get_bind())
