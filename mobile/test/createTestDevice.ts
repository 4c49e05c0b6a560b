import type { ErrorBody } from '../src/api/errors';
import type { SyncPage } from '../src/api/types';
import { createSyncEngine } from '../src/sync/createSyncEngine';
import type { LiveSocket } from '../src/sync/liveConnection';
import {
  buildFirstSyncPage,
  buildJsonResponse,
  type FamilyData,
  TEST_API_URL,
} from './createTestEngine';
import { createMemoryStorage, createMemoryTokenStorage } from './memoryServices';
import { buildSyncPage } from './records';

export interface SentRequest {
  /** The method and the path, as in "GET /sync". */
  route: string;
  query: Record<string, string>;
  headers: Headers;
  body: Record<string, unknown> | undefined;
}

/** Returns a scripted response, or undefined for the default: an echo, or the next sync page. */
export type Responder = (request: SentRequest) => Response | Promise<Response> | undefined;

export const hangRequest: Responder = () => new Promise(() => {});

export function buildErrorResponse(status: number, body: Omit<ErrorBody, 'message'>, headers = {}) {
  return buildJsonResponse({ message: body.code, ...body }, status, headers);
}

export function isWrite({ route }: SentRequest) {
  return !route.startsWith('GET');
}

function createTestSocket(url: string) {
  const listeners = new Map<string, (event: { data: unknown }) => void>();
  const socket: LiveSocket = {
    addEventListener: (type, listener) => void listeners.set(type, listener),
    send: jest.fn(),
    close: jest.fn(),
  };
  const emitEvent = (type: string, data?: string) => listeners.get(type)?.({ data });
  return { ...socket, url, emitEvent };
}

function echoWrite({ route, body }: SentRequest) {
  if (route.startsWith('DELETE')) return new Response(null, { status: 204 });
  const serverUpdatedAt = new Date().toISOString();
  return buildJsonResponse({ id: route.split('/')[2], serverUpdatedAt, ...body });
}

/** Returns a signed-in device that has synced `data`, with scripted responses. Needs fake timers. */
export async function createTestDevice(data: FamilyData = {}) {
  const firstPage = buildFirstSyncPage(data);
  const storedEntries = new Map<string, string>();
  const storage = createMemoryStorage(storedEntries);
  const tokenStorage = createMemoryTokenStorage('token');
  const pages = [firstPage];
  const nextWriteResponders: Responder[] = [];
  let pageCount = 0;
  let networkListener: ((isConnected: boolean) => void) | undefined;

  function getResponse(request: SentRequest): Response | Promise<Response> {
    const responder = (isWrite(request) && nextWriteResponders.shift()) || device.responder;
    const response = responder?.(request);
    if (response) return response;
    if (isWrite(request)) return echoWrite(request);
    if (request.route === 'GET /me') return buildJsonResponse(firstPage.user);
    return buildJsonResponse(pages.shift() ?? buildSyncPage({ cursor: request.query.since }));
  }

  function createEngine() {
    return createSyncEngine({
      apiUrl: TEST_API_URL,
      storage,
      tokenStorage,
      network: {
        subscribe(listener) {
          networkListener = listener;
          return () => (networkListener = undefined);
        },
      },
      openSocket(url) {
        const socket = createTestSocket(url);
        device.sockets.push(socket);
        return socket;
      },
      async fetch(rawRequest, init) {
        const { pathname, searchParams } = new URL(rawRequest.url);
        const text = await rawRequest.text();
        const request = {
          route: `${rawRequest.method} ${pathname}`,
          query: Object.fromEntries(searchParams),
          headers: rawRequest.headers,
          body: text ? JSON.parse(text) : undefined,
        };
        device.requests.push(request);
        return new Promise((resolve, reject) => {
          init?.signal?.addEventListener('abort', () => reject(new Error('Request aborted')));
          Promise.resolve(getResponse(request)).then(resolve, reject);
        });
      },
    });
  }

  const device = {
    engine: createEngine(),
    storage,
    storedEntries,
    tokenStorage,
    requests: [] as SentRequest[],
    sockets: [] as ReturnType<typeof createTestSocket>[],
    responder: undefined as Responder | undefined,
    getWrites: () => device.requests.filter(isWrite),
    respondToNextWrite: (responder: Responder) => void nextWriteResponders.push(responder),
    reportConnection: (isConnected: boolean) => networkListener?.(isConnected),

    /** Adds a page for a later sync to return. */
    queuePage(page: Partial<SyncPage>) {
      pageCount += 1;
      pages.push(buildSyncPage({ cursor: `cursor-${pageCount}`, ...page }));
    },

    /** Replaces the engine with one that has only the stored state. */
    async restartApp() {
      device.engine = createEngine();
      await device.engine.load();
    },
  };

  await device.engine.synchronize();
  device.requests.length = 0;
  return device;
}

/** Runs all asynchronous work that needs no time to pass. */
export function runPendingWork() {
  return jest.advanceTimersByTimeAsync(0);
}
