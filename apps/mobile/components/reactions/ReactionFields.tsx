import { behavioursFor, CATEGORY_TRAITS, isCalm, type Stamp } from '@rdt/core';

import { Chip, ChipGroup, Choice, Field, Labelled, Stack } from '@/components/ui';
import type { ReactionForm } from '@/hooks/reactions/use-reaction-form';
import { t } from '@/lib/i18n';
import { formatBehaviour } from '@/lib/i18n/format';

import { DistanceChips } from './DistanceChips';
import { RecoveryField } from './RecoveryField';
import { ScoreField } from './ScoreField';
import { TriggerChips } from './TriggerChips';
import { WhenField } from './WhenField';

function DetailField({ form }: { form: ReactionForm }) {
  return (
    <Field
      label={t('reactions.detail')}
      placeholder={t('reactions.detailPlaceholder')}
      value={form.values.triggerDetail}
      error={form.errors.triggerDetail}
      onChangeText={(triggerDetail) => form.set({ triggerDetail })}
      shortcuts={
        <Choice
          label={t('reactions.detailSuggestions')}
          options={form.details}
          value={form.chosenDetail}
          labelOf={(detail) => detail}
          onChange={(detail) =>
            form.set({ triggerDetail: detail === form.chosenDetail ? null : detail })
          }
        />
      }
    />
  );
}

function DistanceField({ form }: { form: ReactionForm }) {
  return (
    <Labelled label={t('reactions.distance')}>
      <DistanceChips
        value={form.values.distanceBand}
        onChange={(distanceBand) => form.set({ distanceBand })}
      />
    </Labelled>
  );
}

function BehavioursField({ form }: { form: ReactionForm }) {
  const { behaviours, triggerCategory } = form.values;
  // One that was chosen under another category stays on show, or it could not be taken off.
  const offered = [...new Set([...behavioursFor(triggerCategory), ...behaviours])];
  return (
    <Labelled label={t('reactions.behaviours')} error={form.errors.behaviours}>
      <ChipGroup label={t('reactions.behaviours')}>
        {offered.map((behaviour) => {
          const selected = behaviours.includes(behaviour);
          const others = behaviours.filter((each) => each !== behaviour);
          return (
            <Chip
              key={behaviour}
              label={formatBehaviour(behaviour)}
              selected={selected}
              onPress={() => form.set({ behaviours: selected ? others : [...others, behaviour] })}
            />
          );
        })}
      </ChipGroup>
    </Labelled>
  );
}

/** Every field of a reaction, the urgent ones first. `pressedAt` is given for one being logged now. */
export function ReactionFields({ form, pressedAt }: { form: ReactionForm; pressedAt?: Stamp }) {
  const { values, errors, set } = form;
  const { distanceMatters } = CATEGORY_TRAITS[values.triggerCategory];
  return (
    <Stack gap="lg">
      <Stack>
        <TriggerChips value={values.triggerCategory} onChange={form.setCategory} />
        <ScoreField score={values.score} onChange={form.setScore} />
      </Stack>
      <DetailField form={form} />
      {distanceMatters && <DistanceField form={form} />}
      <BehavioursField form={form} />
      <RecoveryField
        value={values.recoveryMinutes}
        invalid={errors.recoveryMinutes !== undefined}
        hint={pressedAt && !isCalm(values.score) ? t('reactions.recovery.hint') : undefined}
        onChange={(recoveryMinutes) => set({ recoveryMinutes })}
      />
      <WhenField
        value={values.occurredAt}
        pressedAt={pressedAt}
        error={errors.occurredAt}
        onChange={(occurredAt) => set({ occurredAt })}
      />
      <Field
        multiline
        label={t('reactions.note')}
        value={values.note}
        error={errors.note}
        onChangeText={(note) => set({ note })}
      />
      {!distanceMatters && <DistanceField form={form} />}
    </Stack>
  );
}
