import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MEMBER_COLOURS } from '../../theme';

/** `left` and `top` are relative to the decorated view, and `length` is in points. */
const PIECES = [
  { left: '-8%', top: '6%', length: 10, rotate: '40deg' },
  { left: '96%', top: '0%', length: 10, rotate: '-50deg' },
  { left: '-9%', top: '86%', length: 9, rotate: '-35deg' },
  { left: '16%', top: '-10%', length: 4, rotate: '0deg' },
  { left: '95%', top: '92%', length: 9, rotate: '45deg' },
  { left: '108%', top: '30%', length: 4, rotate: '0deg' },
  { left: '-14%', top: '56%', length: 4, rotate: '0deg' },
] as const;

/** Draws confetti in the member colours around `children`, without changing the layout. */
export function Confetti({ children }: PropsWithChildren): ReactNode {
  return (
    <View>
      {PIECES.map(({ left, top, length, rotate }, index) => (
        <View
          key={index}
          style={[
            styles.piece,
            { left, top, width: length, transform: [{ rotate }] },
            { backgroundColor: MEMBER_COLOURS[index]?.value },
          ]}
        />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  piece: { position: 'absolute', height: 4, borderRadius: 2 },
});
