import type { CreateFields, RecordOf, RecordType, UpdateFields } from '../../api/types';

type EditOf<Type extends RecordType> = { recordType: Type; id: string } & (
  | { action: 'create'; fields: CreateFields<Type> }
  | { action: 'update'; fields: UpdateFields<Type> }
  | { action: 'delete' }
);

interface RestoreOf<Type extends RecordType> {
  action: 'restore';
  recordType: Type;
  id: string;
  /** The record as it was before its deletion; shown until the server confirms the restore. */
  record: RecordOf<Type>;
}

/** One change to one record. Pure modules plan edits, and the sync engine stores and sends them. */
export type RecordEdit = (
  | { [Type in RecordType]: EditOf<Type> }[RecordType]
  | RestoreOf<'listItems'>
  | RestoreOf<'giftIdeas'>
) & {
  /** The id of a queued create or of the preceding edit, whose refusal drops this edit too. */
  dependsOnId?: string;
};
