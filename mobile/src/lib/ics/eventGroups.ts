import { groupByKey } from '../records/groupByKey';
import { SkippedEventError } from './errors';
import { toFloatingTime } from './floatingTime';
import type { FloatingTime } from './floatingTime';
import { readParameter, readText, readTime } from './readProperties';
import type { Component, SourceTime } from './readProperties';

/** A VEVENT with a RECURRENCE-ID. */
export interface Override {
  component: Component;
  originalStart: SourceTime;
}

/** The VEVENTs that share a UID. */
export interface EventGroup {
  uid: string;
  masters: Component[];
  /** Each changes one occurrence. */
  singleOverrides: Override[];
  /** Each has RANGE=THISANDFUTURE, and changes the later occurrences too. */
  rangeOverrides: Override[];
}

interface MasterSelection {
  /** The events to import, by an id that is unique in the file. */
  masterById: Map<string, Component>;
  /** The earlier revisions that have another title or start, and so may be different events. */
  supersededMasters: Component[];
}

const TEXT_PROPERTIES = ['summary', 'location', 'description'];

function getSequence(component: Component): number {
  return Number(readText(component, 'sequence'));
}

function compareBySequence(first: Component, second: Component): number {
  return getSequence(first) - getSequence(second);
}

export function isCancelled(component: Component): boolean {
  return readText(component, 'status').toUpperCase() === 'CANCELLED';
}

/** Identifies an event whose UID is missing or shared with other events. */
function getContentId(component: Component): string {
  return `${readText(component, 'summary')} ${readText(component, 'dtstart')}`;
}

/** Adds a VEVENT to the group of its UID. Throws SkippedEventError. */
export function addToGroup(groups: Map<string, EventGroup>, component: Component): void {
  const uid = readText(component, 'uid') || getContentId(component);
  const originalStart = readTime(component, 'recurrence-id');
  const range = readParameter(component, 'recurrence-id', 'range');
  if (range && range !== 'THISANDFUTURE') throw new SkippedEventError('unsupportedRule');

  const group = groups.get(uid) ?? { uid, masters: [], singleOverrides: [], rangeOverrides: [] };
  groups.set(uid, group);
  if (!originalStart) {
    group.masters.push(component);
  } else if (range) {
    group.rangeOverrides.push({ component, originalStart });
  } else {
    group.singleOverrides.push({ component, originalStart });
  }
}

function hasDifferentEvents(components: Component[]): boolean {
  return components.length > 1 && new Set(components.map(getContentId)).size > 1;
}

/**
 * Separates the events of a UID from their earlier revisions. Some generators give all their events
 * one UID, which shows in different events with the same SEQUENCE.
 */
export function selectMasters({ uid, masters }: EventGroup): MasterSelection {
  if (masters.length <= 1) {
    return { masterById: new Map(masters.map((master) => [uid, master])), supersededMasters: [] };
  }
  const sortedMasters = [...masters].sort(compareBySequence);
  const revisions = [...groupByKey(sortedMasters, getSequence).values()];
  const isUidShared = revisions.some(hasDifferentEvents);
  const latestMaster = hasDifferentEvents(revisions.at(-1) ?? [])
    ? undefined
    : sortedMasters.at(-1);
  const masterByContentId = new Map(sortedMasters.map((master) => [getContentId(master), master]));

  const selection: MasterSelection = { masterById: new Map(), supersededMasters: [] };
  for (const [contentId, master] of masterByContentId) {
    if (master === latestMaster) {
      selection.masterById.set(uid, master);
    } else if (isUidShared) {
      selection.masterById.set(`${uid} ${contentId}`, master);
    } else {
      selection.supersededMasters.push(master);
    }
  }
  return selection;
}

/** An override without a SUMMARY states only what changed, so its other text is the master's. */
function inheritText({ component, originalStart }: Override, master?: Component): Override {
  if (!master || component.properties.has('summary')) return { component, originalStart };
  const inheritedProperties = [...master.properties].filter(([name]) =>
    TEXT_PROPERTIES.includes(name),
  );
  const properties = new Map([...inheritedProperties, ...component.properties]);
  return { component: { ...component, properties }, originalStart };
}

/** Returns the latest revision for each original start. */
export function selectOverrides(
  overrides: Override[],
  master?: Component,
  getStart: (time: SourceTime) => FloatingTime = toFloatingTime,
): Override[] {
  if (overrides.length === 0) return overrides;
  const overrideByStart = new Map(
    [...overrides]
      .sort((first, second) => compareBySequence(first.component, second.component))
      .map((override) => [getStart(override.originalStart), override]),
  );
  return [...overrideByStart.values()].map((override) => inheritText(override, master));
}

/** An invitation to the rest of a series has no master, so its first active range becomes one. */
export function ensureMaster(group: EventGroup): EventGroup {
  if (group.masters.length > 0) return group;
  const overrides = [...selectOverrides(group.rangeOverrides)].sort(
    (first, second) => toFloatingTime(first.originalStart) - toFloatingTime(second.originalStart),
  );
  const firstRange = overrides.find(({ component }) => !isCancelled(component)) ?? overrides[0];
  if (!firstRange) return group;
  const rangeOverrides = overrides.slice(overrides.indexOf(firstRange) + 1);
  return { ...group, masters: [firstRange.component], rangeOverrides };
}
