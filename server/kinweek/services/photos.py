import io
from uuid import UUID

from PIL import ExifTags, Image, ImageOps
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from kinweek.clock import get_current_time
from kinweek.errors import InvalidFieldError, NotFoundError, PayloadTooLargeError
from kinweek.models import Photo, User
from kinweek.services.accounts import AccountWrite

MAX_PHOTO_BYTES = 5 * 1024 * 1024
MAX_PHOTO_PIXELS = 50_000_000
PIXEL_LIMIT_MESSAGE = f"Photo exceeds {MAX_PHOTO_PIXELS} pixels"
PHOTO_SIZE = (256, 256)
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF")
ORIENTATION_TAG = ExifTags.Base.Orientation


def decode_thumbnail(content: bytes) -> Image.Image:
    """Return the upright centre square of the image in `content`, at PHOTO_SIZE."""
    try:
        with Image.open(io.BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_PHOTO_PIXELS:
                raise PayloadTooLargeError(PIXEL_LIMIT_MESSAGE)
            image.draft("RGB", PHOTO_SIZE)
            thumbnail = ImageOps.fit(image.convert("RGBA"), PHOTO_SIZE)
            # exif_transpose fails on other tags with unusual types, so it gets only this one.
            thumbnail.info.clear()
            thumbnail.getexif()[ORIENTATION_TAG] = image.getexif().get(ORIENTATION_TAG)
            return ImageOps.exif_transpose(thumbnail)
    except Image.DecompressionBombError as error:
        raise PayloadTooLargeError(PIXEL_LIMIT_MESSAGE) from error
    except (OSError, SyntaxError, ValueError) as error:
        reason = f"content must be an image in one of the formats {', '.join(ACCEPTED_FORMATS)}"
        raise InvalidFieldError("file", reason) from error


def encode_photo(content: bytes) -> bytes:
    """Return the uploaded `content` as a small JPEG without metadata."""
    if len(content) > MAX_PHOTO_BYTES:
        raise PayloadTooLargeError(f"Photo exceeds {MAX_PHOTO_BYTES} bytes")
    thumbnail = decode_thumbnail(content)
    # A new image has none of the upload's metadata, and fills its transparent areas.
    photo = Image.new("RGB", PHOTO_SIZE, "white")
    photo.paste(thumbnail, mask=thumbnail)
    output = io.BytesIO()
    photo.save(output, "JPEG", quality=85)
    return output.getvalue()


async def save_photo(account: AccountWrite, jpeg: bytes) -> None:
    await account.session.merge(Photo(user_id=account.user.id, jpeg=jpeg))
    # A timestamp, because a counter would repeat a version after the photo is deleted.
    account.user.photo_version = round(get_current_time().timestamp() * 1000)


async def delete_photo(account: AccountWrite) -> None:
    await account.session.execute(delete(Photo).where(Photo.user_id == account.user.id))
    account.user.photo_version = None


async def get_member_photo(session: AsyncSession, family_id: UUID, user_id: UUID) -> bytes:
    jpeg = await session.scalar(
        select(Photo.jpeg).join(User).where(User.id == user_id, User.family_id == family_id)
    )
    if jpeg is None:
        raise NotFoundError(f"No member with id {user_id} has a photo")
    return jpeg
