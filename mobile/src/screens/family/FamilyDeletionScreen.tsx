import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { IconTile } from '../../components/IconTile';
import { PageHero } from '../../components/PageHero';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { useFamily, useSubscriptionStatus } from '../../hooks/useFamily';
import { useServerAction } from '../../hooks/useServerAction';
import { useToast } from '../../hooks/useToast';
import { isPremiumStatus } from '../../lib/subscription/capacity';
import { normalizeText } from '../../lib/text/normalizeText';
import { spacing } from '../../theme';

export function FamilyDeletionScreen(): ReactNode {
  const { name } = useFamily();
  const isPremium = isPremiumStatus(useSubscriptionStatus());
  const showToast = useToast();
  const { runAction, isPending } = useServerAction();
  const { control } = useForm({ defaultValues: { typedName: '' } });
  const typedName = useWatch({ control, name: 'typedName' });

  async function deleteFamily(): Promise<void> {
    if (await runAction((engine) => engine.deleteFamily(name))) {
      showToast({ message: `“${name}” has been deleted` });
    }
  }

  return (
    <Screen>
      <ScreenHeader leaveButton="close" />
      <ScrollContent contentContainerStyle={styles.content}>
        <PageHero
          title="Delete this family?"
          subtitle="Everything shared is deleted for good, and so are your personal events and birthdays. Other members keep theirs."
        >
          <IconTile icon="trash" size={76} tone="error" />
        </PageHero>
        {isPremium && (
          <Banner
            icon="card"
            tone="warning"
            message="If you pay for Plus, cancel it in your phone’s subscription settings too."
          />
        )}
        <FormTextField
          control={control}
          name="typedName"
          label={`Type “${name}” to confirm`}
          isBoxed
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
        <Button
          label="Delete everything"
          isDestructive
          isDisabled={normalizeText(typedName) !== normalizeText(name)}
          isLoading={isPending}
          onPress={deleteFamily}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
