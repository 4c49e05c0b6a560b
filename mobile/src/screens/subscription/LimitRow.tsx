import type { ReactNode } from 'react';

import { Text } from '../../components/Text';
import { useCapacity } from '../../hooks/useCapacity';
import type { LimitName } from '../../lib/subscription/capacity';
import { ComparisonRow } from './ComparisonRow';

interface Props {
  title: string;
  limitName: LimitName;
}

export function LimitRow({ title, limitName }: Props): ReactNode {
  const { usedCount, freeLimit, isFull } = useCapacity(limitName);
  const usage = isFull ? `${usedCount} in use · full` : `${usedCount} in use`;

  return (
    <ComparisonRow
      label={`${title}, ${usage}. Free: ${freeLimit}. Plus: unlimited.`}
      title={title}
      subtitle={
        <Text variant="secondary" tone={isFull ? 'warning' : 'secondary'}>
          {usage}
        </Text>
      }
      freeCell={
        <Text tone="secondary" isTabular isInGrid>
          {freeLimit}
        </Text>
      }
      plusCell={
        <Text tone="accent" weight="semibold" isInGrid>
          Unlimited
        </Text>
      }
    />
  );
}
