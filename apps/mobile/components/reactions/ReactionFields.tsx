import { CATEGORY_TRAITS, isCalm } from '@rdt/core';

import { Field, Labelled, Stack } from '@/components/ui';
import { useDogById } from '@/hooks/dogs/use-dogs';
import type { ReactionForm } from '@/hooks/reactions/use-reaction-form';
import { useSuggestions } from '@/hooks/reactions/use-suggestions';
import { t } from '@/lib/i18n';

import { BehavioursField } from './BehavioursField';
import { DetailField } from './DetailField';
import { DistanceChips } from './DistanceChips';
import { RecoveryField } from './RecoveryField';
import { ScoreField } from './ScoreField';
import { TriggerChips } from './TriggerChips';

/** All that a log needs. */
export function MainFields({ form: { values, set } }: { form: ReactionForm }) {
  return (
    <Stack>
      <TriggerChips
        value={values.triggerCategory}
        onChange={(triggerCategory) => set({ triggerCategory })}
      />
      <ScoreField
        score={values.score}
        scoreSource={values.scoreSource}
        onChange={(score) => set({ score, scoreSource: 'chosen' })}
      />
    </Stack>
  );
}

/** The rest, the most useful first. `isLive` is for a reaction that is logged as it happens. */
export function OptionalFields({ form, isLive }: { form: ReactionForm; isLive?: boolean }) {
  const { values, errors, set } = form;
  const { triggerCategory: category, score } = values;
  const suggestions = useSuggestions(useDogById(values.dogId));
  const { distanceMatters } = CATEGORY_TRAITS[category];
  const distance = (
    <Labelled label={t('reactions.distance')}>
      <DistanceChips
        value={values.distanceBand}
        onChange={(distanceBand) => set({ distanceBand })}
      />
    </Labelled>
  );

  return (
    <Stack gap="lg">
      {distanceMatters && distance}
      <DetailField
        key={category}
        value={values.triggerDetail}
        suggestions={suggestions.details(category)}
        error={errors.triggerDetail}
        onChange={(triggerDetail) => set({ triggerDetail })}
      />
      <BehavioursField
        value={values.behaviours}
        suggestions={suggestions.behaviours(category)}
        error={errors.behaviours}
        onChange={(behaviours) => set({ behaviours })}
      />
      <RecoveryField
        value={values.recoveryMinutes}
        invalid={errors.recoveryMinutes !== undefined}
        hint={isLive && !isCalm(score) ? t('reactions.recovery.hint') : undefined}
        onChange={(recoveryMinutes) => set({ recoveryMinutes })}
      />
      <Field
        multiline
        label={t('reactions.note')}
        value={values.note}
        error={errors.note}
        onChangeText={(note) => set({ note })}
      />
      {!distanceMatters && distance}
    </Stack>
  );
}
