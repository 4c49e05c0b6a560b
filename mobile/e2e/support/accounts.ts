import { randomUUID } from 'node:crypto';

import { fetchLatestCode } from '../../dev/devMail';
import type {
  CreateFields,
  Family,
  Member,
  RecordOf,
  RecordType,
  UpdateFields,
} from '../../src/api/types';
import { RECORD_RULES } from '../../src/sync/recordTypes';
import { MEMBER_COLOURS } from '../../src/theme/palettes';
import { API_URL } from './addresses';

export interface Account {
  id: string;
  email: string;
  token: string;
  familyId?: string;
}

/** Calls the API as `account` and returns the JSON body. Throws on an error status. */
export async function callApi(
  account: Partial<Account>,
  method: string,
  path: string,
  body?: object,
) {
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(account.token && { Authorization: `Bearer ${account.token}` }),
      ...(account.familyId && { 'X-Family-Id': account.familyId }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return text === '' ? undefined : JSON.parse(text);
}

export function createEmail() {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

export async function createAccount(email = createEmail()): Promise<Account> {
  await callApi({}, 'POST', '/auth/code', { email });
  const code = await fetchLatestCode(API_URL, email);
  const { token, user } = await callApi({}, 'POST', '/auth/verify', { email, code });
  return { id: user.id, email, token, familyId: user.familyId ?? undefined };
}

/** Creates the family "Home" with its owner Maya. */
export async function createFamily(name = 'Home') {
  const account = await createAccount();
  const body = { name, displayName: 'Maya', colour: MEMBER_COLOURS[0].value };
  const family: Family = await callApi(account, 'POST', '/families', body);
  return { family, owner: { ...account, familyId: family.id } };
}

export async function joinFamily(
  family: Family,
  displayName = 'Tom',
  colour: string = MEMBER_COLOURS[1].value,
): Promise<Account> {
  const account = await createAccount();
  await callApi(account, 'POST', '/families/join', {
    code: family.inviteCode,
    displayName,
    colour,
  });
  return { ...account, familyId: family.id };
}

export function addChild(owner: Account, displayName: string, colour: string): Promise<Member> {
  return callApi(owner, 'POST', '/family/children', { displayName, colour });
}

export async function grantPremium(owner: Account, expiresAt = '2100-01-01T00:00:00Z') {
  const purchase = { productId: 'kinweek_plus_yearly', expiresAt };
  const { receipt } = await callApi({}, 'POST', '/dev/store/receipts', purchase);
  await callApi(owner, 'POST', '/billing/purchases', { receipt });
}

export function createRecord<Type extends RecordType>(
  account: Account,
  recordType: Type,
  fields: CreateFields<Type>,
): Promise<RecordOf<Type>> {
  const { path } = RECORD_RULES[recordType];
  return callApi(account, 'POST', path, { id: randomUUID(), updatedAt: new Date(), ...fields });
}

export function updateRecord<Type extends RecordType>(
  account: Account,
  recordType: Type,
  id: string,
  fields: UpdateFields<Type>,
): Promise<RecordOf<Type>> {
  const { path } = RECORD_RULES[recordType];
  return callApi(account, 'PATCH', `${path}/${id}`, { ...fields, updatedAt: new Date() });
}
