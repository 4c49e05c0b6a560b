import { expect } from '@playwright/test';

import { MEMBER_COLOURS } from '../../src/theme/palettes';
import {
  addChild,
  createAccount,
  createFamily,
  type Account,
  grantPremium,
  joinFamily,
} from './accounts';

/** Signs in the owner of the dev server's demo family. Tests share that family, so they do not change it. */
export async function signInDemoOwner() {
  let account!: Account;
  // A sign-in from another worker consumes this worker's code.
  await expect(async () => {
    account = await createAccount('maya@example.com');
  }).toPass({ timeout: 20_000 });
  return account;
}

export const LONGEST_TITLE =
  'Parent-teacher conference about the extraordinarily long international ski trips';

const CHILD_NAMES = ['Александра', '美咲', 'محمد', 'Σοφία', 'Nguyễn Thị Hương', 'अनन्या'];

/** Creates a premium family of 8 members with long and non-Latin names. */
export async function createCrowdedFamily() {
  const { family, owner } = await createFamily('The Featherstonehaugh-Okonkwo household');
  await grantPremium(owner);
  const member = await joinFamily(family, 'Maximilian Alexander Featherstonehaugh');
  const memberIds = [owner.id, member.id];
  for (const [index, name] of CHILD_NAMES.entries()) {
    const child = await addChild(owner, name, MEMBER_COLOURS[index + 2]!.value);
    memberIds.push(child.id);
  }
  return { family, owner, member, memberIds };
}
