from fastapi import APIRouter

from kinweek.routes.dependencies import CallerDep, ClientAddressDep, ContextDep, WriteSessionDep
from kinweek.schemas.auth import CodeRequest, CodeVerification, SignInResult
from kinweek.schemas.users import User
from kinweek.services import sessions, sign_in

router = APIRouter(tags=["auth"])


@router.post("/auth/code", status_code=204)
async def request_code(
    body: CodeRequest, context: ContextDep, session: WriteSessionDep, address: ClientAddressDep
) -> None:
    await sign_in.send_code(
        session, context.settings, context.mailer, email=body.email, client_address=address
    )


@router.post("/auth/verify")
async def verify_code(
    body: CodeVerification, context: ContextDep, session: WriteSessionDep
) -> SignInResult:
    user = await sign_in.verify_code(session, context.settings, email=body.email, code=body.code)
    token = sessions.create_session(session, context.settings, user.id)
    return SignInResult(token=token, user=User.model_validate(user))


@router.delete("/auth/session", status_code=204)
async def revoke_session(caller: CallerDep, session: WriteSessionDep) -> None:
    await sessions.revoke_session(session, caller.session_id)
