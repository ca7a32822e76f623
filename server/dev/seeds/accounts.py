from anamel.core.database import db
from anamel.features.accounts.codes import Contact
from anamel.features.accounts.models import User
from anamel.features.accounts.operations import find_user_by_contact


def get_or_create_user(email: str, name: str) -> User:
    user = find_user_by_contact(Contact("email", email))
    if user is None:
        user = User(email=email, name=name)
        db.session.add(user)
        db.session.flush()
    return user


def seed_database() -> None:
    user = get_or_create_user("maryam@example.com", "مريم")
    print(f"Test login, user: {user.email}")
