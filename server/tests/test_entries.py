import ast
import os
import subprocess
import sys

from dev.configuration import build_simulator_values
from dev.processes import SERVER_DIRECTORY, find_free_port

PRINT_LOADED_PACKAGES = """
import sys
import paraphe.wsgi, paraphe.worker
paraphe.worker.app.loader.import_default_modules()
print(*{name.split(".")[0] for name in sys.modules})
"""
DEVELOPMENT_PACKAGES = {"dev", "tests", "flask_cors", "cheroot", "graphql", "fpdf", "aiosmtpd"}


def run_python(*arguments, **variables):
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=SERVER_DIRECTORY,
        env=os.environ | {name.upper(): value for name, value in variables.items()},
        capture_output=True,
        text=True,
        timeout=120,
    )


def list_imported_packages(path):
    for node in ast.walk(ast.parse(path.read_text())):
        if isinstance(node, ast.Import):
            yield from (alias.name.split(".")[0] for alias in node.names)
        elif isinstance(node, ast.ImportFrom):
            yield node.module.split(".")[0]


def test_production_entries_load_no_development_package():
    unused_address = f"127.0.0.1:{find_free_port()}"
    result = run_python(
        "-c",
        PRINT_LOADED_PACKAGES,
        database_url=f"mysql://{unused_address}/unused",
        redis_url=f"redis://{unused_address}",
        public_url=f"http://{unused_address}",
        **build_simulator_values(f"http://{unused_address}"),
    )
    loaded_packages = set(result.stdout.split())

    assert "paraphe" in loaded_packages, result.stderr
    assert loaded_packages & DEVELOPMENT_PACKAGES == set()


def test_production_sources_import_no_development_package():
    paths = [
        *SERVER_DIRECTORY.glob("paraphe/**/*.py"),
        *SERVER_DIRECTORY.glob("migrations/**/*.py"),
    ]

    imported_packages = {name for path in paths for name in list_imported_packages(path)}

    assert "flask" in imported_packages
    assert imported_packages & DEVELOPMENT_PACKAGES == set()


def test_development_entry_reports_unreachable_mysql_in_one_line():
    address = f"127.0.0.1:{find_free_port()}"

    result = run_python("-m", "dev.server", database_url=f"mysql://root:secret@{address}/paraphe")

    [line] = result.stderr.splitlines()
    assert result.returncode == 1
    assert line.startswith(f"Cannot use MySQL at mysql+pymysql://root:***@{address}/paraphe")
