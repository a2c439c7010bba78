"""`python -m benchmarks.operations installation` also installs the wheel and runs it."""

import ast
import sys
import tomllib
from importlib.metadata import packages_distributions
from pathlib import Path
from zipfile import ZipFile

from hatchling.builders.wheel import WheelBuilder
from packaging.requirements import Requirement
from packaging.utils import canonicalize_name

SERVER_DIRECTORY = Path(__file__).parents[2]
PACKAGE_DIRECTORY = SERVER_DIRECTORY / "quorate"
# requirements-whisper.txt installs it, on transcription workers only.
OPTIONAL_MODULES = {"whisper"}


def list_imported_modules():
    for path in PACKAGE_DIRECTORY.rglob("*.py"):
        for node in ast.walk(ast.parse(path.read_bytes())):
            if isinstance(node, ast.Import):
                yield from (alias.name.partition(".")[0] for alias in node.names)
            elif isinstance(node, ast.ImportFrom):
                yield node.module.partition(".")[0]


def test_wheel_holds_every_file_of_the_package(tmp_path):
    [wheel_path] = WheelBuilder(str(SERVER_DIRECTORY)).build(
        directory=str(tmp_path), versions=["standard"]
    )
    expected_names = {
        path.relative_to(SERVER_DIRECTORY).as_posix()
        for path in PACKAGE_DIRECTORY.rglob("*")
        if path.is_file() and "__pycache__" not in path.parts
    }

    assert expected_names - set(ZipFile(wheel_path).namelist()) == set()


def test_every_imported_package_is_declared():
    project = tomllib.loads((SERVER_DIRECTORY / "pyproject.toml").read_text())["project"]
    declared_names = {canonicalize_name(Requirement(line).name) for line in project["dependencies"]}
    modules = (
        set(list_imported_modules()) - sys.stdlib_module_names - OPTIONAL_MODULES - {"quorate"}
    )
    distributions = packages_distributions()

    assert [
        module
        for module in modules
        if declared_names.isdisjoint(map(canonicalize_name, distributions[module]))
    ] == []
