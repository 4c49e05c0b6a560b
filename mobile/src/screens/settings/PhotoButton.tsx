import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ActionSheet } from '../../components/ActionSheet';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useCurrentUser, useMember } from '../../hooks/useFamily';
import { useAccent, usePalette } from '../../theme';
import { useProfilePhoto } from './useProfilePhoto';

const BADGE_SIZE = 34;

/** The user's avatar, as a button that changes its photo. */
export function PhotoButton(): ReactNode {
  const user = useCurrentUser();
  const member = useMember(user.id);
  const palette = usePalette();
  const accent = useAccent();
  const { choosePhoto, removePhoto, isPending } = useProfilePhoto();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasPhoto = user.photoVersion !== null;

  return (
    <View>
      <Touchable
        aria-label={hasPhoto ? 'Change photo' : 'Add photo'}
        aria-busy={isPending}
        disabled={isPending}
        onPress={hasPhoto ? () => setIsSheetOpen(true) : choosePhoto}
      >
        <Avatar member={member} size={84} />
        <View style={[styles.badge, { backgroundColor: accent, borderColor: palette.background }]}>
          {isPending ? (
            <ActivityIndicator aria-hidden color={palette.onAccent} />
          ) : (
            <Icon name="camera" size={16} tone="onAccent" />
          )}
        </View>
      </Touchable>
      <ActionSheet
        title="Profile photo"
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        actions={[
          { label: 'Choose a new photo', icon: 'image', onPress: choosePhoto },
          { label: 'Remove photo', icon: 'trash', isDestructive: true, onPress: removePhoto },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: -5,
    bottom: -3,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
    borderWidth: 3,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
