from fastapi import Request, Response
from isal import igzip

MIN_GZIP_BYTES = 1400
GZIP_HEADERS = {"Content-Encoding": "gzip", "Vary": "Accept-Encoding"}


def build_json_response(request: Request, content: str) -> Response:
    """Return a response for serialised `content`, compressed if it is large.

    FastAPI does not check it against the route's response model.
    """
    body = content.encode()
    if len(body) < MIN_GZIP_BYTES or "gzip" not in request.headers.get("Accept-Encoding", ""):
        return Response(body, media_type="application/json")
    compressed_body = igzip.compress(body, compresslevel=1)
    return Response(compressed_body, headers=GZIP_HEADERS, media_type="application/json")
