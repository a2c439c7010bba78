from typing import Annotated

from fastapi import APIRouter, Query

from quorate.auth.access import CurrentMember
from quorate.core.dependencies import DatabaseSession
from quorate.core.pagination import PageQuery
from quorate.decisions.log import load_decision_log
from quorate.decisions.models import Decision, DiscussionPoint
from quorate.decisions.schemas import (
    DecisionDetail,
    DecisionLogPage,
    DecisionPage,
    DiscussionPointPage,
    OutcomeCreate,
    OutcomeDetail,
    OutcomeUpdate,
)
from quorate.decisions.service import create_outcome, delete_outcome, list_outcomes, update_outcome

router = APIRouter(tags=["decisions"])


@router.get("/decisions")
def list_decision_log(
    session: DatabaseSession, member: CurrentMember, query: Annotated[PageQuery, Query()]
) -> DecisionLogPage:
    return load_decision_log(session, member, query)


@router.get("/meetings/{id}/decisions")
def list_decisions(
    session: DatabaseSession, member: CurrentMember, id: str, query: Annotated[PageQuery, Query()]
) -> DecisionPage:
    decisions, next_cursor = list_outcomes(session, member, Decision, id, query)
    items = [DecisionDetail.model_validate(decision) for decision in decisions]
    return DecisionPage(items=items, next_cursor=next_cursor)


@router.post("/meetings/{id}/decisions", status_code=201)
def create_decision(
    session: DatabaseSession, member: CurrentMember, id: str, body: OutcomeCreate
) -> DecisionDetail:
    return DecisionDetail.model_validate(create_outcome(session, member, Decision, id, body))


@router.patch("/decisions/{id}")
def update_decision(
    session: DatabaseSession, member: CurrentMember, id: str, body: OutcomeUpdate
) -> DecisionDetail:
    return DecisionDetail.model_validate(update_outcome(session, member, Decision, id, body.text))


@router.delete("/decisions/{id}", status_code=204)
def delete_decision(session: DatabaseSession, member: CurrentMember, id: str) -> None:
    delete_outcome(session, member, Decision, id)


@router.get("/meetings/{id}/discussion-points")
def list_discussion_points(
    session: DatabaseSession, member: CurrentMember, id: str, query: Annotated[PageQuery, Query()]
) -> DiscussionPointPage:
    points, next_cursor = list_outcomes(session, member, DiscussionPoint, id, query)
    items = [OutcomeDetail.model_validate(point) for point in points]
    return DiscussionPointPage(items=items, next_cursor=next_cursor)


@router.post("/meetings/{id}/discussion-points", status_code=201)
def create_discussion_point(
    session: DatabaseSession, member: CurrentMember, id: str, body: OutcomeCreate
) -> OutcomeDetail:
    return OutcomeDetail.model_validate(create_outcome(session, member, DiscussionPoint, id, body))


@router.patch("/discussion-points/{id}")
def update_discussion_point(
    session: DatabaseSession, member: CurrentMember, id: str, body: OutcomeUpdate
) -> OutcomeDetail:
    return OutcomeDetail.model_validate(
        update_outcome(session, member, DiscussionPoint, id, body.text)
    )


@router.delete("/discussion-points/{id}", status_code=204)
def delete_discussion_point(session: DatabaseSession, member: CurrentMember, id: str) -> None:
    delete_outcome(session, member, DiscussionPoint, id)
