from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query, Response

from kinweek.routes.dependencies import (
    CallerDep,
    ClientAddressDep,
    ContextDep,
    FamilyWriteDep,
    MembershipDep,
    OwnerWriteDep,
    ReadSessionDep,
    WriteSessionDep,
)
from kinweek.schemas.families import (
    Family,
    FamilyCreate,
    FamilyJoin,
    FamilyUpdate,
    OwnerTransfer,
    Purchase,
)
from kinweek.schemas.users import Member, MemberProfile, MemberProfileUpdate
from kinweek.services import billing, families, invites, members, photos, users

router = APIRouter(tags=["family"])

UserId = Annotated[UUID, Path(alias="userId")]


@router.post("/families")
async def create_family(
    body: FamilyCreate, caller: CallerDep, context: ContextDep, session: WriteSessionDep
) -> Family:
    family = await families.create_family(session, caller.user_id, body)
    return await families.load_family_details(session, context.settings, family)


@router.post("/families/join")
async def join_family(
    body: FamilyJoin,
    caller: CallerDep,
    context: ContextDep,
    session: WriteSessionDep,
    address: ClientAddressDep,
) -> Family:
    family = await families.join_family(
        session, context.settings, body, user_id=caller.user_id, client_address=address
    )
    return await families.load_family_details(session, context.settings, family)


@router.patch("/family")
async def rename_family(body: FamilyUpdate, write: OwnerWriteDep, context: ContextDep) -> Family:
    write.family.name = body.name
    return await families.load_family_details(write.session, context.settings, write.family)


@router.delete("/family", status_code=204)
async def delete_family(
    confirm_name: Annotated[str, Query(alias="confirmName")], write: OwnerWriteDep
) -> None:
    await families.delete_family(write, confirm_name)


@router.post("/family/invite-code")
async def regenerate_invite_code(write: OwnerWriteDep, context: ContextDep) -> Family:
    await invites.assign_invite_code(write.session, write.family)
    return await families.load_family_details(write.session, context.settings, write.family)


@router.put("/family/owner")
async def transfer_ownership(
    body: OwnerTransfer, write: OwnerWriteDep, context: ContextDep
) -> Family:
    await families.transfer_ownership(write, body.user_id)
    return await families.load_family_details(write.session, context.settings, write.family)


@router.post("/family/children")
async def add_child(body: MemberProfile, write: FamilyWriteDep) -> Member:
    return Member.model_validate(await members.add_child(write, body))


@router.patch("/family/children/{userId}")
async def update_child(user_id: UserId, body: MemberProfileUpdate, write: FamilyWriteDep) -> Member:
    child = await members.get_child(write, user_id)
    users.update_user(child, body)
    return Member.model_validate(child)


@router.delete("/family/members/{userId}", status_code=204)
async def remove_member(user_id: UserId, write: FamilyWriteDep) -> None:
    await members.remove_member(write, user_id)


@router.get(
    "/family/members/{userId}/photo",
    response_class=Response,
    responses={200: {"content": {"image/jpeg": {}}}},
)
async def get_member_photo(
    user_id: UserId, membership: MembershipDep, session: ReadSessionDep
) -> Response:
    jpeg = await photos.get_member_photo(session, membership.family_id, user_id)
    return Response(jpeg, media_type="image/jpeg")


@router.post("/billing/purchases")
async def verify_purchase(body: Purchase, write: OwnerWriteDep, context: ContextDep) -> Family:
    await billing.apply_purchase(write, billing.verify_receipt(context.settings, body.receipt))
    return await families.load_family_details(write.session, context.settings, write.family)
