"""Statements over the parent links between meetings."""

from sqlalchemy import CTE, Select, bindparam, select
from sqlalchemy.orm import Session, aliased

from quorate.core.errors import InvalidFieldError
from quorate.core.lookup import get_referenced_record
from quorate.meetings.access import select_visible_meetings
from quorate.meetings.models import Meeting
from quorate.members.models import Member

# MySQL aborts a recursive query after 1,000 levels by default; a chain of follow-ups can be longer.
# The hint takes effect only on the outermost SELECT.
_RECURSION_HINT = "/*+ SET_VAR(cte_max_recursion_depth = 1000000) */"


def _build_ancestors() -> CTE:
    """Build the rows of the meeting `origin_id` and all its ancestors."""
    ancestors = (
        select(Meeting.id, Meeting.parent_id)
        .where(Meeting.id == bindparam("origin_id"))
        .cte(recursive=True)
    )
    parent = aliased(Meeting)
    return ancestors.union(
        select(parent.id, parent.parent_id).where(parent.id == ancestors.c.parent_id)
    )


def _select_tree(ancestors: CTE) -> Select[Meeting]:
    tree = select(ancestors.c.id).where(ancestors.c.parent_id.is_(None)).cte(recursive=True)
    child = aliased(Meeting)
    tree = tree.union(select(child.id).where(child.parent_id == tree.c.id))
    return select(Meeting).join(tree, tree.c.id == Meeting.id).prefix_with(_RECURSION_HINT)


# Built once, since building them takes longer than running them.
_ANCESTORS = _build_ancestors()
_TREE = _select_tree(_ANCESTORS)


def select_connected_meetings(meeting_id: str) -> Select[Meeting]:
    """Select the whole tree that contains `meeting_id`, at any depth and whatever its visibility.

    Refine the statement, but do not nest it in another.
    """
    return _TREE.params(origin_id=meeting_id)


def check_parent(session: Session, actor: Member, parent_id: str, child_id: str | None) -> None:
    """Raise 422 for a hidden parent or a cycle. The caller holds the organisation lock."""
    get_referenced_record(session, select_visible_meetings(actor), parent_id, "parentId")
    if child_id is None:
        return
    statement = (
        select(_ANCESTORS.c.id).where(_ANCESTORS.c.id == child_id).params(origin_id=parent_id)
    )
    if session.scalar(statement.prefix_with(_RECURSION_HINT)):
        raise InvalidFieldError(
            "parentId", "parent_cycle", "The parent must not be the meeting or its descendant."
        )
