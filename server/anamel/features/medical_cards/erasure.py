import uuid

from sqlalchemy import delete

from anamel.core.database import db
from anamel.features.medical_cards.models import MedicalCard


def delete_user_data(user_id: uuid.UUID) -> None:
    db.session.execute(delete(MedicalCard).filter_by(user_id=user_id))
