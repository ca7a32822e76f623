import uuid

from sqlalchemy import delete

from anamel.core.database import db
from anamel.features.phrases.models import Phrase, PhraseTombstone


def delete_user_account(user_id: uuid.UUID) -> None:
    for model in (Phrase, PhraseTombstone):
        db.session.execute(delete(model).filter_by(owner_id=user_id))
