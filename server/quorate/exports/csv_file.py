"""CSV that Excel opens as UTF-8 text, with no cell run as a formula."""

import codecs
import csv
import re
from collections.abc import Iterable, Iterator, Sequence
from tempfile import TemporaryFile
from typing import IO

from fastapi.responses import StreamingResponse

from quorate.exports.schemas import Delimiter

CHARACTER_BY_DELIMITER = {Delimiter.COMMA: ",", Delimiter.SEMICOLON: ";"}
RESPONSE_CHUNK_BYTES = 256 * 1024

_FORMULA_START = re.compile(r"[\t\r]|\s*[=+\-@＝＋－＠]")


class CsvResponse(StreamingResponse):
    media_type = "text/csv"


def _escape_cell(cell: object) -> object:
    return f"'{cell}" if isinstance(cell, str) and _FORMULA_START.match(cell) else cell


def _read_chunks(file: IO[bytes]) -> Iterator[bytes]:
    with file:
        file.seek(0)
        while chunk := file.read(RESPONSE_CHUNK_BYTES):
            yield chunk


def build_csv_response(
    file_name: str, rows: Iterable[Sequence[object]], delimiter: Delimiter
) -> CsvResponse:
    """Write `rows` to a temporary file first, so that the transfer holds no database connection."""
    file = TemporaryFile()  # noqa: SIM115 - _read_chunks closes it
    writer = csv.writer(
        codecs.getwriter("utf-8-sig")(file),
        delimiter=CHARACTER_BY_DELIMITER[delimiter],
        quoting=csv.QUOTE_NONNUMERIC,
    )
    writer.writerows([_escape_cell(cell) for cell in row] for row in rows)
    headers = {"Content-Disposition": f'attachment; filename="{file_name}"'}
    return CsvResponse(_read_chunks(file), headers=headers)
