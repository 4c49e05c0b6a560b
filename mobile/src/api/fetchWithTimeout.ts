export type Fetch = (request: Request, init?: RequestInit) => Promise<Response>;

const RESPONSE_TIMEOUT_MS = 10_000;
const DOWNLOAD_TIMEOUT_MS = 30_000;
const UPLOAD_TIMEOUT_MS = 60_000;

function isPhotoUpload(request: Request): boolean {
  return request.method === 'PUT' && request.url.endsWith('/me/photo');
}

/** Sends `request`. Rejects on a timeout, or when `request.signal` or `signal` aborts. */
export async function fetchWithTimeout(
  fetch: Fetch,
  request: Request,
  signal?: AbortSignal,
): Promise<Response> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const signals = signal ? [request.signal, signal] : [request.signal];
  if (signals.some(({ aborted }) => aborted)) {
    throw new Error(`${request.method} ${request.url} was aborted before it was sent`);
  }
  signals.forEach((source) => source.addEventListener('abort', abortRequest));
  const timeout = isPhotoUpload(request) ? UPLOAD_TIMEOUT_MS : RESPONSE_TIMEOUT_MS;
  let timer = setTimeout(abortRequest, timeout);

  try {
    const response = await fetch(request, { signal: controller.signal });
    const { status, headers } = response;
    if (status === 204 || headers.get('Content-Type')?.startsWith('image/')) {
      return response;
    }
    // A connection can stall after the headers, so the body is read under a timeout too.
    clearTimeout(timer);
    timer = setTimeout(abortRequest, DOWNLOAD_TIMEOUT_MS);
    return new Response(await response.text(), { status, headers });
  } finally {
    clearTimeout(timer);
    signals.forEach((source) => source.removeEventListener('abort', abortRequest));
  }
}
