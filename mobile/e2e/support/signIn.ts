import type { Page } from '@playwright/test';

import { fetchLatestCode } from '../../dev/devMail';
import { API_URL } from './addresses';
import { pressButton } from './controls';

/** Requests a code for the typed address, and enters the one that was mailed to `email`. */
export async function submitMailedCode(page: Page, email: string) {
  await pressButton(page, 'Send code');
  const codeField = page.getByLabel('6-digit code');
  await codeField.waitFor();
  await codeField.fill(await fetchLatestCode(API_URL, email));
}
