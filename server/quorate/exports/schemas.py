from enum import StrEnum

from quorate.core.schemas import Schema
from quorate.history.schemas import AuditFilters
from quorate.risks.schemas import RiskFilters
from quorate.tasks.schemas import TaskCriteria


class Delimiter(StrEnum):
    COMMA = "comma"
    SEMICOLON = "semicolon"


class CsvQuery(Schema):
    delimiter: Delimiter = Delimiter.COMMA
    """Excel expects `semicolon` in regions that write a decimal comma."""


class TaskExportQuery(TaskCriteria, CsvQuery):
    pass


class RiskExportQuery(RiskFilters, CsvQuery):
    pass


class AuditExportQuery(AuditFilters, CsvQuery):
    pass
