from fastapi import APIRouter, Response

from kinweek.routes.dependencies import ContextDep, MembershipDep
from kinweek.schemas.fields import Cursor
from kinweek.schemas.sync import SyncPage
from kinweek.services.sync import read_sync_page

router = APIRouter(tags=["sync"])


@router.get("/sync", response_model=SyncPage)
async def get_sync_page(
    membership: MembershipDep, context: ContextDep, since: Cursor | None = None
) -> Response:
    content = await read_sync_page(context.database, context.settings, membership, since)
    return Response(content, media_type="application/json")
