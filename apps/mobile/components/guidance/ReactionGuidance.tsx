import { type Reaction, type RecoveryGuidance, snapOrBite } from '@rdt/core';
import type { ReactNode } from 'react';

import { Card, Section, Text } from '@/components/ui';
import { useAdvisedDog } from '@/hooks/home/use-advice';
import { t } from '@/lib/i18n';
import { reactionTips } from '@/lib/i18n/describe-guidance';

import { SnapOrBiteSteps } from './SnapOrBiteSteps';
import { Tip } from './Tip';

interface Props {
  reaction: Reaction;
  guidance: RecoveryGuidance | null;
  /** At the foot of the recovery card. */
  children?: ReactNode;
}

/** All the guidance for one reaction. */
export function ReactionGuidance({ reaction, guidance, children }: Props) {
  const dog = useAdvisedDog(reaction.dogId);
  const grave = snapOrBite(reaction.behaviours);
  return (
    <>
      {grave && (
        <Section title={t(`guidance.snapOrBite.title.${grave}`)}>
          <Card>
            <SnapOrBiteSteps kind={grave} name={dog.name} />
            <Text variant="detailStrong">
              {t('guidance.snapOrBite.kindWord', { name: dog.name })}
            </Text>
          </Card>
        </Section>
      )}
      {reaction.scoreSource !== 'calmTap' && (
        <Section title={t('reactions.recovery.title')}>
          <Card>
            {reactionTips(dog, reaction, guidance).map((tip) => (
              <Tip key={tip.title} {...tip} />
            ))}
            {children}
          </Card>
        </Section>
      )}
    </>
  );
}
