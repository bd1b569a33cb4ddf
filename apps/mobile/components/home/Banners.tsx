import { instantOf, MINUTE, type Walk } from '@rdt/core';
import { useNavigation } from '@react-navigation/native';

import { Row, RowGroup } from '@/components/ui';
import { useDog } from '@/hooks/use-dogs';
import { useNow } from '@/hooks/use-now';
import { useActiveWalks } from '@/hooks/use-walks';
import { t } from '@/lib/i18n';
import { formatDuration, joinFacts } from '@/lib/i18n/format';
import { useColors } from '@/theme';

function WalkBanner({ walk }: { walk: Walk }) {
  const navigation = useNavigation();
  const minutes = Math.floor((useNow(MINUTE / 6) - instantOf(walk.startedAt)) / MINUTE);
  return (
    <RowGroup style={{ backgroundColor: useColors().tintGround }}>
      <Row
        icon="walk"
        title={joinFacts(
          t('walks.banner', { name: useDog(walk.dogId).name }),
          minutes > 0 && formatDuration(minutes),
        )}
        onPress={() => navigation.navigate('Walk', { walkId: walk.id })}
      />
    </RowGroup>
  );
}

/** One for each running walk, whichever dog's it is. */
export function WalkBanners() {
  return useActiveWalks().data?.map((walk) => <WalkBanner key={walk.id} walk={walk} />);
}
