import type { Walk } from '@rdt/core';

import { ScoreButtons } from '@/components/reactions/ScoreButtons';
import { Card, Field, Labelled, RowGroup, StampInput, SwitchRow } from '@/components/ui';
import type { Form } from '@/hooks/forms/use-form';
import { t } from '@/lib/i18n';

export function WalkFields({ form }: { form: Form<Walk> }) {
  const { values, errors, set } = form;
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="star"
          title={t('walks.goodWalk')}
          detail={t('walks.goodWalkHint')}
          value={values.isWin}
          onChange={(isWin) => set({ isWin })}
        />
      </RowGroup>
      <Card>
        <Labelled label={t('walks.overallScore')} hint={t('walks.overallScoreHint')}>
          <ScoreButtons
            label={t('walks.overallScore')}
            value={values.overallScore}
            spokenLabel={(score) => t('vocabulary.scoreOf', { score })}
            onPress={(score) => set({ overallScore: score === values.overallScore ? null : score })}
          />
        </Labelled>
        <Field
          label={t('walks.weatherFeel')}
          placeholder={t('walks.weatherPlaceholder')}
          value={values.weatherFeel}
          error={errors.weatherFeel}
          onChangeText={(weatherFeel) => set({ weatherFeel })}
        />
        <Field
          multiline
          label={t('walks.note')}
          value={values.note}
          error={errors.note}
          onChangeText={(note) => set({ note })}
        />
      </Card>
      <Card>
        <Labelled label={t('walks.started')} error={errors.startedAt}>
          <StampInput
            dateLabel={t('walks.startDate')}
            timeLabel={t('walks.startTime')}
            value={values.startedAt}
            onChange={(startedAt) => set({ startedAt })}
          />
        </Labelled>
        {values.endedAt !== null && (
          <Labelled label={t('walks.ended')} error={errors.endedAt}>
            <StampInput
              dateLabel={t('walks.endDate')}
              timeLabel={t('walks.endTime')}
              value={values.endedAt}
              onChange={(endedAt) => set({ endedAt })}
            />
          </Labelled>
        )}
      </Card>
    </>
  );
}
