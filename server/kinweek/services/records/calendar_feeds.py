from kinweek.models import CalendarFeed
from kinweek.schemas import calendar_feeds as schemas
from kinweek.schemas.activity import Action
from kinweek.services.activity_log import ActivitySubject
from kinweek.services.family_write import FamilyWrite
from kinweek.services.records.record_type import RecordType


class CalendarFeedType(RecordType[CalendarFeed]):
    """Only the subscription is stored. Devices fetch `url`; the server never does."""

    name = "calendarFeeds"
    model = CalendarFeed
    schema = schemas.CalendarFeed
    create_schema = schemas.CalendarFeedCreate
    update_schema = schemas.CalendarFeedUpdate

    async def prepare_create(self, write: FamilyWrite, record: CalendarFeed) -> None:
        record.created_by = write.user_id

    def describe_record(self, record: CalendarFeed, action: Action) -> ActivitySubject:
        return ActivitySubject(record.name, self.name, record.id)


CALENDAR_FEEDS = CalendarFeedType()
