import { isCalm } from '@rdt/core';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  Button,
  FormScroll,
  Hairline,
  IconButton,
  Inline,
  SaveButton,
  Sheet,
  Stack,
  Text,
} from '@/components/ui';
import { useDogById } from '@/hooks/dogs/use-dogs';
import { useQuickReaction } from '@/hooks/reactions/use-quick-reaction';
import { useToday } from '@/hooks/time/use-clock';
import { useLargeText } from '@/hooks/ui/use-large-text';
import { t } from '@/lib/i18n';
import { formatDayAndTime } from '@/lib/i18n/format';
import type { SheetOpening } from '@/stores/sheet-store';
import { space } from '@/theme';

import { ReactionFields } from './ReactionFields';

/** Low enough that the trigger chips are within a thumb's reach on a tall phone. */
const HEIGHT = 660;
const SHORTEST_ROOMY_WINDOW = 500;

export function QuickReactionSheet(opening: SheetOpening) {
  const { reaction, locating } = opening;
  const { form, failure, close, save, saveForLater, saveAsCalm } = useQuickReaction(opening);
  const dog = useDogById(reaction.dogId);
  const today = useToday();
  const { height } = useWindowDimensions();
  const largeText = useLargeText();
  // Where room is scarce, only Save stays pinned, and the other two ways to save scroll.
  const cramped = largeText || height < SHORTEST_ROOMY_WINDOW;

  const later = (
    <Button variant="plain" small label={t('reactions.saveForLater')} onPress={saveForLater} />
  );
  // Beside Save, it would be one slip from overwriting a reaction that the owner has described.
  const { score, scoreSource, recoveryMinutes } = form.values;
  const couldBeCalm = recoveryMinutes === null && (scoreSource === 'preset' || isCalm(score));
  const calm = couldBeCalm && (
    <Button variant="soft" accent="calm" label={t('reactions.stayedCalm')} onPress={saveAsCalm} />
  );

  return (
    <Sheet label={t('reactions.sheet')} height={largeText ? height : HEIGHT} onClose={close}>
      <FormScroll contentContainerStyle={styles.fields}>
        <Inline gap="none" style={styles.header}>
          <Inline wrap fill gap="none" style={styles.titles}>
            <Text variant="heading" heading={1} style={styles.name}>
              {dog.name}
            </Text>
            <Text variant="detail" tone="secondary">
              {formatDayAndTime(form.values.occurredAt, today)}
            </Text>
          </Inline>
          <IconButton icon="close" tone="secondary" label={t('common.close')} onPress={close} />
        </Inline>
        <ReactionFields form={form} pressedAt={locating ? reaction.occurredAt : undefined} />
        {cramped && (
          <Stack style={styles.otherWays}>
            {calm}
            {later}
          </Stack>
        )}
      </FormScroll>
      <Hairline />
      <Stack gap="xs" style={styles.footer}>
        <SaveButton
          onPress={save}
          failure={failure}
          errors={form.errors}
          layout={(button) =>
            cramped ? (
              button
            ) : (
              <View>
                <Inline>
                  {calm}
                  <Stack fill>{button}</Stack>
                </Inline>
                {later}
              </View>
            )
          }
        />
      </Stack>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  header: { marginRight: -space.md, marginBottom: space.xs },
  titles: { alignItems: 'baseline', columnGap: space.sm },
  name: { flexShrink: 1 },
  otherWays: { marginTop: space.lg },
  footer: { paddingHorizontal: space.lg, paddingTop: space.roomy, paddingBottom: space.xs },
});
