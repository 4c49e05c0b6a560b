import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { RecordType } from '../api/types';
import { useEngine } from '../store/EngineProvider';
import { getRecordRoute } from '../navigation/getRecordRoute';
import { useToast } from './useToast';

type OpenRecord = (recordType: RecordType, id: string, occurrenceStart?: string) => void;

/** Returns a function that pushes the screen of a record, or says that the record is gone. */
export function useOpenRecord(): OpenRecord {
  const navigation = useNavigation();
  const engine = useEngine();
  const showToast = useToast();

  return useCallback(
    (recordType, id, occurrenceStart) => {
      const record = engine.getRecord(recordType, id);
      if (!record) {
        showToast({ message: 'This is no longer available.' });
        return;
      }
      // A push keeps the draft of an open editor; `navigate` would replace its parameters.
      const { name, params } = getRecordRoute(recordType, record, occurrenceStart);
      navigation.dispatch(StackActions.push(name, params));
    },
    [engine, navigation, showToast],
  );
}
