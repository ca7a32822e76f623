"""The SQLAlchemy session and the base classes of all models."""

import enum
import uuid
from datetime import datetime
from typing import Any, ClassVar

from flask import request
from flask_sqlalchemy import SQLAlchemy
from flask_sqlalchemy.session import Session
from sqlalchemy import DateTime, Engine, Enum, MetaData, Text
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from anamel.core.clock import get_current_time

READ_ONLY_BIND_KEY = "read_only"


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        enum.StrEnum: Enum(
            enum.StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


class Entity(Base):
    """A row with a random UUID and a creation time."""

    __abstract__ = True

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4, sort_order=-2)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time, sort_order=-1)


class RoutingSession(Session):
    """Runs a GET request in autocommit mode, on connections that PostgreSQL keeps read-only.

    That saves the round trips of BEGIN and ROLLBACK. The results are the same, since each statement
    of a READ COMMITTED transaction takes its own snapshot too.
    """

    def get_bind(self, *_arguments: Any, **_keywords: Any) -> Engine:
        return db.engines[READ_ONLY_BIND_KEY if self.info.get("is_read_only") else None]


db = SQLAlchemy(
    metadata=Base.metadata, session_options={"class_": RoutingSession, "expire_on_commit": False}
)


def route_reads_to_read_only_pool() -> None:
    db.session.info["is_read_only"] = request.method in ("GET", "HEAD")


def use_transactional_pool() -> None:
    """Let the rest of a GET request lock or write rows."""
    db.session.info["is_read_only"] = False
