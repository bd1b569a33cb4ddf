import { ScoreButtons } from '@/components/reactions/ScoreButtons';
import { Card, Field, Labelled, RowGroup, Section, Stack, SwitchRow } from '@/components/ui';
import type { Form } from '@/hooks/forms/use-form';
import type { WalkEntry, WalkRating } from '@/hooks/walks/use-walk-editor';
import { t } from '@/lib/i18n';
import { space } from '@/theme';

interface RatingProps {
  title: string;
  value: WalkRating;
  onChange: (rating: WalkRating) => void;
}

export function RatingFields({ title, value: { isWin, overallScore }, onChange }: RatingProps) {
  return (
    <Section title={title}>
      <RowGroup>
        <SwitchRow
          icon="star"
          title={t('walks.goodWalk')}
          detail={t('walks.goodWalkHint')}
          value={isWin}
          onChange={(won) => onChange({ isWin: won, overallScore })}
        />
        <Stack style={{ padding: space.lg }}>
          <Labelled label={t('walks.overallScore')} hint={t('walks.overallScoreHint')}>
            <ScoreButtons
              label={t('walks.overallScore')}
              value={overallScore}
              spokenLabel={(score) => t('vocabulary.scoreOf', { score })}
              onPress={(score) =>
                onChange({ isWin, overallScore: score === overallScore ? null : score })
              }
            />
          </Labelled>
        </Stack>
      </RowGroup>
    </Section>
  );
}

export function NoteFields({ form: { values, errors, set } }: { form: Form<WalkEntry> }) {
  return (
    <Card>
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
  );
}
