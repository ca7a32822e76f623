"""The development entry point of the admin console."""

from anamel.admin_console.app import create_console_app
from anamel.core.access import allow_anonymous
from anamel.core.config import load_config
from anamel.features.admins.sign_in import create_totp
from dev.integrations import create_fake_integrations
from dev.seeds.admins import get_or_create_admin

config = load_config()
app = create_console_app(config, create_fake_integrations(config))
app.config.update(
    # The development console is served over plain HTTP, on loopback only.
    SESSION_COOKIE_NAME="anamel-console",
    SESSION_COOKIE_SECURE=False,
    TRUSTED_HOSTS=["127.0.0.1", "localhost"],
    TEMPLATES_AUTO_RELOAD=True,
)


@app.get("/dev/authenticator")
@allow_anonymous
def show_totp() -> str:
    """Stand in for the seeded admin's authenticator app."""
    return create_totp(get_or_create_admin()).now()
