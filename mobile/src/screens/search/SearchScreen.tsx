import { useCallback, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput as NativeTextInput } from 'react-native';

import { Card } from '../../components/Card';
import { ClearButton } from '../../components/ClearButton';
import { Icon } from '../../components/Icon';
import { KeyboardSpacer } from '../../components/KeyboardSpacer';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/Screen';
import { TextInput } from '../../components/TextInput';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { ScreenProps } from '../../navigation/types';
import { AreaContext, sizes, spacing } from '../../theme';
import { SearchResults } from './SearchResults';

export function SearchScreen({ navigation, route }: ScreenProps<'Search'>): ReactNode {
  const scope = route.params?.scope;
  const inputRef = useRef<NativeTextInput>(null);
  const [query, setQuery] = useState('');
  // The screen renders before the records are indexed, and each keystroke before its results.
  const debouncedQuery = useDebouncedValue<string | null>(query, 0, null);

  const clearQuery = useCallback(() => {
    setQuery('');
    inputRef.current?.focus();
  }, []);

  return (
    <AreaContext value={scope ?? 'calendar'}>
      <Screen>
        <View style={styles.header}>
          <RoundButton icon="chevron-back" label="Back" onPress={navigation.goBack} />
          <Card style={styles.field}>
            <Icon name="search" size={18} />
            <TextInput
              ref={inputRef}
              role="searchbox"
              label="Search"
              placeholder={scope ? 'Search birthdays' : 'Search'}
              autoFocus
              autoCapitalize="none"
              autoCorrect={false}
              returnKeyType="search"
              value={query}
              onChangeText={setQuery}
              style={styles.input}
            />
            {query !== '' && <ClearButton label="Clear search" onPress={clearQuery} />}
          </Card>
        </View>
        {debouncedQuery !== null && (
          <SearchResults query={debouncedQuery} scope={scope} onClearQuery={clearQuery} />
        )}
        <KeyboardSpacer />
      </Screen>
    </AreaContext>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingLeft: spacing.row,
    paddingRight: spacing.lg,
    paddingVertical: spacing.sm - 1,
  },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.row,
    borderRadius: sizes.touchTarget,
  },
  input: { flex: 1, minWidth: 0, minHeight: sizes.touchTarget },
});
