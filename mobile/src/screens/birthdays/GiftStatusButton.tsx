import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { GiftIdea } from '../../api/types';
import { ActionSheet } from '../../components/ActionSheet';
import { Badge } from '../../components/Badge';
import { Touchable } from '../../components/Touchable';
import { useSaveEdits } from '../../hooks/useSaveEdits';
import { spacing } from '../../theme';
import { GIFT_STATUS_OPTIONS } from './giftStatusOptions';

/** A status badge that opens a sheet with the other statuses. */
export function GiftStatusButton({ giftIdea }: { giftIdea: GiftIdea }): ReactNode {
  const saveEdits = useSaveEdits();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const currentOption = GIFT_STATUS_OPTIONS[giftIdea.status];

  const actions = Object.values(GIFT_STATUS_OPTIONS)
    .filter((option) => option !== currentOption)
    .map(({ value: status, label, icon }) => ({
      label: `Mark as ${label.toLowerCase()}`,
      icon,
      onPress: () =>
        saveEdits([
          { action: 'update', recordType: 'giftIdeas', id: giftIdea.id, fields: { status } },
        ]),
    }));

  return (
    <>
      <Touchable
        aria-label={`Status of ${giftIdea.text}: ${currentOption.label}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <Badge label={currentOption.label} tone={currentOption.tone} />
      </Touchable>
      <ActionSheet
        title={giftIdea.text}
        actions={actions}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingHorizontal: spacing.row },
});
