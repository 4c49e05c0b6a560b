from fastapi import APIRouter, Request, Response
from zlib_ng import zlib_ng

from kinweek.routes.dependencies import ContextDep, MembershipDep
from kinweek.schemas.fields import Cursor
from kinweek.schemas.sync import SyncPage
from kinweek.services.sync import read_sync_page

router = APIRouter(tags=["sync"])

MIN_GZIP_BYTES = 1400
# Adding 16 to the window size selects the gzip format.
GZIP_WBITS = 16 + zlib_ng.MAX_WBITS
GZIP_HEADERS = {"Content-Encoding": "gzip", "Vary": "Accept-Encoding"}


def build_page_response(request: Request, content: bytes) -> Response:
    """Compress `content` with zlib-ng, which is three times as fast as GZipMiddleware's zlib."""
    if len(content) < MIN_GZIP_BYTES or "gzip" not in request.headers.get("Accept-Encoding", ""):
        return Response(content, media_type="application/json")
    compressed_content = zlib_ng.compress(content, level=2, wbits=GZIP_WBITS)
    return Response(compressed_content, headers=GZIP_HEADERS, media_type="application/json")


@router.get("/sync", response_model=SyncPage)
async def get_sync_page(
    request: Request, membership: MembershipDep, context: ContextDep, since: Cursor | None = None
) -> Response:
    content = await read_sync_page(context.database, context.settings, membership, since)
    return build_page_response(request, content.encode())
