"""Builds, from the OpenAPI document, valid requests that refer to existing rows."""

import itertools
import re
import uuid
from dataclasses import dataclass

from sqlalchemy import select, text

from anamel.core.database import db

METHODS = ("get", "post", "put", "patch", "delete")

# The tables that each kind of id names. An id of a new kind fails the matrix until it is listed.
TABLES_BY_ID_NAME = {
    "booking": ["bookings"],
    "certificate": ["certificates"],
    "contribution": ["contributions"],
    "course": ["courses"],
    "iddocument": ["media"],
    "item": ["saved_items", "lessons", "quizzes"],
    "learner": ["users"],
    "lesson": ["lessons"],
    "media": ["media"],
    "notification": ["notifications"],
    "payment": ["payments"],
    "provider": ["users"],
    "quiz": ["quizzes"],
    "quote": ["quotes"],
    "recipient": ["users"],
    "render": ["invite_renders"],
    "sign": ["personal_signs"],
    "submission": ["submissions"],
    "take": ["personal_sign_takes"],
    "thread": ["enrollments"],
    "user": ["users"],
    "video": ["media"],
}
CLIENT_GENERATED_ID_NAMES = {"id", "questionId", "sessionId"}


@dataclass(frozen=True)
class Request:
    method: str
    template: str
    path_parameters: dict
    body: object

    @property
    def operation(self):
        return f"{self.method} {self.template}"

    @property
    def path(self):
        return self.template.format(**self.path_parameters)


def load_row_ids():
    """Return up to four ids of each table, for each kind of id."""
    return {
        name: [
            str(row_id)
            for table in tables
            for row_id in db.session.scalars(select(db.metadata.tables[table].c.id).limit(4))
        ]
        for name, tables in TABLES_BY_ID_NAME.items()
    }


def load_all_rows():
    return {
        (name, row)
        for name in db.metadata.tables
        for row in db.session.scalars(text(f'SELECT t::text FROM "{name}" AS t'))
    }


class ExampleBuilder:
    def __init__(self, document):
        self.document = document
        self.row_ids = load_row_ids()

    def list_requests(self):
        for template, path_item in self.document["paths"].items():
            for method in filter(path_item.__contains__, METHODS):
                operation = path_item[method]
                content = operation.get("requestBody", {}).get("content", {})
                schema = content.get("application/json", {}).get("schema")
                bodies = self.list_values(schema) if schema else [None]
                for parameters, body in itertools.product(self._list_parameters(template), bodies):
                    yield Request(method, template, parameters, body)

    def _list_parameters(self, template):
        names = re.findall(r"{(\w+)}", template)
        choices = [self._list_ids(name) if name.endswith("_id") else ["x"] for name in names]
        for values in itertools.product(*choices):
            yield dict(zip(names, values, strict=True))

    def _list_ids(self, name):
        if name in CLIENT_GENERATED_ID_NAMES:
            return [str(uuid.uuid4())]
        return self.row_ids[re.sub("_?ids?$", "", name.lower())]

    def list_values(self, schema, name=""):
        """Return a minimal valid value for each combination of existing ids."""
        if "$ref" in schema:
            referenced = self.document["components"]["schemas"][schema["$ref"].split("/")[-1]]
            return self.list_values(referenced, name)
        if "anyOf" in schema:
            return self.list_values(schema["anyOf"][0], name)
        if "enum" in schema:
            return schema["enum"][:1]
        if schema.get("format") == "uuid":
            return self._list_ids(name)
        if schema.get("format") in ("date", "date-time"):
            return ["2027-02-01" if schema["format"] == "date" else "2027-02-01T08:00:00Z"]

        value_type = schema["type"][0] if isinstance(schema["type"], list) else schema["type"]
        if value_type == "object":
            names = schema.get("required", [])
            choices = [self.list_values(schema["properties"][key], key) for key in names]
            return [dict(zip(names, values, strict=True)) for values in itertools.product(*choices)]
        if value_type == "array":
            item_count = schema.get("minItems", 0)
            items = self.list_values(schema["items"], name) if item_count else [None]
            return [[item] * item_count for item in items]
        scalars = {
            "string": "x" * max(1, schema.get("minLength", 1)),
            "integer": schema.get("minimum", 1),
            "number": 1,
            "boolean": True,
        }
        return [scalars[value_type]]
