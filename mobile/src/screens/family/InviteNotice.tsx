import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { spacing } from '../../theme';

interface Props extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
}

/** Replaces the invite code while nobody can join with it. `children` is the next action. */
export function InviteNotice({ icon, title, message, children }: Props): ReactNode {
  return (
    <Card style={styles.card}>
      <Row
        title={title}
        subtitle={message}
        leading={<IconTile icon={icon} size={38} />}
        style={styles.row}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.row },
  row: { paddingHorizontal: 0, paddingVertical: 0 },
});
