"""What a reviewer does. These operations run the matcher, so only the console calls them."""

import uuid

from sqlalchemy import exists, func, select
from sqlalchemy.orm import joinedload

from anamel.core.clock import get_current_time
from anamel.core.database import db
from anamel.core.errors import ConflictError, NotFoundError
from anamel.core.pagination import Page, PageQuery, paginate
from anamel.core.transactions import acquire_transaction_lock
from anamel.features.contributions.community import get_community_model
from anamel.features.contributions.events import contribution_update_event
from anamel.features.contributions.models import Contribution, ContributionStatus, RejectionReason
from anamel.features.notifications.operations import (
    LocalizedText,
    NotificationLink,
    NotificationTemplate,
    send_notification,
)
from anamel.features.signs.clips import delete_clip_video, delete_clips
from anamel.features.signs.vocabulary import delete_vocabulary_entry, get_sign, get_sign_lock_key
from anamel.recognition.model import Takeover
from anamel.recognition.segments import Candidate
from anamel.recognition.template import Template

_ACCEPTED_NOTIFICATION = NotificationTemplate(
    type="contribution_accepted",
    title=LocalizedText(ar="قُبلت إشارتك", en="Your sign was accepted"),
    body=LocalizedText(
        ar="شكراً لك! تعلّمت أنامل «{sign}» منك.", en="Thank you! Anamel learned “{sign}” from you."
    ),
)
_REJECTED_NOTIFICATION = NotificationTemplate(
    type="contribution_rejected",
    title=LocalizedText(ar="لم تُقبل إشارتك", en="Your sign wasn't accepted"),
    body=LocalizedText(
        ar="لم نستخدم مقطع «{sign}». اضغط لمعرفة السبب.",
        en="We didn't use your “{sign}” clip. Tap to see why.",
    ),
)


def count_awaiting_review() -> int:
    statement = select(func.count()).where(Contribution.status == ContributionStatus.UPLOADED)
    return db.session.scalars(statement).one()


def list_contributions(query: PageQuery, status: ContributionStatus, **filters: object) -> Page:
    """The review queue starts with its oldest clip, and every other list with its newest."""
    statement = select(Contribution).filter_by(status=status, **filters)
    return paginate(
        statement.options(joinedload(Contribution.user)),
        query,
        Contribution.created_at,
        Contribution.id,
        descending=status is not ContributionStatus.UPLOADED,
    )


def get_contribution(contribution_id: uuid.UUID, *, lock: bool = False) -> Contribution:
    contribution = db.session.get(Contribution, contribution_id, with_for_update=lock or None)
    if contribution is None:
        raise NotFoundError("Contribution", contribution_id)
    return contribution


def _load_template(contribution: Contribution) -> Template:
    return Template.from_bytes(contribution.template or b"")


def rank_contribution(contribution: Contribution) -> list[Candidate]:
    return get_community_model().rank_template(_load_template(contribution))


def find_takeovers(contribution: Contribution) -> list[Takeover]:
    return get_community_model().find_takeovers(contribution.sign_id, _load_template(contribution))


def _lock_reviewable_contribution(contribution_id: uuid.UUID) -> Contribution:
    contribution = get_contribution(contribution_id, lock=True)
    if contribution.status is not ContributionStatus.UPLOADED:
        message = f"The contribution is {contribution.status}, not awaiting review"
        raise ConflictError("contribution_not_reviewable", message)
    return contribution


def accept_contribution(contribution_id: uuid.UUID) -> None:
    # Each takeover check must see every clip that was accepted before it.
    acquire_transaction_lock("accept-contribution")
    contribution = _lock_reviewable_contribution(contribution_id)
    if takeovers := find_takeovers(contribution):
        texts = ", ".join(takeover.text for takeover in takeovers)
        message = f"The clip would take over the examples of: {texts}"
        raise ConflictError("sign_takeover", message)
    _record_review(contribution, ContributionStatus.ACCEPTED, _ACCEPTED_NOTIFICATION)


def reject_contribution(contribution_id: uuid.UUID, reason: RejectionReason) -> None:
    """Keep the row for its contributor's list, and delete the video and the template."""
    contribution = _lock_reviewable_contribution(contribution_id)
    contribution.rejection_reason = reason
    contribution.template = contribution.keyframes = None
    delete_clip_video(contribution)
    _record_review(contribution, ContributionStatus.REJECTED, _REJECTED_NOTIFICATION)


def _record_review(
    contribution: Contribution, status: ContributionStatus, notification: NotificationTemplate
) -> None:
    contribution.status = status
    contribution.reviewed_at = get_current_time()
    sign = get_sign(contribution.sign_id)
    send_notification(
        contribution.user_id,
        notification,
        NotificationLink("Contributions"),
        sign=LocalizedText(ar=sign.text_ar, en=sign.text_en),
    )
    contribution_update_event.emit_to_user(contribution.user_id, contribution)


def delete_contribution(contribution_id: uuid.UUID) -> None:
    contribution = get_contribution(contribution_id, lock=True)
    contribution_update_event.emit_to_user(contribution.user_id, contribution)
    delete_clips(Contribution, Contribution.id == contribution_id)


def delete_added_sign(sign_id: str) -> None:
    """Delete a sign that an admin added, with its rejected contributions."""
    sign = get_sign(sign_id)
    acquire_transaction_lock(get_sign_lock_key(sign.id))
    if sign.is_bundled:
        raise ConflictError("sign_is_bundled", "A bundled sign cannot be deleted")
    is_of_sign = Contribution.sign_id == sign.id
    is_in_use = exists().where(is_of_sign, Contribution.status != ContributionStatus.REJECTED)
    if db.session.scalar(select(is_in_use)):
        raise ConflictError("sign_has_contributions", "Delete the sign's contributions first")
    delete_clips(Contribution, is_of_sign)
    delete_vocabulary_entry(sign.id)
