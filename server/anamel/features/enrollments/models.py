import uuid

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from anamel.core.database import Base, Entity
from anamel.features.accounts.models import User
from anamel.features.courses.access import is_teacher_unavailable
from anamel.features.courses.models import Course, Quiz


def meets_pass_mark(correct_count: int, question_count: int, pass_mark: int) -> bool:
    """Compare without rounding: 2 of 3 is below a `pass_mark` of 67."""
    return correct_count * 100 >= pass_mark * question_count


class LessonCompletion(Base):
    __tablename__ = "lesson_completions"

    enrollment_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("enrollments.id", ondelete="CASCADE"), primary_key=True
    )
    lesson_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("lessons.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class QuizScore(Base):
    """The learner's best attempt at a quiz."""

    __tablename__ = "quiz_scores"

    enrollment_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("enrollments.id", ondelete="CASCADE"), primary_key=True
    )
    quiz_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("quizzes.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    correct_count: Mapped[int]
    question_count: Mapped[int]

    quiz: Mapped[Quiz] = relationship(lazy="joined", innerjoin=True)

    @property
    def is_passed(self) -> bool:
        return meets_pass_mark(self.correct_count, self.question_count, self.quiz.pass_mark)


class Enrollment(Entity):
    """A learner's access to a course. It is completed once it has `certificate_id`."""

    __tablename__ = "enrollments"
    __table_args__ = (
        UniqueConstraint("user_id", "course_id"),
        Index(None, "course_id", "created_at", "id"),
    )

    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    course_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("courses.id", ondelete="CASCADE"))
    certificate_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("certificates.id", ondelete="SET NULL"), index=True
    )

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)
    course: Mapped[Course] = relationship(lazy="joined", innerjoin=True)
    completions: Mapped[list[LessonCompletion]] = relationship(
        cascade="all, delete-orphan", passive_deletes=True
    )
    quiz_scores: Mapped[list[QuizScore]] = relationship(
        cascade="all, delete-orphan", passive_deletes=True
    )

    @property
    def is_teacher_unavailable(self) -> bool:
        return is_teacher_unavailable(self.user_id, self.course)

    @property
    def completed_lesson_ids(self) -> set[uuid.UUID]:
        return {completion.lesson_id for completion in self.completions}

    @property
    def passed_quiz_ids(self) -> set[uuid.UUID]:
        return {score.quiz_id for score in self.quiz_scores if score.is_passed}


class CoursePurchase(Entity):
    """The subject of one learner's payments for a course, and of the teacher's earning."""

    __tablename__ = "course_purchases"
    __table_args__ = (UniqueConstraint("user_id", "course_id"),)

    user_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    course_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("courses.id", ondelete="CASCADE"), index=True
    )

    course: Mapped[Course] = relationship()
