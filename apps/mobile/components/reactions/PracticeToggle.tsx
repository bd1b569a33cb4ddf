import { StyleSheet } from 'react-native';

import { Icon, Tappable, Text } from '@/components/ui';
import type { ReactionForm } from '@/hooks/reactions/use-reaction-form';
import { t } from '@/lib/i18n';
import { size, space } from '@/theme';

/** A tick box and not a chip, so that it is not taken for a trigger. */
export function PracticeToggle({ form }: { form: ReactionForm }) {
  const { isPractice } = form.values;
  const tone = isPractice ? 'tint' : 'secondary';
  return (
    <Tappable
      label={t('reactions.practice')}
      selected={isPractice}
      onPress={() => form.set({ isPractice: !isPractice })}
      style={styles.toggle}
    >
      <Icon
        name={isPractice ? 'checkbox-marked' : 'checkbox-blank-outline'}
        tone={tone}
        size={size.smallIcon}
      />
      <Text variant="detailStrong" tone={tone}>
        {t('reactions.practice')}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
