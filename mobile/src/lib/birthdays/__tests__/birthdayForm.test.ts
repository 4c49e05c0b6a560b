import { buildBirthday } from '../../../../test/records';
import {
  getBirthdayFormValues,
  getDayError,
  getYearError,
  planBirthdayCreation,
  planBirthdayUpdate,
} from '../birthdayForm';

const NOW = new Date(2027, 0, 13);

test.each([
  { month: 2, day: '29', year: '', expected: undefined },
  { month: 2, day: ' 29 ', year: ' 2016 ', expected: undefined },
  { month: 4, day: '07', year: '2027', expected: undefined },
  { month: 2, day: '29', year: '2015', expected: '2015 had no 29 February.' },
  { month: 4, day: '31', year: '', expected: 'That month has no day 31.' },
  { month: 4, day: '0', year: '', expected: 'Enter a day from 1 to 31.' },
  { month: 4, day: '1.5', year: '', expected: 'Enter a day from 1 to 31.' },
  { month: 4, day: '7', year: '57', expected: 'Enter a year from 1900 to 2027.' },
  { month: 4, day: '7', year: '2028', expected: 'Enter a year from 1900 to 2027.' },
])('day "$day", month $month, year "$year" has the error $expected', ({ expected, ...input }) => {
  expect(getDayError(input) ?? getYearError(input, NOW)).toBe(expected);
});

test('stores 29 February with no year unchanged', () => {
  const values = { ...getBirthdayFormValues(undefined), name: 'Leo', month: 2, day: '29' };

  expect(planBirthdayCreation('id', values)).toMatchObject({
    fields: { month: 2, day: 29, year: null },
  });
});

test('an update holds only the fields that the user changed', () => {
  const initialValues = getBirthdayFormValues(buildBirthday({ name: 'Leo', year: 2012 }));

  const edits = planBirthdayUpdate('id', initialValues, { ...initialValues, name: ' Leon ' });

  expect(edits).toEqual([
    {
      action: 'update',
      recordType: 'birthdays',
      id: 'id',
      fields: { name: 'Leon' },
    },
  ]);
});

test.each([{ shared: false }, { linkedUserId: 'tom' }])(
  'the restriction %j is a separate edit, which a conflict on the name cannot refuse',
  (restriction) => {
    const initialValues = getBirthdayFormValues(buildBirthday({ name: 'Leo' }));
    const options = { ...initialValues.options, ...restriction };

    const edits = planBirthdayUpdate('id', initialValues, {
      ...initialValues,
      name: 'Tom',
      options,
    });

    expect(edits.map(({ fields }) => fields)).toEqual([restriction, { name: 'Tom' }]);
  },
);
