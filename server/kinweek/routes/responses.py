from fastapi import Response


def build_json_response(content: str) -> Response:
    """Return a response for `content` that is already serialised, which FastAPI does not check."""
    return Response(content, media_type="application/json")
