"""The wheel in a virtual environment of its own, with only its declared dependencies."""

import subprocess
import sys
import venv
from importlib.metadata import Distribution, distribution
from pathlib import Path
from zipfile import ZipFile

import pytest
from packaging.requirements import Requirement

from dev.database import create_database_if_missing
from tests.faults.deployment import RoundRobinTransport
from tests.faults.server_process import SERVER_DIRECTORY, ServerProcess, build_environment

BUILD_SCRIPT = "import sys, poetry.core.masonry.api as api; api.build_wheel(sys.argv[1])"


def link_dependencies(dependent, *, site_packages, extras=()):
    """Link the dependencies from the running environment, so that no registry is needed."""
    for requirement in map(Requirement, dependent.requires or []):
        marker = requirement.marker
        if marker and not any(marker.evaluate({"extra": extra}) for extra in ["", *extras]):
            continue
        dependency = distribution(requirement.name)
        for name in {file.parts[0] for file in dependency.files} - {"..", "__pycache__"}:
            if not (site_packages / name).exists():
                (site_packages / name).symlink_to(dependency.locate_file(name))
        link_dependencies(dependency, site_packages=site_packages, extras=requirement.extras)


@pytest.fixture(scope="module")
def wheel_path(tmp_path_factory):
    directory = tmp_path_factory.mktemp("wheel")
    subprocess.run(
        [sys.executable, "-c", BUILD_SCRIPT, directory], cwd=SERVER_DIRECTORY, check=True
    )
    return next(directory.glob("*.whl"))


@pytest.fixture(scope="module")
def binary_directory(wheel_path, tmp_path_factory):
    directory = tmp_path_factory.mktemp("installation")
    venv.create(directory, symlinks=True)
    pip_command = [sys.executable, "-m", "pip", "--python", directory / "bin" / "python"]
    subprocess.run([*pip_command, "install", "--no-index", "--no-deps", wheel_path], check=True)
    [metadata_path] = directory.glob("lib/*/site-packages/gavelpaw-*.dist-info")
    link_dependencies(Distribution.at(metadata_path), site_packages=metadata_path.parent)
    return directory / "bin"


@pytest.fixture(scope="module")
async def database_url(cluster):
    url = cluster.build_url("wheel")
    await create_database_if_missing(url)
    return url


@pytest.fixture(scope="module")
def environment(database_url, shared_model_server):
    return build_environment(database_url=database_url, model_url=shared_model_server.base_url)


@pytest.fixture(scope="module", autouse=True)
def migrate_database(binary_directory, environment):
    command = [binary_directory / "gavelpaw-migrate"]
    subprocess.run(command, cwd=binary_directory, env=environment, check=True)


@pytest.fixture(scope="module")
async def installed_server(binary_directory, environment):
    server = ServerProcess(
        "gavelpaw.main:app",
        environment=environment,
        log_path=binary_directory.parent / "server.log",
        python_path=binary_directory / "python",
        working_directory=binary_directory,
    )
    try:
        await server.wait_until_ready()
        yield server
    finally:
        server.kill()


@pytest.fixture
def transport(installed_server):
    return RoundRobinTransport([installed_server])


@pytest.fixture
def server_address(installed_server):
    return installed_server.address


def test_wheel_holds_no_fakes(wheel_path):
    with ZipFile(wheel_path) as wheel:
        paths = [Path(name) for name in wheel.namelist() if ".dist-info/" not in name]
        sources = {path: wheel.read(str(path)).lower() for path in paths if path.suffix == ".py"}

    assert {path.parts[0] for path in paths} == {"gavelpaw", "migrations"}
    assert [path for path, source in sources.items() if b"fake" in source] == []


async def test_installed_server_runs_a_trial(jamie, riley, awaiting_case_id, open_socket):
    path = f"/cases/{awaiting_case_id}"
    sockets = [await open_socket(path, account.access_token) for account in (jamie, riley)]

    await riley.reply(awaiting_case_id, privateNote="Note of side B")

    for socket in sockets:
        verdict = (await socket.receive(status="judged"))["verdict"]
        assert verdict["summary"] == "Jamie promised and Riley waited."


async def test_installed_server_serves_the_invite_page_and_its_image(client, user):
    page = await client.get(f"/invite/{await user.issue_link_code()}")
    image = await client.get("/static/invite-card.png")

    assert "Morgan" in page.text
    assert image.headers["content-type"] == "image/png"


async def test_installed_server_refuses_a_fake_purchase(user):
    response = await user.buy_coffee()

    assert response.json()["code"] == "purchases_unavailable"
