from pathlib import Path
from urllib.parse import quote


class DirectoryObjectStore:
    """An `ObjectStore` with one file per key."""

    def __init__(self, directory: Path) -> None:
        directory.mkdir(parents=True, exist_ok=True)
        self.directory = directory

    async def put(self, key: str, content: bytes) -> None:
        self._get_path(key).write_bytes(content)

    async def get(self, key: str) -> bytes | None:
        path = self._get_path(key)
        return path.read_bytes() if path.exists() else None

    async def delete(self, key: str) -> None:
        self._get_path(key).unlink(missing_ok=True)

    def _get_path(self, key: str) -> Path:
        return self.directory / quote(key, safe="")
