"""A learner's recorded attempts at a lesson, and the teacher's feedback."""

import uuid

from sqlalchemy import ColumnElement, delete, select

from anamel.core.database import db
from anamel.core.errors import ApiError, ForbiddenError, NotFoundError
from anamel.core.pagination import Page, PageQuery, paginate
from anamel.features.accounts.models import User
from anamel.features.courses.access import require_contact, require_teacher
from anamel.features.enrollments.access import get_lesson, require_enrollment
from anamel.features.media.deletion import delete_media
from anamel.features.media.models import MediaKind
from anamel.features.media.operations import claim_media
from anamel.features.notifications.operations import (
    LocalizedText,
    NotificationLink,
    NotificationTemplate,
    mark_linked_notifications_read,
    send_notification,
)
from anamel.features.submissions.models import Submission, SubmissionStatus

SUBMISSION_RECEIVED = NotificationTemplate(
    type="submission_received",
    title=LocalizedText(ar="إشارة تنتظر ملاحظتك", en="A sign awaits your feedback"),
    body=LocalizedText(ar="من {name} في درس «{lesson}».", en="From {name} in “{lesson}”."),
)
FEEDBACK_RECEIVED = NotificationTemplate(
    type="feedback_received",
    title=LocalizedText(ar="وصلتك ملاحظة المعلم", en="Your teacher sent feedback"),
    body=LocalizedText(ar="من {name} على درس «{lesson}».", en="From {name} on “{lesson}”."),
)


def _create_link(submission: Submission) -> NotificationLink:
    return NotificationLink("Submission", {"submissionId": submission.id})


def _notify_peer(sender: User, submission: Submission, template: NotificationTemplate) -> None:
    learner_id = submission.enrollment.user_id
    recipient_id = submission.teacher_id if sender.id == learner_id else learner_id
    send_notification(
        recipient_id,
        template,
        _create_link(submission),
        actor_id=sender.id,
        replace_unread=True,
        name=sender.name,
        lesson=submission.lesson.title,
    )


def create_submission(learner: User, lesson_id: uuid.UUID, video_id: uuid.UUID) -> Submission:
    """Submit an uploaded clip. Submitting the same `video_id` again returns the first row."""
    lesson = get_lesson(lesson_id, is_live=False)
    enrollment = require_enrollment(learner, lesson.course_id)
    video = claim_media(learner, video_id, MediaKind.SUBMISSION)
    if submission := db.session.scalar(select(Submission).filter_by(video_id=video_id)):
        return submission
    require_contact(learner.id, enrollment.course)

    teacher_id = enrollment.course.teacher_id
    submission = Submission(
        enrollment=enrollment, lesson=lesson, teacher_id=teacher_id, video=video
    )
    db.session.add(submission)
    db.session.flush()
    _notify_peer(learner, submission, SUBMISSION_RECEIVED)
    return submission


def get_submission(user: User, submission_id: uuid.UUID) -> Submission:
    """Return the submission to its author or its teacher, and to nobody else."""
    submission = db.session.get(Submission, submission_id)
    if submission is None or user.id not in (submission.enrollment.user_id, submission.teacher_id):
        raise NotFoundError("Submission", submission_id)
    if user.id == submission.teacher_id:
        require_teacher(user)
    return submission


def list_own_submissions(learner: User, lesson_id: uuid.UUID, query: PageQuery) -> Page:
    enrollment = require_enrollment(learner, get_lesson(lesson_id, is_live=False).course_id)
    statement = select(Submission).filter_by(enrollment_id=enrollment.id, lesson_id=lesson_id)
    return paginate(statement, query, Submission.created_at, Submission.id)


def list_feedback_queue(teacher: User, status: SubmissionStatus, query: PageQuery) -> Page:
    """List waiting submissions oldest first, and reviewed ones newest first."""
    statement = select(Submission).filter_by(teacher_id=teacher.id, status=status)
    descending = status is SubmissionStatus.REVIEWED
    return paginate(statement, query, Submission.created_at, Submission.id, descending=descending)


def give_feedback(
    teacher: User, submission_id: uuid.UUID, text: str, video_id: uuid.UUID | None
) -> Submission:
    """Set or replace the feedback, which needs `text`, `video_id` or both."""
    submission = get_submission(teacher, submission_id)
    if submission.teacher_id != teacher.id:
        raise ForbiddenError(f"Only the teacher reviews submission {submission_id}")
    require_contact(submission.enrollment.user_id, submission.enrollment.course)
    if not text and video_id is None:
        raise ApiError("feedback_empty", "Feedback needs text or videoId")

    previous_video_id = submission.feedback_video_id
    if video_id != previous_video_id:
        video = claim_media(teacher, video_id, MediaKind.FEEDBACK) if video_id else None
        if video and db.session.scalar(select(Submission.id).filter_by(feedback_video_id=video_id)):
            raise ApiError("media_unavailable", f"videoId {video_id} answers another submission")
        submission.feedback_video = video
        delete_media(previous_video_id)
    submission.feedback = text or None
    submission.status = SubmissionStatus.REVIEWED
    mark_linked_notifications_read(teacher, _create_link(submission))
    _notify_peer(teacher, submission, FEEDBACK_RECEIVED)
    return submission


def delete_submissions_where(condition: ColumnElement[bool]) -> None:
    """Delete submissions together with their clips and their feedback videos."""
    statement = delete(Submission).where(condition)
    rows = db.session.execute(
        statement.returning(Submission.video_id, Submission.feedback_video_id)
    ).all()
    delete_media(*[media_id for row in rows for media_id in row])


def delete_submission(learner: User, submission_id: uuid.UUID) -> None:
    if get_submission(learner, submission_id).enrollment.user_id != learner.id:
        raise ForbiddenError(f"Only the author deletes submission {submission_id}")
    delete_submissions_where(Submission.id == submission_id)
