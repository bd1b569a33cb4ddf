import { couldBeCalm } from '@rdt/core';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  AfterFirstFrame,
  Button,
  FormScroll,
  Hairline,
  Inline,
  SaveButton,
  Stack,
} from '@/components/ui';
import { Sheet } from '@/components/ui/Sheet';
import { useQuickReaction } from '@/hooks/reactions/use-quick-reaction';
import { useLargeText } from '@/hooks/ui/use-large-text';
import { t } from '@/lib/i18n';
import type { SheetOpening } from '@/stores/sheet-store';
import { size, space } from '@/theme';

import { MainFields, OptionalFields } from './ReactionFields';
import { SheetHeader } from './SheetHeader';

/** Enough for the trigger, score, distance and details, and no more: a thumb must reach them all. */
const HEIGHT = 740;
const SHORTEST_ROOMY_WINDOW = 500;

/** It starts to slide in with the trigger, the score and Save, and gains the rest on its way up. */
export function QuickReactionSheet(opening: SheetOpening) {
  const pressedAt = opening.locating ? opening.reaction.occurredAt : undefined;
  const { form, failure, close, save, saveForLater, saveAsCalm } = useQuickReaction(opening);
  const { height } = useWindowDimensions();
  const largeText = useLargeText();
  // Where room is scarce, only Save stays pinned, and the other two ways to save scroll.
  const cramped = largeText || height < SHORTEST_ROOMY_WINDOW;

  const later = (
    <Button variant="plain" small label={t('reactions.saveForLater')} onPress={saveForLater} />
  );
  const calm = couldBeCalm(form.values) && (
    <Button variant="soft" accent="calm" label={t('reactions.stayedCalm')} onPress={saveAsCalm} />
  );

  return (
    <Sheet label={t('reactions.sheet')} height={largeText ? height : HEIGHT} onClose={close}>
      <FormScroll contentContainerStyle={styles.fields}>
        <View style={styles.header}>
          <AfterFirstFrame>
            <SheetHeader form={form} pressedAt={pressedAt} onClose={close} />
          </AfterFirstFrame>
        </View>
        <MainFields form={form} />
        <AfterFirstFrame>
          <OptionalFields form={form} isLive={form.values.occurredAt === pressedAt} />
        </AfterFirstFrame>
        {cramped && (
          <Stack>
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
  header: { minHeight: size.target },
  fields: { paddingHorizontal: space.lg, paddingBottom: space.lg, gap: space.md },
  footer: { paddingHorizontal: space.lg, paddingTop: space.roomy, paddingBottom: space.xs },
});
