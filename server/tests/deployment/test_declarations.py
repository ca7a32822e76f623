"""pyproject.toml and .env.example describe what the product code uses."""

import ast
import dataclasses
import re
import sys
import tomllib
from importlib.metadata import packages_distributions

from anamel.core.config import Config
from tests.support.processes import SERVER_DIRECTORY

# SQLAlchemy loads its driver by name.
DEPENDENCIES_WITHOUT_IMPORT = {"psycopg"}


def normalize_name(requirement):
    return re.match(r"[\w-]+", requirement)[0].lower().replace("_", "-")


def list_imported_packages(*directory_names):
    modules = []
    for directory_name in directory_names:
        for path in (SERVER_DIRECTORY / directory_name).rglob("*.py"):
            for node in ast.walk(ast.parse(path.read_text())):
                if isinstance(node, ast.Import):
                    modules += [alias.name for alias in node.names]
                elif isinstance(node, ast.ImportFrom):
                    modules.append(node.module)
    return {module.split(".")[0] for module in modules} - {"anamel", *sys.stdlib_module_names}


def test_main_dependencies_are_exactly_the_imported_packages():
    project = tomllib.loads((SERVER_DIRECTORY / "pyproject.toml").read_text())["project"]
    distributions = packages_distributions()

    imported_names = {
        normalize_name(distributions.get(package, [package])[0])
        for package in list_imported_packages("anamel", "migrations")
    }

    declared_names = set(map(normalize_name, project["dependencies"]))
    assert declared_names == imported_names | DEPENDENCIES_WITHOUT_IMPORT


def test_example_environment_lists_every_setting():
    text = (SERVER_DIRECTORY / ".env.example").read_text()

    names = set(re.findall(r"^(?:# )?([A-Z_]+)=", text, re.MULTILINE))

    assert names == {field.name.upper() for field in dataclasses.fields(Config)}
