from typing import Annotated

from fastapi import APIRouter, Query, Request
from fastapi.responses import FileResponse
from sqlalchemy.orm import Session

from quorate.attachments import service
from quorate.attachments.access import select_visible_attachments
from quorate.attachments.schemas import AttachmentDetail, AttachmentPage, AttachmentUploadQuery
from quorate.auth.access import AuthSessionId, CurrentMember, authenticate_session
from quorate.core.body_limit import MEBIBYTE
from quorate.core.dependencies import DatabaseSession, run_in_transaction
from quorate.core.lookup import get_record
from quorate.core.pagination import PageQuery
from quorate.core.uploads import UPLOAD_OPENAPI_EXTRA, build_download_response, receive_upload

MAX_ATTACHMENT_BYTES = 25 * MEBIBYTE

router = APIRouter(tags=["attachments"])


@router.get("/meetings/{id}/attachments")
def list_meeting_attachments(
    session: DatabaseSession,
    member: CurrentMember,
    id: str,
    query: Annotated[PageQuery, Query()],
) -> AttachmentPage:
    return service.list_meeting_attachments(session, member, id, query)


@router.get("/tasks/{id}/attachments")
def list_task_attachments(
    session: DatabaseSession,
    member: CurrentMember,
    id: str,
    query: Annotated[PageQuery, Query()],
) -> AttachmentPage:
    return service.list_task_attachments(session, member, id, query)


@router.post("/attachments", status_code=201, openapi_extra=UPLOAD_OPENAPI_EXTRA)
async def upload_attachment(
    request: Request, session_id: AuthSessionId, query: Annotated[AttachmentUploadQuery, Query()]
) -> AttachmentDetail:
    """At most 25 MiB."""

    def authorise_upload(session: Session) -> str:
        member = authenticate_session(session, session_id)
        return service.lock_parent(session, member, query.parent_type, query.parent_id).id

    parent_id = await run_in_transaction(request, authorise_upload)
    async with receive_upload(request, parent_id, MAX_ATTACHMENT_BYTES) as upload:
        return await run_in_transaction(
            request,
            lambda session: service.create_attachment(
                session, authenticate_session(session, session_id), query, upload
            ),
        )


@router.get("/attachments/{id}/content", response_class=FileResponse)
def download_attachment(session: DatabaseSession, member: CurrentMember, id: str) -> FileResponse:
    attachment = get_record(session, select_visible_attachments(member), id)
    return build_download_response(attachment.file_ref, attachment.name, attachment.mime)


@router.delete("/attachments/{id}", status_code=204)
def delete_attachment(session: DatabaseSession, member: CurrentMember, id: str) -> None:
    service.delete_attachment(session, member, id)
