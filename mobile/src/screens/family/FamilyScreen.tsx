import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconTile } from '../../components/IconTile';
import { LoadGate } from '../../components/LoadGate';
import { RoundButton } from '../../components/RoundButton';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { TabHeader } from '../../components/TabHeader';
import { Text } from '../../components/Text';
import { useFamily, useSubscriptionStatus } from '../../hooks/useFamily';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { countCodePoints } from '../../lib/text/textLimits';
import { spacing } from '../../theme';
import { InviteCard } from './InviteCard';
import { MemberList } from './MemberList';

const MAX_LARGE_TITLE_LENGTH = 16;
const PLAN_LABELS = { none: 'Free', active: 'Plus', grace: 'Renewal due', expired: 'Expired' };

export function FamilyScreen(): ReactNode {
  const navigation = useNavigation();
  const family = useFamily();
  const subscriptionStatus = useSubscriptionStatus();
  const refreshControl = useRefreshControl();

  return (
    <Screen>
      <TabHeader
        offlineHint="family changes need a connection"
        title={
          countCodePoints(family.name) > MAX_LARGE_TITLE_LENGTH ? (
            <Text role="heading" variant="heading" numberOfLines={2}>
              {family.name}
            </Text>
          ) : (
            family.name
          )
        }
        actions={
          <RoundButton
            icon="settings-outline"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        }
      />
      <ScrollContent refreshControl={refreshControl} contentContainerStyle={styles.content}>
        <LoadGate>
          <MemberList />
        </LoadGate>
        <InviteCard />
        <RowGroup>
          <Row
            title="Recent activity"
            leading={<IconTile icon="pulse" />}
            accessory="chevron"
            onPress={() => navigation.navigate('Activity')}
          />
          <Row
            title="Import and subscribe"
            leading={<IconTile icon="cloud-download" />}
            accessory="chevron"
            onPress={() => navigation.navigate('CalendarSources')}
          />
          <Row
            title="Subscription"
            value={PLAN_LABELS[subscriptionStatus]}
            leading={<IconTile icon="sparkles" />}
            accessory="chevron"
            onPress={() => navigation.navigate('Subscription')}
          />
          <Row
            title="Manage family"
            leading={<IconTile icon="people" />}
            accessory="chevron"
            onPress={() => navigation.navigate('FamilySettings')}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
