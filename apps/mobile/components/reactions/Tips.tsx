import type { Category, RecoveryGuidance } from '@rdt/core';

import { Tip } from '@/components/guidance/Tip';
import { t } from '@/lib/i18n';
import { adviceFor } from '@/lib/i18n/describe-advice';
import { comparisonTip, restTip } from '@/lib/i18n/describe-guidance';

export const firstAdvice = (category: Category): string =>
  adviceFor({ name: t('vocabulary.category.dog'), walked: true }, category)[0]!;

export function ReactionTips(props: {
  name: string;
  category: Category;
  guidance: RecoveryGuidance;
}) {
  const { name, category, guidance } = props;
  const trigger = { triggerCategory: category, triggerDetail: null };
  return (
    <>
      {guidance.rest && <Tip {...restTip()} />}
      <Tip {...comparisonTip({ name, walked: true }, trigger, guidance.comparison)} />
    </>
  );
}
