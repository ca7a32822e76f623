import uuid
from enum import StrEnum

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from anamel.core.database import Entity
from anamel.features.courses.models import Lesson
from anamel.features.enrollments.models import Enrollment
from anamel.features.media.models import Media


class SubmissionStatus(StrEnum):
    SUBMITTED = "submitted"
    REVIEWED = "reviewed"


class Submission(Entity):
    __tablename__ = "submissions"
    __table_args__ = (
        Index(None, "enrollment_id", "lesson_id", "created_at", "id"),
        Index(None, "teacher_id", "status", "created_at", "id"),
    )

    enrollment_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("enrollments.id", ondelete="CASCADE")
    )
    lesson_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("lessons.id", ondelete="CASCADE"), index=True
    )
    # A copy of the course's teacher, so that one index serves the feedback queue.
    teacher_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    video_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("media.id", ondelete="CASCADE"), unique=True
    )
    status: Mapped[SubmissionStatus] = mapped_column(default=SubmissionStatus.SUBMITTED)
    feedback: Mapped[str | None]
    feedback_video_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="SET NULL"), unique=True
    )

    enrollment: Mapped[Enrollment] = relationship(lazy="selectin")
    lesson: Mapped[Lesson] = relationship(lazy="joined", innerjoin=True)
    video: Mapped[Media] = relationship(foreign_keys=video_id)
    feedback_video: Mapped[Media | None] = relationship(foreign_keys=feedback_video_id)
