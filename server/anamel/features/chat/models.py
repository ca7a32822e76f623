import uuid
from datetime import datetime

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from anamel.core.database import Base, Entity


class ChatThread(Base):
    """Orders the teacher's list, from the first message on. Its id is the enrolment's."""

    __tablename__ = "chat_threads"
    __table_args__ = (Index(None, "teacher_id", "last_message_at", "id"),)

    id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("enrollments.id", ondelete="CASCADE"), primary_key=True
    )
    teacher_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    last_message_at: Mapped[datetime]
    last_message_text: Mapped[str]


class ChatMessage(Entity):
    """The sender's phone chooses `id`, so that a retry stores nothing twice."""

    __tablename__ = "chat_messages"
    __table_args__ = (
        Index(None, "thread_id", "created_at", "id"),
        Index("ix_chat_messages_unread", "thread_id", postgresql_where=text("NOT is_read")),
    )

    thread_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("chat_threads.id", ondelete="CASCADE"))
    sender_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    text: Mapped[str]
    is_read: Mapped[bool] = mapped_column(default=False)
