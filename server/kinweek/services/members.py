from uuid import UUID, uuid4

from kinweek.clock import format_cursor
from kinweek.errors import ForbiddenError, NotFoundError
from kinweek.logs import logger
from kinweek.models import Event, Task, User
from kinweek.schemas.activity import Action
from kinweek.schemas.users import MemberProfile
from kinweek.services.activity_log import ActivitySubject, log_activity
from kinweek.services.caps import check_free_limit
from kinweek.services.family_write import FamilyWrite
from kinweek.services.invites import assign_invite_code
from kinweek.services.live import CloseCode, notify_access_ended
from kinweek.services.private_records import attach_private_records, detach_private_records
from kinweek.services.records.lookup import list_records

REMOVAL_LOG_EVENT = "member_removed"


def omit_id(ids: list[UUID], omitted_id: UUID) -> list[UUID]:
    return [user_id for user_id in ids if user_id != omitted_id]


def log_membership_change(write: FamilyWrite, action: Action, member: User) -> None:
    entry = log_activity(write, action, ActivitySubject(member.display_name))
    entry.actor_id = member.id


async def get_member(write: FamilyWrite, user_id: UUID) -> User:
    if user_id not in write.family.member_ids:
        raise NotFoundError(f"No member has id {user_id}")
    return await write.session.get_one(User, user_id)


async def get_child(write: FamilyWrite, user_id: UUID) -> User:
    if user_id not in write.family.child_ids:
        raise NotFoundError(f"No child has id {user_id}")
    return await get_member(write, user_id)


async def add_member(write: FamilyWrite, user: User, profile: MemberProfile) -> None:
    await check_free_limit(write, "members")
    family = write.family
    user.display_name = profile.display_name
    user.colour = profile.colour
    user.family_id = family.id
    user.joined_at = write.cursor
    family.member_ids = [*family.member_ids, user.id]
    family.former_member_ids = omit_id(family.former_member_ids, user.id)
    if user.is_child:
        family.child_ids = [*family.child_ids, user.id]
    else:
        await attach_private_records(write, user.id)
    if user.id != family.owner_id:
        log_membership_change(write, "joined", user)


async def add_child(write: FamilyWrite, profile: MemberProfile) -> User:
    child = User(id=uuid4(), is_child=True)
    await add_member(write, child, profile)
    write.session.add(child)
    return child


async def remove_member(write: FamilyWrite, user_id: UUID) -> None:
    """Remove `user_id` from the family. Only the owner may remove someone other than the caller."""
    family = write.family
    if user_id != write.user_id:
        write.require_owner()
    if user_id == family.owner_id:
        raise ForbiddenError("The owner must first transfer ownership or delete the family")
    member = await get_member(write, user_id)

    await remove_assignments(write, user_id)
    await detach_private_records(write, user_id)
    await assign_invite_code(write.session, family)
    await notify_access_ended(write.session, user_id, CloseCode.NOT_FAMILY_MEMBER)
    log_membership_change(write, "left", member)
    family.member_ids = omit_id(family.member_ids, user_id)
    family.child_ids = omit_id(family.child_ids, user_id)
    family.former_member_ids = [*family.former_member_ids, user_id]
    if member.is_child:
        await write.session.delete(member)
    else:
        member.family_id = None
    # `finish_restore` reads this entry to repeat a removal that a backup lacks.
    logger.info(
        REMOVAL_LOG_EVENT,
        family_id=str(family.id),
        user_id=str(user_id),
        owner_id=str(family.owner_id),
        cursor=format_cursor(write.cursor),
    )


async def remove_assignments(write: FamilyWrite, user_id: UUID) -> None:
    """Drop `user_id` from participants, rotations and open tasks.

    Edit times are unchanged, so that another member's queued edit of these fields still applies.
    """
    for event in await list_records(write, Event, Event.participant_ids.contains([user_id])):
        event.participant_ids = omit_id(event.participant_ids, user_id)
        write.mark_changed(event)
    for task in await list_records(write, Task, Task.rotation_ids.contains([user_id])):
        task.rotation_ids = omit_id(task.rotation_ids, user_id)
        write.mark_changed(task)
    for task in await list_records(write, Task, Task.assignee_id == user_id, Task.status == "open"):
        task.assignee_id = None
        write.mark_changed(task)
