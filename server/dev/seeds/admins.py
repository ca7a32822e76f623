from anamel.features.admins.models import Admin
from anamel.features.admins.operations import create_admin, find_admin

ADMIN_EMAIL = "admin@example.com"


def get_or_create_admin() -> Admin:
    admin = find_admin(ADMIN_EMAIL)
    if admin is None:
        admin = create_admin(ADMIN_EMAIL)
        admin.enrollment_deadline = None
    return admin


def seed_database() -> None:
    email = get_or_create_admin().email
    print(f"Test login, admin: {email} (the console shows its TOTP at /dev/authenticator)")
