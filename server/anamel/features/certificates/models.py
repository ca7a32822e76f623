import uuid

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from anamel.core.database import Entity
from anamel.features.courses.models import CourseLevel


class Certificate(Entity):
    """Holds its own copy of what it states, so that it outlives the course and the teacher."""

    __tablename__ = "certificates"
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    serial: Mapped[str] = mapped_column(unique=True)
    learner_name: Mapped[str]
    teacher_name: Mapped[str]
    course_title: Mapped[str]
    level: Mapped[CourseLevel]
