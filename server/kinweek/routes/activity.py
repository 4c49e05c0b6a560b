from fastapi import APIRouter, Request, Response

from kinweek.routes.dependencies import ContextDep, FamilyWriteDep, MembershipDep
from kinweek.routes.responses import build_json_response
from kinweek.schemas.activity import ActivityPage, PushRequest
from kinweek.schemas.fields import Cursor
from kinweek.services.activity_feed import read_activity_page
from kinweek.services.records.tasks import send_task_reminder

router = APIRouter(tags=["activity"])


@router.get("/activity", response_model=ActivityPage)
async def get_activity_page(
    request: Request, membership: MembershipDep, context: ContextDep, since: Cursor | None = None
) -> Response:
    content = await read_activity_page(context.database, membership, since)
    return build_json_response(request, content)


@router.post("/push", status_code=204)
async def send_push(body: PushRequest, write: FamilyWriteDep) -> None:
    await send_task_reminder(write, body.payload.task_id, body.user_ids)
