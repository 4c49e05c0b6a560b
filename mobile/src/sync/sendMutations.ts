import type { Client } from 'openapi-fetch';

import { NetworkError } from '../api/errors';
import { unwrapResponse, type ApiResult } from '../api/unwrapResponse';
import type { Mutation } from './mutation';
import { type AnyRecord, type Fields, RECORD_RULES } from './recordTypes';

interface RecordOperation {
  parameters: { query?: { updatedAt: string } };
  requestBody?: { content: { 'application/json': Fields } };
  responses: { 200: { content: { 'application/json': AnyRecord } } };
}

/** The shape that the routes of all record types share. RecordEdit types the bodies. */
export type RecordPaths = Record<string, Record<'post' | 'patch' | 'delete', RecordOperation>>;

function buildCreateBody({ id, fields, updatedAt }: Mutation): Fields {
  return { ...fields, id, updatedAt };
}

function requestMutation(
  api: Client<RecordPaths>,
  mutation: Mutation,
): Promise<ApiResult<AnyRecord>> {
  const { action, recordType, id, fields, updatedAt } = mutation;
  const { path } = RECORD_RULES[recordType];
  switch (action) {
    case 'create':
      return api.POST(path, { body: buildCreateBody(mutation) });
    case 'update':
      return api.PATCH(`${path}/${id}`, { body: { ...fields, updatedAt } });
    case 'delete':
      return api.DELETE(`${path}/${id}`, { params: { query: { updatedAt } } });
    case 'restore':
      return api.POST(`${path}/${id}/restore`, { params: { query: { updatedAt } } });
  }
}

/** Sends `mutation`. Returns the server's record, if the route returns one. */
export async function sendMutation(
  api: Client<RecordPaths>,
  mutation: Mutation,
): Promise<AnyRecord | undefined> {
  const record: AnyRecord | undefined = await unwrapResponse(requestMutation(api, mutation));
  const isExpected = mutation.action === 'delete' ? !record : record?.id === mutation.id;
  if (!isExpected) {
    throw new NetworkError(
      `Response to ${mutation.action} of ${mutation.id} is not an API response`,
    );
  }
  return record;
}

export async function sendEventBatch(
  api: Client<RecordPaths>,
  creates: readonly Mutation[],
): Promise<void> {
  await unwrapResponse(
    api.POST('/events/batch', { body: { events: creates.map(buildCreateBody) } }),
  );
}
