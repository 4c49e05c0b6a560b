import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePermission } from '../hooks/usePermission';
import { useServices } from '../hooks/useServices';
import type { PermissionService } from '../services/permission';
import { spacing } from '../theme';
import { Banner } from './Banner';
import { BottomBar } from './BottomBar';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { RowGroup } from './RowGroup';
import { ScrollContent } from './ScrollContent';

interface Props extends PropsWithChildren {
  service: PermissionService;
  icon: IconName;
  title: string;
  explanation: string;
  deniedTitle: string;
  deniedExplanation: string;
}

/** Explains a permission, requests it, and renders `children` once it is granted. */
export function PermissionGate({
  service,
  icon,
  title,
  explanation,
  deniedTitle,
  deniedExplanation,
  children,
}: Props): ReactNode {
  const { openSettings } = useServices();
  const { status, requestPermission } = usePermission(service);

  if (status === undefined) return null;

  if (status === 'undetermined') {
    return (
      <>
        <ScrollContent>
          <EmptyState icon={icon} title={title} message={explanation} />
          <RowGroup>
            <Row leading={<IconTile icon="checkmark-done" />} title="You choose what to import" />
            <Row leading={<IconTile icon="phone-portrait" />} title="Nothing else is uploaded" />
            <Row
              leading={<IconTile icon="shield-checkmark" />}
              title="The originals never change"
            />
          </RowGroup>
        </ScrollContent>
        <BottomBar>
          <Button label="Continue" onPress={requestPermission} />
        </BottomBar>
      </>
    );
  }

  if (status === 'denied') {
    return (
      <ScrollContent>
        <EmptyState
          icon="lock-closed"
          title={deniedTitle}
          message={deniedExplanation}
          action={{ label: 'Open settings', onPress: openSettings }}
        />
      </ScrollContent>
    );
  }

  return (
    <>
      {status === 'limited' && (
        <Banner
          icon="eye-off"
          tone="warning"
          message="Kinweek can see only the contacts you chose."
          action={{ label: 'Open settings', onPress: openSettings }}
          style={styles.banner}
        />
      )}
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
