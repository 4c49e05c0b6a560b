import { memo, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { Member } from '../api/types';
import { useMemberPhoto } from '../hooks/useMemberPhoto';
import { FORMER_MEMBER_COLOUR, getInitialStyle, ON_MEMBER_COLOUR } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  /** Undefined for a former member. */
  member: Member | undefined;
  size?: number;
}

/** A member's photo or initial. Decorative: the row that contains it names the member. */
export const Avatar = memo(function Avatar({ member, size = 26 }: Props): ReactNode {
  const photo = useMemberPhoto(member);
  const [initial] = member?.displayName.trim().normalize().toUpperCase() ?? '';
  const colour = member?.colour ?? FORMER_MEMBER_COLOUR;
  const shape = { width: size, height: size, borderRadius: size / 2 };

  return (
    <View aria-hidden style={[styles.circle, shape, { backgroundColor: colour }]}>
      {initial ? (
        <Text allowFontScaling={false} colour={ON_MEMBER_COLOUR} style={getInitialStyle(size)}>
          {initial}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} colour={ON_MEMBER_COLOUR} />
      )}
      {photo && (
        <Image
          testID="member-photo"
          source={photo}
          style={[styles.photo, shape, { borderColor: colour }]}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
  photo: { position: 'absolute', borderWidth: 2 },
});
