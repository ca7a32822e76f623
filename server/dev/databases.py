"""Creates the databases of development and tests."""

import psycopg
from psycopg import sql
from sqlalchemy import make_url


def create_database(database_url: str, *, drop_existing: bool = False) -> None:
    """Create the database that `database_url` names, unless it exists."""
    name = str(make_url(database_url).database)
    identifier = sql.Identifier(name)
    with psycopg.connect(database_url, dbname="postgres", autocommit=True) as connection:
        if drop_existing:
            connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(identifier))
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(identifier))
