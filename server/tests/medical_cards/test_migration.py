from flask_migrate import downgrade, upgrade
from sqlalchemy import text

from anamel.core.database import db
from anamel.core.transactions import commit


def test_tombstone_of_a_card_becomes_the_time_of_the_deletion(client, user):
    tombstone = text("INSERT INTO medical_cards VALUES (:user_id, '', 1700000000000)")
    db.session.execute(tombstone, {"user_id": user.id})
    commit()

    downgrade(revision="0018")
    upgrade()

    assert client.get("/me/medical-card").json == {"card": None}
    assert client.get("/me").json["dataDeletedAt"] == "2023-11-14T22:13:20+00:00"
