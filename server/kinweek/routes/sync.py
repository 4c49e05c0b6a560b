from fastapi import APIRouter, Request, Response

from kinweek.routes.dependencies import ContextDep, MembershipDep
from kinweek.routes.responses import build_json_response
from kinweek.schemas.fields import Cursor
from kinweek.schemas.sync import SyncPage
from kinweek.services.sync import read_sync_page

router = APIRouter(tags=["sync"])


@router.get("/sync", response_model=SyncPage)
async def get_sync_page(
    request: Request, membership: MembershipDep, context: ContextDep, since: Cursor | None = None
) -> Response:
    content = await read_sync_page(context.database, context.settings, membership, since)
    return build_json_response(request, content)
