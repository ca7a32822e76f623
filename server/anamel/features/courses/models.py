import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from anamel.core.database import Entity
from anamel.features.accounts.models import User
from anamel.features.media.models import Media


class CourseLevel(StrEnum):
    BEGINNER = "beginner"
    INTERMEDIATE = "intermediate"
    ADVANCED = "advanced"


class CourseTopic(StrEnum):
    """Selects the course's picture."""

    GENERAL = "general"
    FAMILY = "family"
    HEALTH = "health"
    SCHOOL = "school"
    WORK = "work"
    TRAVEL = "travel"


class CourseItem(Entity):
    """A lesson or a quiz. Both kinds share one sequence of `position` values in a course."""

    __abstract__ = True

    course_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("courses.id", ondelete="CASCADE"), index=True
    )
    position: Mapped[int]
    title: Mapped[str]


class Lesson(CourseItem):
    """A recorded lesson, which has `video`, or a live lesson, which has `live_at`."""

    __tablename__ = "lessons"
    __table_args__ = (
        CheckConstraint("(video_id IS NULL) <> (live_at IS NULL)", name="video_or_live"),
        Index(
            None, "live_at", postgresql_where=text("live_at IS NOT NULL AND NOT is_reminder_sent")
        ),
    )

    description: Mapped[str] = mapped_column(default="")
    duration_minutes: Mapped[int]
    video_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="CASCADE"), index=True
    )
    # The dictionary signs of instant practice.
    sign_ids: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    live_at: Mapped[datetime | None]
    is_reminder_sent: Mapped[bool] = mapped_column(default=False)

    course: Mapped["Course"] = relationship(back_populates="lessons")
    video: Mapped[Media | None] = relationship()

    @property
    def is_live(self) -> bool:
        return self.live_at is not None


class QuizQuestion(Entity):
    __tablename__ = "quiz_questions"

    quiz_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("quizzes.id", ondelete="CASCADE"), index=True
    )
    position: Mapped[int]
    prompt: Mapped[str]
    media_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="SET NULL"), index=True
    )
    options: Mapped[list[str]] = mapped_column(ARRAY(Text))
    correct_index: Mapped[int]

    media: Mapped[Media | None] = relationship(lazy="joined")


class Quiz(CourseItem):
    __tablename__ = "quizzes"

    # A percentage.
    pass_mark: Mapped[int]

    course: Mapped["Course"] = relationship(back_populates="quizzes")
    questions: Mapped[list[QuizQuestion]] = relationship(
        order_by=QuizQuestion.position, cascade="all, delete-orphan", passive_deletes=True
    )


class Course(Entity):
    __tablename__ = "courses"
    __table_args__ = (
        Index(None, "teacher_id", "created_at", "id"),
        Index(None, "created_at", "id", postgresql_where=text("published")),
    )

    teacher_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    level: Mapped[CourseLevel]
    topic: Mapped[CourseTopic] = mapped_column(default=CourseTopic.GENERAL)
    price: Mapped[int]
    published: Mapped[bool] = mapped_column(default=False)
    # Set from an edit that may complete the course for some learners until they have certificates.
    progress_outdated_at: Mapped[datetime | None]

    teacher: Mapped[User] = relationship(lazy="joined", innerjoin=True)
    lessons: Mapped[list[Lesson]] = relationship(
        back_populates="course",
        order_by=Lesson.position,
        cascade="all, delete-orphan",
        passive_deletes=True,
    )
    quizzes: Mapped[list[Quiz]] = relationship(
        back_populates="course",
        order_by=Quiz.position,
        cascade="all, delete-orphan",
        passive_deletes=True,
    )
