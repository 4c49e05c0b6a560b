import type { ReactNode } from 'react';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';
import type { SheetProps } from './SheetPanel';

interface Action {
  label: string;
  subtitle?: string;
  icon?: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface Props extends Pick<SheetProps, 'title' | 'isOpen' | 'onClose'> {
  actions: readonly Action[];
}

/** A sheet of actions. Choosing one calls `onClose` and then its `onPress`. */
export function ActionSheet({ actions, ...sheetProps }: Props): ReactNode {
  return (
    <Sheet {...sheetProps} closeLabel="Cancel">
      <RowGroup>
        {actions.map(({ label, subtitle, icon, isDestructive, onPress }) => (
          <Row
            key={label}
            aria-label={label}
            accessibilityHint={subtitle}
            title={label}
            subtitle={subtitle}
            tone={isDestructive ? 'error' : 'text'}
            leading={
              icon && <IconTile icon={icon} size={36} tone={isDestructive ? 'error' : 'accent'} />
            }
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
