import { buildGiftIdea } from '../../../../test/records';
import {
  getGiftIdeaFormValues,
  getPriceError,
  parsePrice,
  planGiftIdeaUpdate,
} from '../giftIdeaForm';

test.each([
  ['12,50', 12.5],
  ['12.50', 12.5],
  ['£12.50', 12.5],
  ['12,5 €', 12.5],
  ['1,299', 1299],
  ['1,299.95', 1299.95],
  ['1.299,95', 1299.95],
  ['1 299,95', 1299.95],
  ['', null],
])('parses the price %j as %j', (text, expected) => {
  expect(parsePrice(text)).toBe(expected);
});

test.each([
  ['0', undefined],
  ['about ten', 'Enter an amount, such as 12.50.'],
  ['-5', 'Enter an amount, such as 12.50.'],
  ['1000001', 'Enter an amount up to 1,000,000.'],
])('the price %j has the error %j', (text, expected) => {
  expect(getPriceError(text)).toBe(expected);
});

test('an update omits a price that is only written differently', () => {
  const initialValues = getGiftIdeaFormValues(buildGiftIdea({ priceEstimate: 12.5 }));

  const edit = planGiftIdeaUpdate('id', initialValues, {
    ...initialValues,
    price: '12,5',
    status: 'bought',
  });

  expect(edit).toEqual({
    action: 'update',
    recordType: 'giftIdeas',
    id: 'id',
    fields: { status: 'bought' },
  });
});
