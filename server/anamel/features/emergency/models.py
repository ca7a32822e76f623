from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from anamel.core.database import Base

SETTINGS_ID = 1


class EmergencySettings(Base):
    """The single row that the admin console edits."""

    __tablename__ = "emergency_settings"
    __table_args__ = (CheckConstraint(f"id = {SETTINGS_ID}", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    police_sms_number: Mapped[str | None]
