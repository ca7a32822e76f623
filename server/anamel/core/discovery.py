import importlib
import importlib.util
import pkgutil
from types import ModuleType


def import_feature_modules(module_name: str) -> list[ModuleType]:
    """Import `anamel.features.<feature>.<module_name>` from each feature that has it."""
    features = importlib.import_module("anamel.features")
    names = [
        f"{feature.name}.{module_name}"
        for feature in pkgutil.iter_modules(features.__path__, f"{features.__name__}.")
    ]
    return [importlib.import_module(name) for name in names if importlib.util.find_spec(name)]
