"""`flask --app anamel.admin_console.production admins ...`"""

import click
from flask.cli import AppGroup
from marshmallow import ValidationError

from anamel.core.errors import ApiError
from anamel.core.schemas import EmailField
from anamel.core.transactions import commit
from anamel.features.admins import operations
from anamel.features.admins.models import Admin

admin_commands = AppGroup("admins", help="Manage who can sign in to the admin console.")

_ENROLLMENT_HINT = "Sign in to the console within 24 hours to set up the authenticator."


def _parse_email(text: str) -> str:
    try:
        return EmailField().deserialize(text)
    except ValidationError:
        raise click.BadParameter(f"{text!r} is not an email address.") from None


def _get_admin(email: str) -> Admin:
    admin = operations.find_admin(_parse_email(email))
    if admin is None:
        raise click.ClickException(f"{email} is not an admin.")
    return admin


@admin_commands.command("create")
@click.argument("email")
def create_admin(email: str) -> None:
    """Add an admin."""
    try:
        admin = operations.create_admin(_parse_email(email))
    except ApiError as error:
        raise click.ClickException(f"{error.message}.") from None
    commit()
    click.echo(f"Created {admin.email}. {_ENROLLMENT_HINT}")


@admin_commands.command("reset")
@click.argument("email")
def reset_admin(email: str) -> None:
    """Replace an admin's authenticator, and enable the admin if disabled."""
    operations.reset_admin(_get_admin(email))
    commit()
    click.echo(f"Reset {email}. {_ENROLLMENT_HINT}")


@admin_commands.command("disable")
@click.argument("email")
def disable_admin(email: str) -> None:
    """Revoke an admin's sessions and refuse further sign-ins."""
    operations.disable_admin(_get_admin(email))
    commit()
    click.echo(f"Disabled {email}.")
