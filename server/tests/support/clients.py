"""HTTP and socket clients whose calls each get their own database session, as in production."""

import json
import uuid

from flask.testing import FlaskClient

from anamel.core.database import db
from anamel.core.extensions import socketio


def refresh_test_session():
    """Make the rows that the test holds reflect what other sessions committed."""
    db.session.commit()
    db.session.expire_all()


class IsolatedClient(FlaskClient):
    def open(self, *arguments, **keywords):
        with self.application.app_context():
            response = super().open(*arguments, **keywords)
        refresh_test_session()
        return response


class SocketClient:
    def __init__(self, app, token):
        self._app = app
        with app.app_context():
            self._client = socketio.test_client(app, auth={"token": token})

    def is_connected(self):
        return self._client.is_connected()

    def emit(self, name, payload):
        """Send an event and return its acknowledgement."""
        with self._app.app_context():
            acknowledgement = self._client.emit(name, _convert_to_json(payload), callback=True)
        refresh_test_session()
        return acknowledgement

    def get_payloads(self, name):
        """Return the payloads of every `name` event received so far."""
        return [event["args"][0] for event in self._client.queue if event["name"] == name]

    def disconnect(self):
        if self.is_connected():
            with self._app.app_context():
                self._client.disconnect()


def _convert_to_json(payload):
    return json.loads(json.dumps(payload, default=uuid.UUID.__str__))
