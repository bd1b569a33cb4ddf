import { useNavigation } from '@react-navigation/native';

import { Row, RowGroup } from '@/components/ui';
import { useToday } from '@/hooks/time/use-clock';
import type { HomeData } from '@/lib/db/home';
import { t } from '@/lib/i18n';
import { formatCategory, formatDayAndTime, joinFacts } from '@/lib/i18n/format';
import { categoryIcons } from '@/theme';

export function Highlights({ commonestTrigger, win }: Pick<HomeData, 'commonestTrigger' | 'win'>) {
  const navigation = useNavigation();
  const today = useToday();
  if (!commonestTrigger && !win) return null;
  return (
    <RowGroup>
      {commonestTrigger && (
        <Row
          icon={categoryIcons[commonestTrigger.category]}
          title={t('home.commonest')}
          detail={t('home.commonestDetail', {
            trigger: formatCategory(commonestTrigger.category),
            count: commonestTrigger.count,
          })}
          onPress={() => navigation.navigate('Category', { category: commonestTrigger.category })}
        />
      )}
      {win && (
        <Row
          icon="star"
          accent="calm"
          title={t('home.latestWin')}
          detail={joinFacts(formatDayAndTime(win.startedAt, today), win.weatherFeel)}
          onPress={() => navigation.navigate('Walk', { walkId: win.id })}
        />
      )}
    </RowGroup>
  );
}
