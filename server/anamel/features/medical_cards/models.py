import json
import uuid
from typing import Any

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from anamel.core.crypto import decrypt_text
from anamel.core.database import Base


class MedicalCard(Base):
    __tablename__ = "medical_cards"

    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    # The JSON of MedicalDetailsSchema's fields, encrypted under DATA_KEY.
    encrypted_details: Mapped[str]
    # The phone's time of the edit. Only a greater value replaces the row.
    updated_at_ms: Mapped[int] = mapped_column(BigInteger)

    @property
    def details(self) -> Any:
        return json.loads(decrypt_text(self.encrypted_details))
