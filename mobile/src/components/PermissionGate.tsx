import { useCallback, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useForegroundEffect } from '../hooks/useForegroundEffect';
import { useServices } from '../hooks/useServices';
import type { PermissionService, PermissionStatus } from '../services/permission';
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

/**
 * Explains a permission, requests it, and renders `children` once it is granted.
 * It reads the status again when the user returns from the system settings.
 */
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
  const [status, setStatus] = useState<PermissionStatus>();

  const refreshStatus = useCallback(() => {
    service.getPermission().then(setStatus, () => setStatus('denied'));
  }, [service]);
  useEffect(refreshStatus, [refreshStatus]);
  useForegroundEffect(refreshStatus);

  function requestPermission(): void {
    // iOS can report a refusal as an error.
    service.requestPermission().then(setStatus, refreshStatus);
  }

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
