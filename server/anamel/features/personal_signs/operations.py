import logging
import uuid

from sqlalchemy import delete, func, select
from sqlalchemy.orm import undefer

from anamel.core.database import db
from anamel.core.errors import ApiError, ConflictError, NotFoundError
from anamel.core.pagination import Page, PageQuery, paginate
from anamel.core.tasks import enqueue_task
from anamel.core.transactions import acquire_transaction_lock
from anamel.features.accounts.models import User
from anamel.features.media.models import MediaKind
from anamel.features.media.operations import claim_media
from anamel.features.personal_signs.models import PersonalSign, PersonalSignTake, TakeStatus
from anamel.features.personal_signs.tasks import process_take
from anamel.recognition.errors import RecognitionError
from anamel.recognition.template import Example, Template

logger = logging.getLogger(__name__)

MAX_PERSONAL_SIGN_COUNT = 100
PERSONAL_SIGN_ID_PREFIX = "personal-"


def submit_take(user: User, media_id: uuid.UUID) -> PersonalSignTake:
    media = claim_media(user, media_id, MediaKind.PERSONAL_SIGN)
    if existing := db.session.scalar(select(PersonalSignTake).filter_by(media_id=media.id)):
        return existing
    _check_sign_count(user)
    take = PersonalSignTake(user_id=user.id, media_id=media.id)
    db.session.add(take)
    db.session.flush()
    enqueue_task(process_take, str(take.id))
    return take


def get_take(user: User, take_id: uuid.UUID) -> PersonalSignTake:
    statement = select(PersonalSignTake).filter_by(id=take_id, user_id=user.id)
    take = db.session.scalar(statement.options(undefer(PersonalSignTake.keyframes)))
    if take is None:
        raise NotFoundError("Take", take_id)
    return take


def _check_sign_count(user: User) -> None:
    count = db.session.scalars(select(func.count()).where(PersonalSign.user_id == user.id)).one()
    if count >= MAX_PERSONAL_SIGN_COUNT:
        message = f"The user already has {MAX_PERSONAL_SIGN_COUNT} personal signs"
        raise ConflictError("too_many_personal_signs", message, max=MAX_PERSONAL_SIGN_COUNT)


def create_personal_sign(user: User, text: str, take_ids: list[uuid.UUID]) -> PersonalSign:
    """Repeating the call with the same `take_ids` updates the first call's sign."""
    acquire_transaction_lock(f"personal-signs:{user.id}")
    statement = select(PersonalSignTake).filter_by(user_id=user.id, status=TakeStatus.READY)
    statement = statement.where(PersonalSignTake.id.in_(take_ids))
    takes = db.session.scalars(statement.with_for_update()).all()
    sign_ids = {take.personal_sign_id for take in takes}
    if len(takes) != len(take_ids) or len(sign_ids) != 1:
        raise ApiError("takes_unavailable", "take_ids must be distinct, ready takes of one sign")
    if existing_id := sign_ids.pop():
        return rename_personal_sign(user, existing_id, text)

    _check_sign_count(user)
    sign = PersonalSign(user_id=user.id, text=text)
    db.session.add(sign)
    db.session.flush()
    for take in takes:
        take.personal_sign_id = sign.id
    return sign


def list_personal_signs(user: User, query: PageQuery) -> Page:
    statement = select(PersonalSign).where(PersonalSign.user_id == user.id)
    return paginate(statement, query, PersonalSign.created_at, PersonalSign.id)


def _get_personal_sign(user: User, sign_id: uuid.UUID) -> PersonalSign:
    sign = db.session.scalar(select(PersonalSign).filter_by(id=sign_id, user_id=user.id))
    if sign is None:
        raise NotFoundError("Personal sign", sign_id)
    return sign


def describe_personal_sign(user: User, sign_id: uuid.UUID) -> dict[str, object]:
    sign = _get_personal_sign(user, sign_id)
    statement = (
        select(PersonalSignTake)
        .filter_by(personal_sign_id=sign.id)
        .options(undefer(PersonalSignTake.keyframes))
        .order_by(PersonalSignTake.created_at)
    )
    return {**vars(sign), "takes": db.session.scalars(statement).all()}


def rename_personal_sign(user: User, sign_id: uuid.UUID, text: str) -> PersonalSign:
    sign = _get_personal_sign(user, sign_id)
    sign.text = text
    return sign


def delete_personal_sign(user: User, sign_id: uuid.UUID) -> None:
    db.session.execute(delete(PersonalSign).filter_by(id=sign_id, user_id=user.id))


def load_personal_examples(user_id: uuid.UUID) -> list[Example]:
    """Return what a recognition session of this user adds to the shared model."""
    statement = (
        select(PersonalSign.id, PersonalSign.text, PersonalSignTake.template)
        .join(PersonalSignTake)
        .where(PersonalSign.user_id == user_id)
    )
    examples = []
    for sign_id, text, data in db.session.execute(statement):
        try:
            template = Template.from_bytes(data or b"")
        except RecognitionError:
            logger.exception("Skipping a template of personal sign %s", sign_id)
            continue
        examples.append(Example(f"{PERSONAL_SIGN_ID_PREFIX}{sign_id}", text, template))
    return examples
