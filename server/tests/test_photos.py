import io
import struct
import zlib

import pytest
from PIL import ExifTags, Image

from tests.api_client import (
    JPEG_CONTENT,
    encode_image,
    read_error,
    read_invalid_field,
    read_json,
)

ROTATE_90_CLOCKWISE = 6


def create_png_with_declared_size(width, height):
    content = encode_image(Image.new("1", (1, 1)), "PNG")
    header_chunk = b"IHDR" + struct.pack(">II", width, height) + content[24:29]
    return content[:12] + header_chunk + struct.pack(">I", zlib.crc32(header_chunk)) + content[33:]


def fetch_photo(client, user_id):
    return client.get(f"/family/members/{user_id}/photo")


def open_photo(client, user_id):
    return Image.open(io.BytesIO(fetch_photo(client, user_id).content))


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [
        ("JPEG", "RGB"),
        ("JPEG", "CMYK"),
        ("PNG", "RGBA"),
        ("PNG", "I;16"),
        ("WEBP", "RGB"),
        ("GIF", "P"),
    ],
)
def test_photo_is_served_as_a_jpeg_of_256_pixels(owner, member, image_format, mode):
    owner.upload_photo(encode_image(Image.new(mode, (900, 300)), image_format))

    photo = open_photo(member, owner.id)

    assert (photo.format, photo.size) == ("JPEG", (256, 256))


def test_photo_is_rotated_upright(owner):
    image = Image.new("L", (400, 400), "black")
    image.paste("white", (0, 0, 200, 400))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_90_CLOCKWISE

    owner.upload_photo(encode_image(image, exif=exif))

    photo = open_photo(owner, owner.id).convert("L")
    assert (photo.getpixel((240, 16)), photo.getpixel((16, 240))) == (255, 0)


def test_rotated_photo_with_a_malformed_tag_is_accepted(owner):
    orientation_tag = struct.pack("<HHII", ExifTags.Base.Orientation, 3, 1, ROTATE_90_CLOCKWISE)
    text_resolution_tag = struct.pack("<HHI4s", ExifTags.Base.XResolution, 2, 4, b"abc")
    exif = b"Exif\0\0II*\0\x08\0\0\0\x02\0" + orientation_tag + text_resolution_tag + bytes(4)

    response = owner.upload_photo(encode_image(Image.new("RGB", (300, 300)), exif=exif))

    assert response.status_code == 200


def test_photo_loses_its_metadata(owner):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "secret"
    metadata = {"exif": exif, "comment": b"secret", "xmp": b"secret", "icc_profile": b"secret"}

    read_json(owner.upload_photo(encode_image(Image.new("RGB", (300, 300)), **metadata)))

    assert b"secret" not in fetch_photo(owner, owner.id).content


def test_photo_version_reaches_the_other_members(owner, member):
    cursor = member.fetch_cursor()

    version = read_json(owner.upload_photo())["photoVersion"]

    assert version is not None
    assert member.fetch_page(since=cursor)["members"][0]["photoVersion"] == version


def test_photo_version_does_not_repeat_after_a_delete(owner):
    first_version = read_json(owner.upload_photo())["photoVersion"]
    owner.delete("/me/photo")

    assert read_json(owner.upload_photo())["photoVersion"] != first_version


def test_second_upload_replaces_the_photo(owner):
    owner.upload_photo()

    owner.upload_photo(encode_image(Image.new("RGB", (10, 10), "black")))

    assert open_photo(owner, owner.id).getpixel((0, 0)) == (0, 0, 0)


def test_deleted_photo_is_gone(owner):
    owner.upload_photo()

    assert read_json(owner.delete("/me/photo"))["photoVersion"] is None
    assert fetch_photo(owner, owner.id).status_code == 404


def test_photo_is_not_served_to_another_family(owner, other_owner):
    owner.upload_photo()

    assert read_error(fetch_photo(other_owner, owner.id)) == (404, "not_found")


@pytest.mark.parametrize(
    "content", [b"", b"<svg/>", JPEG_CONTENT[:700]], ids=["empty", "text", "truncated"]
)
def test_file_that_is_no_image_is_refused(owner, content):
    assert read_invalid_field(owner.upload_photo(content)) == "file"


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 200), (1, 413), (100_000, 413)])
def test_photo_has_at_most_five_megabytes(owner, excess_bytes, expected_status):
    content = JPEG_CONTENT.ljust(5 * 1024 * 1024 + excess_bytes, b"\0")

    assert owner.upload_photo(content).status_code == expected_status


@pytest.mark.parametrize("side_length", [7100, 50_000])
def test_photo_has_at_most_fifty_megapixels(owner, side_length):
    response = owner.upload_photo(create_png_with_declared_size(side_length, side_length))

    assert read_error(response) == (413, "payload_too_large")
