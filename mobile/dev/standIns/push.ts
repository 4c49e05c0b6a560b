import type { Activity } from '../../src/api/types';
import type { PushHandler, PushPayload, PushService } from '../../src/services/push';

export interface FakePush extends PushService {
  sentMessages: { userIds: string[]; payload: PushPayload }[];
  triggerReceive(entries: readonly Activity[]): Promise<void>;
}

export function createFakePush(): FakePush {
  const handlers = new Set<PushHandler>();
  const sentMessages: FakePush['sentMessages'] = [];

  return {
    sentMessages,
    register: async () => undefined,
    deliverPending: async () => undefined,
    onReceive(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    async send(userIds, payload) {
      sentMessages.push({ userIds, payload });
    },
    async triggerReceive(entries) {
      await Promise.all([...handlers].map((handler) => handler(entries)));
    },
  };
}
