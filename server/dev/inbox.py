"""Receives the development server's email over SMTP, and shows it beside the fake SMS and push."""

import logging
import os

from aiosmtpd.controller import Controller
from flask import Flask, Response, jsonify, render_template_string, request

from dev.fakes.outbox import Outbox
from dev.fakes.senders import FakeMailHandler

_PAGE = """<!doctype html>
<meta charset="utf-8"><meta http-equiv="refresh" content="3"><title>Anamel inbox</title>
<body style="font-family: sans-serif; max-width: 40rem; margin: 2rem auto">
<h1>Inbox</h1>
{% for message in messages %}
<h3>{{ message.channel }} to {{ message.recipient }}</h3>
<p dir="auto" style="white-space: pre-line">{{ message.text }}</p>
{% else %}<p>No messages yet.</p>{% endfor %}
"""


def create_inbox_app(outbox: Outbox) -> Flask:
    app = Flask(__name__)
    app.config["TRUSTED_HOSTS"] = ["127.0.0.1", "localhost"]

    @app.get("/")
    def show_messages() -> str:
        return render_template_string(_PAGE, messages=outbox.list_messages())

    @app.get("/messages")
    def list_messages() -> Response:
        return jsonify(outbox.list_messages(request.args.get("recipient")))

    return app


def main() -> None:
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    outbox = Outbox(os.environ["REDIS_URL"])
    smtp_port = int(os.environ["MAIL_PORT"])
    Controller(FakeMailHandler(outbox), "127.0.0.1", smtp_port, ready_timeout=30).start()
    create_inbox_app(outbox).run("127.0.0.1", int(os.environ["INBOX_PORT"]))


if __name__ == "__main__":
    main()
