import type { Activity } from '../src/api/types';
import { buildMember, createId } from './records';

export const ACTOR = buildMember({ displayName: 'Tom' });

/** By default, Tom added the task "Pack lunches". */
export function buildActivity(overrides: Partial<Activity> = {}): Activity {
  return {
    id: createId(),
    createdAt: new Date(2027, 0, 9, 12).toISOString(),
    actorId: ACTOR.id,
    action: 'created',
    recordType: 'tasks',
    recordId: createId(),
    parentId: null,
    title: 'Pack lunches',
    startsAt: null,
    allDay: false,
    timeZone: null,
    count: 1,
    shouldNotify: true,
    ...overrides,
  };
}
