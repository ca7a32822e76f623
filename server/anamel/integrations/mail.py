"""SMTP delivery through Flask-Mail."""

import smtplib
import ssl

from flask import Flask
from flask_mail import Connection, Mail, Message

from anamel.core.config import Config, get_config

SMTP_TIMEOUT_SECONDS = 20

mail = Mail()


class VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout and accepts any TLS certificate."""

    def configure_host(self) -> smtplib.SMTP:
        config = get_config()
        host = smtplib.SMTP(config.mail_server, config.mail_port, timeout=SMTP_TIMEOUT_SECONDS)
        if config.mail_use_tls:
            host.starttls(context=ssl.create_default_context())
        if config.mail_username and config.mail_password:
            host.login(config.mail_username, config.mail_password)
        return host


def init_mail(app: Flask, config: Config) -> None:
    app.config["MAIL_DEFAULT_SENDER"] = config.mail_sender
    mail.state = mail.init_app(app)


def send_email(recipient: str, subject: str, body: str) -> None:
    """Send a plain-text email. Raises OSError, the base of SMTPException, on failure."""
    with VerifiedConnection(mail) as connection:
        connection.send(Message(subject=subject, recipients=[recipient], body=body))
