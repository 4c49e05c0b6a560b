import type { ReactNode } from 'react';

import { Icon } from '../../components/Icon';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { ComparisonRow } from './ComparisonRow';
import { LimitRow } from './LimitRow';

const COMMON_FEATURES = ['Events and tasks', 'Works offline'];

export function PlanComparison(): ReactNode {
  return (
    <RowGroup>
      <ComparisonRow
        label="Free compared with Plus"
        freeCell={
          <Text tone="secondary" weight="semibold" isInGrid>
            Free
          </Text>
        }
        plusCell={
          <Text tone="accent" weight="semibold" isInGrid>
            Plus
          </Text>
        }
      />
      <LimitRow title="Family members" limitName="members" />
      <LimitRow title="Shopping lists" limitName="lists" />
      <LimitRow title="Birthdays" limitName="birthdays" />
      {COMMON_FEATURES.map((title) => (
        <ComparisonRow
          key={title}
          label={`${title}: in both plans`}
          title={title}
          freeCell={<Icon name="checkmark" />}
          plusCell={<Icon name="checkmark" tone="accent" />}
        />
      ))}
    </RowGroup>
  );
}
