import anyio
from fastapi import APIRouter, Request, Response, UploadFile

from kinweek.routes.dependencies import (
    AccountWriteDep,
    CallerDep,
    ContextDep,
    ReadSessionDep,
    WriteSessionDep,
)
from kinweek.routes.responses import build_json_response
from kinweek.schemas.sync import AccountExport
from kinweek.schemas.users import User, UserUpdate
from kinweek.services import accounts, export, photos, users

router = APIRouter(tags=["account"])

# Decoding a photo of the maximum size takes several hundred megabytes.
PHOTO_ENCODING_LIMITER = anyio.CapacityLimiter(1)


@router.get("/me")
async def get_profile(caller: CallerDep, session: ReadSessionDep) -> User:
    return User.model_validate(await users.get_user(session, caller.user_id))


@router.patch("/me")
async def update_profile(body: UserUpdate, account: AccountWriteDep) -> User:
    users.update_user(account.user, body)
    return User.model_validate(account.user)


@router.delete("/me", status_code=204)
async def delete_account(account: AccountWriteDep) -> None:
    await accounts.delete_account(account)


@router.get("/me/export", response_model=AccountExport)
async def export_account(
    request: Request, caller: CallerDep, context: ContextDep, session: ReadSessionDep
) -> Response:
    content = await export.export_account(session, context.settings, caller.user_id)
    return build_json_response(request, content)


@router.put("/me/photo")
async def upload_photo(file: UploadFile, caller: CallerDep, session: WriteSessionDep) -> User:
    jpeg = await anyio.to_thread.run_sync(
        photos.encode_photo, await file.read(), limiter=PHOTO_ENCODING_LIMITER
    )
    account = await accounts.begin_account_write(session, caller.user_id)
    await photos.save_photo(account, jpeg)
    return User.model_validate(account.user)


@router.delete("/me/photo")
async def delete_photo(account: AccountWriteDep) -> User:
    await photos.delete_photo(account)
    return User.model_validate(account.user)
