import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GiftIdea } from '../../api/types';
import { PendingBadge } from '../../components/PendingBadge';
import { Row } from '../../components/Row';
import { getDeleteActionProps, SwipeToDelete } from '../../components/SwipeToDelete';
import { Text } from '../../components/Text';
import { useFormats } from '../../hooks/useFormats';
import { spacing } from '../../theme';
import { GiftStatusButton } from './GiftStatusButton';
import { useDeleteGiftIdea } from './useDeleteGiftIdea';

export function GiftIdeaRow({ giftIdea }: { giftIdea: GiftIdea }): ReactNode {
  const navigation = useNavigation();
  const { formatMoney } = useFormats();
  const deleteGiftIdea = useDeleteGiftIdea();
  const { id, birthdayId, text, priceEstimate } = giftIdea;
  const handleDelete = (): Promise<void> => deleteGiftIdea(giftIdea);

  return (
    <SwipeToDelete recordId={id} onDelete={handleDelete}>
      <View style={styles.container}>
        <Row
          {...getDeleteActionProps(handleDelete)}
          title={text}
          subtitle={
            <View style={styles.details}>
              {priceEstimate !== null && (
                <Text variant="secondary" isTabular>
                  {formatMoney(priceEstimate)}
                </Text>
              )}
              <PendingBadge recordType="giftIdeas" id={id} />
            </View>
          }
          onPress={() => navigation.navigate('GiftIdeaEditor', { birthdayId, giftIdeaId: id })}
          style={styles.row}
        />
        <GiftStatusButton giftIdea={giftIdea} />
      </View>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row' },
  row: { flex: 1, paddingRight: 0 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
