import { useState } from 'react';
import type { ReactNode } from 'react';

import { describeRepeat } from '../../lib/calendar/describeRepeat';
import type { RepeatRule } from '../../lib/calendar/recurrence';
import { REPEAT_PRESETS } from '../../lib/events/repeatRule';
import { hasChangedFields } from '../../lib/records/pickChangedFields';
import type { IconName } from '../Icon';
import { OptionRow } from '../OptionRow';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Sheet } from '../Sheet';
import { CustomRepeatFields } from './CustomRepeatFields';
import type { RepeatFieldProps } from './CustomRepeatFields';

/** A row that shows a repeat rule and opens a sheet with the presets and the custom fields. */
export function RepeatRow({
  icon,
  ...fieldProps
}: RepeatFieldProps & { icon?: IconName }): ReactNode {
  const { rule, onChange } = fieldProps;
  const [isOpen, setIsOpen] = useState(false);
  const [showsCustomFields, setShowsCustomFields] = useState(false);
  const description = describeRepeat(rule);
  const selectedPreset = REPEAT_PRESETS.find((preset) => !hasChangedFields(preset, rule));

  function openSheet(): void {
    setShowsCustomFields(false);
    setIsOpen(true);
  }

  function selectPreset(preset: RepeatRule): void {
    setIsOpen(false);
    onChange(preset);
  }

  function showCustomFields(): void {
    setShowsCustomFields(true);
    if (rule.repeat === 'none') onChange({ ...rule, repeat: 'weekly' });
  }

  return (
    <>
      <Row
        title="Repeat"
        icon={icon}
        aria-label={`Repeat, ${description}`}
        value={description}
        accessory="selector"
        onPress={openSheet}
      />
      <Sheet title="Repeat" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {showsCustomFields ? (
          <CustomRepeatFields {...fieldProps} />
        ) : (
          <RowGroup role="radiogroup">
            {REPEAT_PRESETS.map((preset) => {
              const title = describeRepeat(preset);
              return (
                <OptionRow
                  key={title}
                  title={title}
                  isSelected={preset === selectedPreset}
                  onPress={() => selectPreset(preset)}
                />
              );
            })}
            <OptionRow
              title="Custom"
              subtitle={selectedPreset ? 'Choose weekdays or another interval' : description}
              accessory="chevron"
              isSelected={!selectedPreset}
              onPress={showCustomFields}
            />
          </RowGroup>
        )}
      </Sheet>
    </>
  );
}
