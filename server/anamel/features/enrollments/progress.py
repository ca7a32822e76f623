"""Records a learner's progress, and issues the certificate once it is earned."""

from sqlalchemy import select

from anamel.core.database import db
from anamel.features.certificates.operations import issue_certificate
from anamel.features.courses.models import Lesson, Quiz
from anamel.features.enrollments.models import Enrollment, LessonCompletion, QuizScore


def lock_enrollment(enrollment: Enrollment) -> None:
    """Serialize changes, so that the last of two concurrent ones sees both."""
    db.session.execute(select(Enrollment.id).filter_by(id=enrollment.id).with_for_update())
    db.session.expire(enrollment, ["certificate_id", "completions", "quiz_scores"])


def _issue_certificate_if_earned(enrollment: Enrollment) -> None:
    course = enrollment.course
    if (
        enrollment.certificate_id is None
        and {lesson.id for lesson in course.lessons} <= enrollment.completed_lesson_ids
        and {quiz.id for quiz in course.quizzes} <= enrollment.passed_quiz_ids
    ):
        enrollment.certificate_id = issue_certificate(enrollment.user, course).id


def complete_lesson(enrollment: Enrollment, lesson: Lesson) -> None:
    lock_enrollment(enrollment)
    if lesson.id not in enrollment.completed_lesson_ids:
        enrollment.completions.append(LessonCompletion(lesson_id=lesson.id))
    _issue_certificate_if_earned(enrollment)


def record_quiz_score(
    enrollment: Enrollment, quiz: Quiz, correct_count: int, question_count: int
) -> None:
    """Keep the score if it is the learner's best for `quiz`."""
    lock_enrollment(enrollment)
    best_score = next((score for score in enrollment.quiz_scores if score.quiz_id == quiz.id), None)
    if best_score is None:
        best_score = QuizScore(quiz_id=quiz.id, quiz=quiz, correct_count=0, question_count=1)
        enrollment.quiz_scores.append(best_score)
    if correct_count * best_score.question_count >= best_score.correct_count * question_count:
        best_score.correct_count = correct_count
        best_score.question_count = question_count
    _issue_certificate_if_earned(enrollment)


def reevaluate_progress(enrollment: Enrollment) -> None:
    """Issue the certificate if a change to the course left nothing for the learner to do."""
    lock_enrollment(enrollment)
    _issue_certificate_if_earned(enrollment)
