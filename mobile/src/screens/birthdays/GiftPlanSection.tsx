import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';

import type { Birthday } from '../../api/types';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { useCurrentUser } from '../../hooks/useFamily';
import { useFormats } from '../../hooks/useFormats';
import { useRecords } from '../../hooks/useRecords';
import { getGiftPlan } from '../../lib/birthdays/giftPlan';
import { GiftAudienceNote } from './GiftAudienceNote';
import { GiftIdeaRow } from './GiftIdeaRow';

export function GiftPlanSection({ birthday }: { birthday: Birthday }): ReactNode {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { formatMoney } = useFormats();
  const giftIdeas = useRecords('giftIdeas');
  const { planned, given, totalPrice } = useMemo(
    () => getGiftPlan(giftIdeas, birthday.id),
    [giftIdeas, birthday.id],
  );

  if (birthday.linkedUserId === user.id) {
    return (
      <>
        <SectionLabel title="Gift ideas" />
        <RowGroup>
          <Row
            leading={<IconTile icon="eye-off" size={36} />}
            title="No peeking"
            subtitle="Gift ideas for you stay hidden."
          />
        </RowGroup>
      </>
    );
  }

  return (
    <>
      <SectionLabel
        title="Gift ideas"
        detail={totalPrice === null ? undefined : `About ${formatMoney(totalPrice)}`}
      />
      <GiftAudienceNote birthday={birthday} />
      <RowGroup>
        {planned.map((giftIdea) => (
          <GiftIdeaRow key={giftIdea.id} giftIdea={giftIdea} />
        ))}
        <Row
          aria-label="Add gift idea"
          icon="add-circle"
          title="Add gift idea"
          tone="accent"
          onPress={() => navigation.navigate('GiftIdeaEditor', { birthdayId: birthday.id })}
        />
      </RowGroup>
      {given.length > 0 && (
        <>
          <SectionLabel title="Given before" />
          <RowGroup>
            {given.map((giftIdea) => (
              <GiftIdeaRow key={giftIdea.id} giftIdea={giftIdea} />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
