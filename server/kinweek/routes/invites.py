import html
from pathlib import Path
from string import Template

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from kinweek.errors import NotFoundError
from kinweek.schemas.auth import normalize_code
from kinweek.services.invites import INVITE_CODE_LENGTH

router = APIRouter(tags=["family"])

PAGE_TEMPLATE = Template(Path(__file__).with_name("invite.html").read_text(encoding="utf-8"))
PAGE_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'",
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex",
}


@router.get("/invite/{code}", response_class=HTMLResponse)
async def get_invite_page(code: str) -> HTMLResponse:
    """Shows `code` without looking it up, so the page reveals nothing about any family."""
    code = normalize_code(code)
    if len(code) != INVITE_CODE_LENGTH:
        raise NotFoundError(f"code must have {INVITE_CODE_LENGTH} characters")
    return HTMLResponse(PAGE_TEMPLATE.substitute(code=html.escape(code)), headers=PAGE_HEADERS)
