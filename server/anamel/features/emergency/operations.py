from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from anamel.core.database import db
from anamel.features.emergency.models import SETTINGS_ID, EmergencySettings


def get_police_sms_number() -> str | None:
    return db.session.scalar(select(EmergencySettings.police_sms_number))


def set_police_sms_number(number: str | None) -> None:
    values = {"police_sms_number": number}
    db.session.execute(
        insert(EmergencySettings)
        .values(id=SETTINGS_ID, **values)
        .on_conflict_do_update(index_elements=["id"], set_=values)
    )
