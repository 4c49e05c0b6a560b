import type { ReactNode } from 'react';

import { Text } from '../../components/Text';
import type { TextSegment } from '../../lib/search/splitByMatches';
import type { TextVariant, Tone } from '../../theme';

interface Props {
  segments: readonly TextSegment[];
  variant: TextVariant;
  matchTone: Tone;
  numberOfLines?: number;
}

export function HighlightedText({ segments, variant, matchTone, numberOfLines }: Props): ReactNode {
  return (
    <Text variant={variant} numberOfLines={numberOfLines}>
      {segments.map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text key={index} variant={variant} weight="bold" tone={matchTone}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
