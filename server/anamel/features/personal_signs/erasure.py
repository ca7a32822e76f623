import uuid

from sqlalchemy import delete

from anamel.core.database import db
from anamel.features.personal_signs.models import PersonalSign, PersonalSignTake
from anamel.features.signs.clips import delete_clips


def delete_user_data(user_id: uuid.UUID) -> None:
    delete_clips(PersonalSignTake, PersonalSignTake.user_id == user_id)
    db.session.execute(delete(PersonalSign).filter_by(user_id=user_id))
