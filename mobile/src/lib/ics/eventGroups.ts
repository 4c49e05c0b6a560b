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

const TEXT_PROPERTIES = ['summary', 'location', 'description'];

function getSequence(component: Component): number {
  return Number(readText(component, 'sequence'));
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

/** Returns the latest revisions by a unique id. Some generators give all their events one UID. */
export function selectMasters({ uid, masters }: EventGroup): Map<string, Component> {
  const latestSequence = masters.reduce((max, master) => Math.max(max, getSequence(master)), -1);
  const latestMasters = masters.filter((master) => getSequence(master) === latestSequence);
  const isUidShared = latestMasters.length > 1 && new Set(latestMasters.map(getContentId)).size > 1;
  return new Map(
    latestMasters.map((master) => [isUidShared ? `${uid} ${getContentId(master)}` : uid, master]),
  );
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
      .sort((first, second) => getSequence(first.component) - getSequence(second.component))
      .map((override) => [getStart(override.originalStart), override]),
  );
  return [...overrideByStart.values()].map((override) => inheritText(override, master));
}
