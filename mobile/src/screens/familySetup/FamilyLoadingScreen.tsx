import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LoadGate } from '../../components/LoadGate';
import { Mark } from '../../components/Mark';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { spacing } from '../../theme';
import { AccountMenu } from './AccountMenu';

/** Shown from sign-in until the first sync page has brought the family. */
export function FamilyLoadingScreen(): ReactNode {
  return (
    <Screen>
      <View style={styles.header}>
        <Mark size={40} />
        <AccountMenu />
      </View>
      <ScrollContent>
        <LoadGate />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
