"""What a contributor does: submit, list, change consent and withdraw."""

import uuid
from collections.abc import Sequence

from sqlalchemy import func, select

from anamel.core.database import db
from anamel.core.errors import ApiError, ConflictError, NotFoundError
from anamel.core.pagination import Page, PageQuery, paginate
from anamel.core.tasks import enqueue_task
from anamel.core.transactions import acquire_transaction_lock
from anamel.features.accounts.models import User
from anamel.features.contributions.campaigns import find_running_campaign
from anamel.features.contributions.models import Contribution, ContributionStatus
from anamel.features.contributions.tasks import process_contribution
from anamel.features.media.models import MediaKind
from anamel.features.media.operations import claim_media
from anamel.features.signs.clips import delete_clips
from anamel.features.signs.vocabulary import get_sign, get_sign_lock_key, load_signs

MAX_PENDING_COUNT = 200

_PENDING_STATUSES = (ContributionStatus.PROCESSING, ContributionStatus.UPLOADED)


def submit_contribution(
    user: User, sign_id: str, media_id: uuid.UUID, consent: bool, dictionary_consent: bool
) -> Contribution:
    """Submitting the same `media_id` again returns the first contribution."""
    if not consent:
        raise ApiError("consent_required", "A contribution requires consent to be true")
    acquire_transaction_lock(get_sign_lock_key(sign_id))
    if not get_sign(sign_id).accepts_contributions:
        raise ApiError("sign_not_contributable", f"Sign {sign_id} is a letter")
    media = claim_media(user, media_id, MediaKind.CONTRIBUTION)
    if existing := db.session.scalar(select(Contribution).filter_by(media_id=media.id)):
        return existing
    _check_pending_count(user)

    campaign = find_running_campaign()
    contribution = Contribution(
        user_id=user.id,
        sign_id=sign_id,
        media_id=media.id,
        campaign_id=campaign.id if campaign else None,
        dictionary_consent=dictionary_consent,
    )
    db.session.add(contribution)
    db.session.flush()
    enqueue_task(process_contribution, str(contribution.id))
    return contribution


def _check_pending_count(user: User) -> None:
    statement = select(func.count()).where(
        Contribution.user_id == user.id, Contribution.status.in_(_PENDING_STATUSES)
    )
    if db.session.scalars(statement).one() >= MAX_PENDING_COUNT:
        message = f"The user has {MAX_PENDING_COUNT} contributions that await review"
        raise ConflictError("too_many_pending_contributions", message)


def describe_contributions(contributions: Sequence[Contribution]) -> list[dict[str, object]]:
    signs = load_signs()
    return [{**vars(item), "sign": signs[item.sign_id]} for item in contributions]


def describe_contribution(contribution: Contribution) -> dict[str, object]:
    db.session.refresh(contribution)
    return describe_contributions([contribution])[0]


def list_contributions(user: User, query: PageQuery) -> Page:
    statement = select(Contribution).where(Contribution.user_id == user.id)
    page = paginate(statement, query, Contribution.created_at, Contribution.id)
    return Page(describe_contributions(page.items), page.next_cursor)


def get_own_contribution(user: User, contribution_id: uuid.UUID) -> Contribution:
    statement = select(Contribution).filter_by(id=contribution_id, user_id=user.id)
    contribution = db.session.scalar(statement)
    if contribution is None:
        raise NotFoundError("Contribution", contribution_id)
    return contribution


def set_dictionary_consent(
    user: User, contribution_id: uuid.UUID, dictionary_consent: bool
) -> Contribution:
    contribution = get_own_contribution(user, contribution_id)
    contribution.dictionary_consent = dictionary_consent
    return contribution


def withdraw_contribution(user: User, contribution_id: uuid.UUID) -> None:
    delete_clips(Contribution, Contribution.id == contribution_id, Contribution.user_id == user.id)
