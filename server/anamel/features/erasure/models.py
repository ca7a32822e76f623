import uuid
from enum import StrEnum

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from anamel.core.database import Entity


class ErasureScope(StrEnum):
    DATA = "data"
    ACCOUNT = "account"


class ErasureRequest(Entity):
    """A deletion that has not finished. The transaction that finishes it deletes the row."""

    __tablename__ = "erasure_requests"

    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    scope: Mapped[ErasureScope]
