import { CATEGORY_TRAITS } from '@rdt/core';
import { useNavigation } from '@react-navigation/native';

import type { CategoryData } from '@/hooks/insights/use-insights';
import { t } from '@/lib/i18n';

import { AnswerCard } from '../page/Answer';
import { RankingCard } from './RankingCard';

export function DetailsCard({ category, details, weeks }: CategoryData) {
  const navigation = useNavigation();
  const { leadsWith, details: suggested } = CATEGORY_TRAITS[category];
  const bySound = leadsWith === 'detailAndHour';
  const question = t(`insights.details.${bySound ? 'noiseQuestion' : 'question'}`);
  if (details.length > 0) {
    const bars = details.map((figures) => ({
      ...figures,
      title: figures.detail,
      onPress: () =>
        navigation.navigate('TriggerDetail', { category, detail: figures.detail, weeks }),
    }));
    return <RankingCard question={question} bars={bars} />;
  }
  if (!bySound && leadsWith !== 'detail') return null;
  const example = t(`vocabulary.detail.${suggested[0]}`);
  return (
    <AnswerCard
      question={question}
      answer={t('insights.details.none')}
      notes={[t('insights.details.noneWhy', { example })]}
    />
  );
}
