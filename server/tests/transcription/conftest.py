import pytest


@pytest.fixture
def write_file(tmp_path):
    """Return a function that stores bytes under a name without an extension, as storage does."""

    def write_content(content):
        path = tmp_path / "upload"
        path.write_bytes(content)
        return path

    return write_content
