import type { GiftIdea } from '../../api/types';
import { pickChangedFields } from '../records/pickChangedFields';
import type { RecordEdit } from '../records/recordEdit';
import { parseDecimal } from '../text/parseDecimal';

export interface GiftIdeaFormValues {
  text: string;
  /** The text as typed. */
  price: string;
  status: GiftIdea['status'];
}

const MAX_PRICE = 1_000_000;
const CURRENCY_SYMBOLS_AND_SPACES = /[$£¥\u20a0-\u20c0\s]/g;
// A price has at most two decimals, so a separator before three digits groups thousands.
const THOUSANDS_SEPARATORS = /[.,](?=\d{3}(?!\d))/g;

/** Parses "12,50", "£12.50" and "1,299.00". Returns null for empty or invalid text. */
export function parsePrice(text: string): number | null {
  const price = parseDecimal(
    text.replace(CURRENCY_SYMBOLS_AND_SPACES, '').replace(THOUSANDS_SEPARATORS, ''),
  );
  return price === null ? null : Number(price.toFixed(2));
}

function formatPriceInput(price: number | null): string {
  return price === null ? '' : price.toFixed(Number.isInteger(price) ? 0 : 2);
}

export function getGiftIdeaFormValues(giftIdea: GiftIdea | undefined): GiftIdeaFormValues {
  return giftIdea
    ? {
        text: giftIdea.text,
        price: formatPriceInput(giftIdea.priceEstimate),
        status: giftIdea.status,
      }
    : { text: '', price: '', status: 'idea' };
}

export function getPriceError(text: string): string | undefined {
  const price = parsePrice(text);
  if (price === null) {
    return text.trim() ? 'Enter an amount, such as 12.50.' : undefined;
  }
  return price > MAX_PRICE ? 'Enter an amount up to 1,000,000.' : undefined;
}

function parseFields({
  text,
  price,
  status,
}: GiftIdeaFormValues): Pick<GiftIdea, 'text' | 'priceEstimate' | 'status'> {
  return { text: text.trim(), priceEstimate: parsePrice(price), status };
}

export function planGiftIdeaCreation(
  id: string,
  birthdayId: string,
  values: GiftIdeaFormValues,
): RecordEdit {
  return {
    action: 'create',
    recordType: 'giftIdeas',
    id,
    fields: { birthdayId, ...parseFields(values) },
  };
}

export function planGiftIdeaUpdate(
  id: string,
  initialValues: GiftIdeaFormValues,
  values: GiftIdeaFormValues,
): RecordEdit {
  const fields = pickChangedFields(parseFields(initialValues), parseFields(values));
  return { action: 'update', recordType: 'giftIdeas', id, fields };
}
