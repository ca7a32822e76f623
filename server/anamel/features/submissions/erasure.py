import uuid

from anamel.features.submissions.models import Submission
from anamel.features.submissions.operations import delete_submissions_where


def delete_user_account(user_id: uuid.UUID) -> None:
    """Delete the user's submissions, and the teacher's videos that answer them."""
    delete_submissions_where(Submission.enrollment.has(user_id=user_id))
