import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '../../components/Banner';
import { PageHero } from '../../components/PageHero';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionLabel } from '../../components/SectionLabel';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAppearance } from '../../hooks/useAppearance';
import { useCurrentUser } from '../../hooks/useFamily';
import { useIsOnline } from '../../hooks/useSyncStatus';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { AccountSection } from './AccountSection';
import { PhotoButton } from './PhotoButton';
import { PreferenceSections } from './PreferenceSections';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System', icon: 'phone-portrait' },
  { value: 'light', label: 'Light', icon: 'sunny' },
  { value: 'dark', label: 'Dark', icon: 'moon' },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const [appearance, setAppearance] = useAppearance();

  return (
    <Screen>
      <ScreenHeader title="Settings" />
      {!isOnline && (
        <Banner
          icon="cloud-offline"
          message="Offline · most settings need a connection"
          style={styles.banner}
        />
      )}
      <ScrollContent>
        <PageHero title={user.displayName} subtitle={user.authId}>
          <PhotoButton />
        </PageHero>
        <RowGroup style={styles.profile}>
          <Row
            title="Name and colour"
            icon="color-palette-outline"
            accessory="chevron"
            onPress={() => navigation.navigate('ProfileEditor')}
          />
        </RowGroup>
        <PreferenceSections />
        <SectionLabel title="Appearance" />
        <SegmentedControl
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={setAppearance}
        />
        <AccountSection />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  profile: { marginTop: spacing.md },
});
