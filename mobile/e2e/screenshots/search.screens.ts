import { addDays } from 'date-fns/addDays';

import { createRecord } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { getVisibleText, pressButton } from '../support/controls';
import { test } from '../support/fixtures';
import { createCrowdedFamily, signInDemoOwner, LONGEST_TITLE } from '../support/sampleFamilies';

test('search in the demo family', async ({ openApp }) => {
  const page = await openApp(await signInDemoOwner());
  await pressButton(page, 'Search');
  await getVisibleText(page, 'Find anything').waitFor();
  await captureScreen(page, 'search-empty');

  await page.getByRole('searchbox').fill('rosa');
  await captureScreen(page, 'search-results');

  await page.getByRole('searchbox').fill('zebra');
  await captureScreen(page, 'search-no-results');
});

test('crowded search', async ({ openApp }) => {
  const { owner, member } = await createCrowdedFamily();
  for (let dayCount = 1; dayCount <= 12; dayCount++) {
    const start = addDays(new Date(), dayCount).toISOString();
    await createRecord(member, 'events', {
      title: LONGEST_TITLE,
      start,
      end: start,
      repeat: 'monthly',
      visibility: 'shared',
    });
  }
  const note = 'Ask at the front desk whether they still have the ski boots in size 34';
  await createRecord(owner, 'tasks', { title: 'Позвонить в прокат', note, assigneeId: owner.id });

  const page = await openApp(owner);
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill('ski');
  await getVisibleText(page, 'Events').waitFor();
  await captureScreen(page, 'search-crowded');
});
