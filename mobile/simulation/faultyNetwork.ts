import type { Fetch } from '../src/api/fetchWithTimeout';
import { RECORD_RULES } from '../src/sync/recordTypes';
import { type Counts, type DeviceHistory, incrementCount, type ObservedWrite } from './history';
import type { Random } from './random';

const FAULT_PROBABILITY = 0.1;
const FAULTS = [
  'lostRequest',
  'lostResponse',
  'duplicateRequest',
  'delayedDuplicate',
  'captivePortal',
] as const;

export interface FaultyNetwork {
  fetch: Fetch;
  isConnected: boolean;
  hasFaults: boolean;
  /** Delivers the delayed duplicates, which by now are older than later requests. */
  deliverDuplicates(): Promise<void>;
}

type WriteContent = Pick<ObservedWrite, 'action' | 'id' | 'fields' | 'updatedAt'>;

function getAction(method: string, pathSuffix: string | undefined): WriteContent['action'] {
  if (method === 'PATCH') return 'update';
  if (method === 'DELETE') return 'delete';
  return pathSuffix === 'restore' ? 'restore' : 'create';
}

function parseWrites({ method, url }: Request, bodyText: string): WriteContent[] {
  const { pathname, searchParams } = new URL(url);
  const [, collection, pathId, suffix] = pathname.split('/');
  const isRecordRoute = Object.values(RECORD_RULES).some(({ path }) => path === `/${collection}`);
  if (method === 'GET' || !isRecordRoute) return [];
  const body = JSON.parse(bodyText || '{}');
  const action = getAction(method, suffix);
  const bodies: Record<string, string>[] = pathId === 'batch' ? body.events : [body];
  return bodies.map(
    ({ id = String(pathId), updatedAt = searchParams.get('updatedAt'), ...fields }) => ({
      action,
      id,
      fields,
      updatedAt: Date.parse(String(updatedAt)),
    }),
  );
}

/** Returns one device's connection to the server, which records its writes in `history`. */
export function createFaultyNetwork(
  random: Random,
  history: DeviceHistory,
  faultCounts: Counts,
): FaultyNetwork {
  const delayedDeliveries: (() => Promise<Response>)[] = [];

  function observeWrite(content: WriteContent): ObservedWrite {
    const key = JSON.stringify(content);
    const write = history.writes.get(key) ?? {
      ...content,
      firstRequestTime: Date.now(),
      lastResponseTime: Date.now(),
      isAccepted: false,
      isUncertain: false,
    };
    history.writes.set(key, write);
    return write;
  }

  async function deliverRequest(request: Request, bodyText: string): Promise<Response> {
    const { url, method, headers } = request;
    const writes = parseWrites(request, bodyText).map(observeWrite);
    const response = await fetch(url, { method, headers, body: bodyText || null }).catch(
      () => undefined,
    );
    for (const write of writes) {
      if (!write.isAccepted) write.lastResponseTime = Date.now();
      write.isAccepted ||= response?.ok === true;
      write.isUncertain ||= !response;
    }
    if (!response) throw new TypeError(`${method} ${url} got no response`);
    if (response.status >= 500) incrementCount(faultCounts, 'serverError');
    return response;
  }

  const network: FaultyNetwork = {
    isConnected: true,
    hasFaults: false,

    async fetch(request) {
      if (!network.isConnected) throw new TypeError('The device is offline');
      const bodyText = await request.text();
      const sendRequest = (): Promise<Response> => deliverRequest(request, bodyText);
      if (!network.hasFaults || !random.getBoolean(FAULT_PROBABILITY)) return sendRequest();

      const fault = random.pickItem(FAULTS);
      incrementCount(faultCounts, fault);
      switch (fault) {
        case 'lostRequest':
          throw new TypeError('The request was lost');
        case 'lostResponse':
          await sendRequest();
          throw new TypeError('The response was lost');
        case 'duplicateRequest':
          return (await Promise.all([sendRequest(), sendRequest()]))[1];
        case 'delayedDuplicate':
          delayedDeliveries.push(sendRequest);
          return sendRequest();
        case 'captivePortal':
          return new Response('<h1>Sign in to this network</h1>');
      }
    },

    async deliverDuplicates() {
      await Promise.allSettled(delayedDeliveries.splice(0).map((sendRequest) => sendRequest()));
    },
  };
  return network;
}
