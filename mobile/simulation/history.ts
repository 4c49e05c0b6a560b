import type { RecordEdit } from '../src/lib/records/recordEdit';
import type { SyncNotice } from '../src/sync/notices';
import type { Fields } from '../src/sync/recordTypes';

/** A write as observed on the network, over all its deliveries. */
export interface ObservedWrite {
  action: RecordEdit['action'];
  id: string;
  fields: Fields;
  /** The three times are in epoch milliseconds. */
  updatedAt: number;
  firstRequestTime: number;
  /** The end of the first accepted delivery, or else of the last one. */
  lastResponseTime: number;
  /** The server answered a delivery with success, whether or not the device received that. */
  isAccepted: boolean;
  /** A delivery ended without a response, so the server may have applied it. */
  isUncertain: boolean;
}

/** What one device's user did and was told, and what the device sent. */
export interface DeviceHistory {
  savedEdits: RecordEdit[];
  notices: SyncNotice[];
  /** By the write's content, in the order of first delivery. */
  writes: Map<string, ObservedWrite>;
}

export type Counts = Record<string, number>;

export function incrementCount(counts: Counts, name: string): void {
  counts[name] = (counts[name] ?? 0) + 1;
}
