import uuid

from sqlalchemy import delete

from anamel.core.database import db
from anamel.features.saved_items.models import SavedItem


def delete_user_data(user_id: uuid.UUID) -> None:
    db.session.execute(delete(SavedItem).filter_by(user_id=user_id))
