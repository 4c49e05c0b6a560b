import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactNode } from 'react';

import { useToneColour, type Tone } from '../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** A computed colour, such as a tint. Overrides `tone`. */
  colour?: string;
}

/** A decorative icon. The control or row that contains it carries the accessible label. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  tone = 'secondary',
  colour,
}: Props): ReactNode {
  const toneColour = useToneColour(tone);
  return <Ionicons aria-hidden name={name} size={size} color={colour ?? toneColour} />;
});
