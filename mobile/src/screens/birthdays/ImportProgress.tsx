import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Skeleton } from '../../components/Skeleton';
import type { ContactReadProgress } from '../../lib/birthdays/readContactBirthdays';
import { formatCount } from '../../lib/text/formatCount';
import { useAccent } from '../../theme';

interface Props {
  title: string;
  progress: ContactReadProgress | undefined;
}

/** Shows running counts instead of a bar, because Android reports no total number of contacts. */
export function ImportProgress({ title, progress }: Props): ReactNode {
  const accent = useAccent();
  const subtitle = progress
    ? `${formatCount(progress.birthdayCount, 'birthday')} in ${formatCount(progress.contactCount, 'contact')}`
    : 'This happens on your phone.';

  return (
    <>
      <RowGroup role="status" aria-live="polite">
        <Row
          leading={<ActivityIndicator aria-hidden color={accent} />}
          title={title}
          subtitle={subtitle}
        />
      </RowGroup>
      <Skeleton />
    </>
  );
}
