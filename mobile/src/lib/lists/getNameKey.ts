import { normalizeText } from '../text/normalizeText';
import { memoizeByIdentity } from '../records/memoizeByIdentity';

/** Returns the key under which two items count as the same product. */
export const getNameKey = memoizeByIdentity((item: { name: string }): string =>
  normalizeText(item.name),
);
