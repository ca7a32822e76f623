"""A loopback TCP relay to PostgreSQL. Stopping it drops every connection, as a restart does."""

import socket
from contextlib import suppress
from threading import Thread

import psycopg
from sqlalchemy import make_url

from tests.support.environment import find_free_port


def _close_socket(connection):
    with suppress(OSError):
        connection.shutdown(socket.SHUT_RDWR)
    connection.close()


def _forward_bytes(source, destination):
    with suppress(OSError):
        while data := source.recv(65536):
            destination.sendall(data)
    _close_socket(destination)


class DatabaseRelay:
    def __init__(self, database_url):
        with psycopg.connect(database_url) as connection:
            self._upstream_address = (connection.info.host, connection.info.port)
        self._address = ("127.0.0.1", find_free_port())
        url = make_url(database_url).difference_update_query(["host", "port"])
        self.url = url.set(host="127.0.0.1", port=self._address[1]).render_as_string(False)
        self._listener = None
        self._connections = []

    def start(self):
        if self._listener is None:
            self._listener = socket.create_server(self._address)
            self._thread = Thread(target=self._accept_connections, daemon=True)
            self._thread.start()

    def stop(self):
        if self._listener is not None:
            _close_socket(self._listener)
            self._thread.join()
            self._listener = None
        while self._connections:
            _close_socket(self._connections.pop())

    def _connect_upstream(self):
        host, port = self._upstream_address
        if not host.startswith("/"):
            return socket.create_connection((host, port))
        connection = socket.socket(socket.AF_UNIX)
        connection.connect(f"{host}/.s.PGSQL.{port}")
        return connection

    def _accept_connections(self):
        with suppress(OSError):
            while True:
                pair = (self._listener.accept()[0], self._connect_upstream())
                self._connections.extend(pair)
                for direction in (pair, pair[::-1]):
                    Thread(target=_forward_bytes, args=direction, daemon=True).start()
