import { createHash } from 'node:crypto';

import { v4 } from 'uuid';

export interface Random {
  /** Returns an integer from 0 to `limit` - 1. */
  getInteger(limit: number): number;
  /** Returns true with `probability`. */
  getBoolean(probability?: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
  createId(): string;
}

export function createRandom(seed: string): Random {
  let drawCount = 0;
  const drawBytes = (): Buffer => createHash('sha256').update(`${seed}/${drawCount++}`).digest();
  const drawFraction = (): number => drawBytes().readUInt32BE() / 2 ** 32;
  const getInteger = (limit: number): number => Math.floor(drawFraction() * limit);

  return {
    getInteger,
    getBoolean: (probability = 0.5) => drawFraction() < probability,
    pickItem(items) {
      const item = items[getInteger(items.length)];
      if (item === undefined) throw new RangeError('items must not be empty');
      return item;
    },
    createId: () => v4({ random: drawBytes() }),
  };
}
