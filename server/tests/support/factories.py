import factory
from factory.alchemy import SQLAlchemyModelFactory

from anamel.core.database import db
from anamel.features.accounts.models import User


class ModelFactory(SQLAlchemyModelFactory):
    class Meta:
        abstract = True
        sqlalchemy_session = db.session
        sqlalchemy_session_persistence = "commit"


class UserFactory(ModelFactory):
    class Meta:
        model = User

    name = factory.Sequence(lambda index: f"User {index}")
    email = factory.Sequence(lambda index: f"user{index}@example.com")
