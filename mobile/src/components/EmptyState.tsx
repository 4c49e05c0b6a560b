import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../theme';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface Action {
  label: string;
  icon?: IconName;
  isLoading?: boolean;
  onPress: () => void;
}

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
  secondaryAction?: Action;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  secondaryAction,
}: Props): ReactNode {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} size={76} tone={tone} />
      <Text role="heading" variant="heading" isCentred style={styles.title}>
        {title}
      </Text>
      {message !== undefined && (
        <Text tone="secondary" isCentred>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <Button {...secondaryAction} variant="text" />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: 56,
    paddingBottom: spacing.xl,
  },
  title: { marginTop: spacing.md },
  action: { minWidth: 160, marginTop: spacing.md },
});
