import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ReactionRow } from '@/components/reactions/ReactionRow';
import { Button, Hairline, IconButton, Inline, Loaded, Text } from '@/components/ui';
import { usePinned } from '@/hooks/map/use-pins';
import { useAnnounce } from '@/hooks/ui/use-announce';
import { t } from '@/lib/i18n';
import { describeCluster } from '@/lib/i18n/describe-marker';
import type { Pin } from '@/lib/map/markers';
import { radius, shadow, space, usePalette } from '@/theme';

const PAGE = 20;

function Rows({ ids }: { ids: string[] }) {
  return (
    <Loaded query={usePinned(ids)}>
      {(reactions) =>
        reactions.map((reaction) => (
          <View key={reaction.id}>
            <Hairline inset={space.lg} />
            <ReactionRow reaction={reaction} dated />
          </View>
        ))
      }
    </Loaded>
  );
}

interface Props {
  pins: readonly Pin[];
  atTop: boolean;
  onClose: () => void;
}

/** The reaction behind a pin, or all of those on one spot, newest first. */
export function PinCard({ pins, atTop, onClose }: Props) {
  const { card: backgroundColor, hairline: borderColor } = usePalette();
  const [pages, setPages] = useState(1);
  const ids = [...pins].sort((a, b) => b.at - a.at).map(({ id }) => id);
  const title = pins.length > 1 ? describeCluster(pins) : t('map.single');
  useAnnounce(title);
  return (
    <View
      role="group"
      aria-label={title}
      style={[styles.card, atTop ? styles.top : styles.bottom, { backgroundColor, borderColor }]}
    >
      <Inline style={styles.head}>
        <Text aria-live="polite" variant="footnoteStrong" tone="secondary" style={styles.title}>
          {title}
        </Text>
        <IconButton icon="close" tone="secondary" label={t('common.close')} onPress={onClose} />
      </Inline>
      <ScrollView tabIndex={0} nestedScrollEnabled>
        {Array.from({ length: pages }, (_, page) => (
          <Rows key={page} ids={ids.slice(page * PAGE, (page + 1) * PAGE)} />
        ))}
        {ids.length > pages * PAGE && (
          <Button variant="plain" label={t('map.showMore')} onPress={() => setPages(pages + 1)} />
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    borderWidth: 1,
    maxHeight: '70%',
    borderRadius: radius.card,
    ...shadow.raised,
  },
  top: { top: space.sm },
  // Above the scale bar and Google's logo, which must stay in sight.
  bottom: { bottom: space.xxl + space.xs },
  head: { paddingLeft: space.lg },
  title: { flex: 1 },
});
