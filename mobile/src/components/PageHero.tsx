import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  title: string;
  subtitle: string;
}

/** The centred top of a page: a picture (`children`), the page title and a line below it. */
export function PageHero({ title, subtitle, children }: Props): ReactNode {
  return (
    <View style={styles.hero}>
      {children}
      <Text role="heading" variant="pageTitle" isCentred style={[styles.text, styles.title]}>
        {title}
      </Text>
      <Text tone="secondary" isCentred style={styles.text}>
        {subtitle}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.xs },
  text: { alignSelf: 'stretch' },
  title: { marginTop: spacing.sm },
});
