import uuid

from anamel.features.medical_cards.operations import delete_medical_card


def delete_user_data(user_id: uuid.UUID) -> None:
    delete_medical_card(user_id)
