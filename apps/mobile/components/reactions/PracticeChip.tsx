import { Chip } from '@/components/ui';
import type { ReactionForm } from '@/hooks/reactions/use-reaction-form';
import { t } from '@/lib/i18n';

export function PracticeChip({ form }: { form: ReactionForm }) {
  const { isPractice } = form.values;
  return (
    <Chip
      label={t('reactions.practice')}
      selected={isPractice}
      onPress={() => form.set({ isPractice: !isPractice })}
    />
  );
}
