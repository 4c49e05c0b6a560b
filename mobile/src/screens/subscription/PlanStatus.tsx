import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { useFamily, useSubscriptionStatus } from '../../hooks/useFamily';
import { useFormats } from '../../hooks/useFormats';

/** The status of a current or past subscription. Renders nothing if there never was one. */
export function PlanStatus(): ReactNode {
  const status = useSubscriptionStatus();
  const { premiumUntil } = useFamily();
  const formats = useFormats();
  if (status === 'none' || premiumUntil === null) return null;

  const date = formats.formatFullDate(new Date(premiumUntil));
  const contentByStatus = {
    active: {
      icon: 'checkmark-circle',
      tone: 'success',
      title: 'Plus is active',
      subtitle: `Until ${date}`,
    },
    grace: {
      icon: 'time',
      tone: 'warning',
      title: 'Renewal due',
      subtitle: `Plus ran out on ${date}. It keeps working for 3 days after that.`,
    },
    expired: {
      icon: 'alert-circle',
      tone: 'error',
      title: 'Plus has expired',
      subtitle: `It ended on ${date}. You keep everything, but can’t add past the free limits.`,
    },
  } as const;
  const { icon, tone, title, subtitle } = contentByStatus[status];

  return (
    <Card>
      <Row
        title={title}
        subtitle={subtitle}
        leading={<IconTile icon={icon} tone={tone} size={38} />}
      />
    </Card>
  );
}
