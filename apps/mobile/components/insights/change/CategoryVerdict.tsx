import type { CategoryChange } from '@rdt/core';
import { useState } from 'react';

import { PresetNote } from '@/components/reactions/PresetNote';
import { Card } from '@/components/ui';
import { t } from '@/lib/i18n';
import { joinFacts } from '@/lib/i18n/format';
import { formatAverages } from '@/lib/i18n/format-insights';
import { summariseChange } from '@/lib/i18n/summarise-change';

import { Answer } from '../page/Answer';
import { Strength } from './ChangeCard';
import { ChangeFigures } from './ChangeFigures';

/** One category's verdict. It starts folded, to leave the first screen to what the page leads with. */
export function CategoryVerdict({ change, name }: { change: CategoryChange; name: string }) {
  const [unfolded, setUnfolded] = useState(false);
  const { verdict, earlier, recent } = change;
  if (verdict.kind === 'none') {
    if (earlier.count + recent.count === 0) return null;
    return (
      <Card>
        <Answer
          small
          answer={t('insights.change.tooFew')}
          notes={[t('insights.change.tooFewWhy')]}
        />
      </Card>
    );
  }
  const { icon, accent, strength } = summariseChange(change, name);
  return (
    <Card>
      <Answer
        small
        icon={icon}
        accent={accent}
        answer={t(`insights.change.${verdict.kind}`)}
        notes={[
          t('insights.change.period'),
          !unfolded && joinFacts(formatAverages(change), strength),
        ]}
        pressIcon={unfolded ? 'chevron-up' : 'chevron-down'}
        onPress={() => setUnfolded(!unfolded)}
      />
      {'strength' in verdict && (unfolded || verdict.onlyFrom) && (
        <Strength change={change} accent={accent} />
      )}
      {unfolded ? (
        <ChangeFigures change={change} />
      ) : (
        <PresetNote count={earlier.presets + recent.presets} />
      )}
    </Card>
  );
}
