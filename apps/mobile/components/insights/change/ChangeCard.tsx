import type { Change } from '@rdt/core';
import { StyleSheet } from 'react-native';

import { Badge, Inline, Text } from '@/components/ui';
import { t } from '@/lib/i18n';
import { describeCaveat } from '@/lib/i18n/describe-change';
import { summariseChange } from '@/lib/i18n/summarise-change';
import type { Accent } from '@/theme';

import { AnswerCard } from '../page/Answer';
import { ChangeFigures } from './ChangeFigures';

/** How sure a change is, and what else could account for it. */
export function Strength({ change, accent }: { change: Change; accent: Accent }) {
  const { verdict } = change;
  if (!('strength' in verdict)) return null;
  const caveat = describeCaveat(verdict, change);
  return (
    <>
      <Inline wrap>
        <Badge label={t(`change.strength.${verdict.strength}`)} accent={accent} />
        {verdict.strength === 'early' && !verdict.onlyFrom && (
          <Text variant="footnote" tone="secondary" style={styles.early}>
            {t('insights.change.early')}
          </Text>
        )}
      </Inline>
      {caveat && <Text variant="detail">{caveat}</Text>}
    </>
  );
}

/** The overall verdict. Where there is none, it says why in Home's own words. */
export function ChangeCard({ change, name }: { change: Change; name: string }) {
  const { verdict } = change;
  const { icon, accent, sentence, detail } = summariseChange(change, name);
  return (
    <AnswerCard
      question={t('insights.change.question')}
      answer={verdict.kind === 'none' ? sentence : t(`insights.change.${verdict.kind}`)}
      icon={icon}
      accent={accent}
    >
      {verdict.kind === 'none' && (
        <Text variant="detail" tone="secondary">
          {detail}
        </Text>
      )}
      <Strength change={change} accent={accent} />
      <ChangeFigures change={change} />
    </AnswerCard>
  );
}

const styles = StyleSheet.create({ early: { flexShrink: 1 } });
