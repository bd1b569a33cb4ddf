import { instantOf, type Walk } from '@rdt/core';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PinMap } from '@/components/map/PinMap';
import { Card, NoticeBar } from '@/components/ui';
import { useDogById } from '@/hooks/dogs/use-dogs';
import { useLargeText } from '@/hooks/ui/use-large-text';
import { useWalkRoute } from '@/hooks/walks/use-walk-route';
import { useActiveWalks, useWalkRecord } from '@/hooks/walks/use-walks';
import { pinsOf } from '@/lib/map/markers';
import { radius, shadow, size, space, usePalette } from '@/theme';

import { WalkReactions } from '../WalkReactions';
import { Briefing } from './Briefing';
import { CalmButtons, ReactionButton } from './LogButtons';
import { NoRoute, RouteNote } from './RouteNote';
import { WalkBar } from './WalkBar';
import { WalkReadings } from './WalkReadings';

/** The map fills the screen, under a bar at the top and one panel at the foot. */
export function RunningWalk({ opened }: { opened: Walk }) {
  const colors = usePalette();
  const insets = useSafeAreaInsets();
  const walks = useActiveWalks().data ?? [opened];
  const [chosenId, choose] = useState(opened.id);
  const walk = walks.find(({ id }) => id === chosenId) ?? opened;
  const dog = useDogById(walk.dogId);
  const reactions = useWalkRecord(walk.id).data?.reactions ?? [];
  const route = useWalkRoute(walk.id).data ?? [];
  const pins = pinsOf(reactions);
  const hasMap = route.length + pins.length > 0;

  // Large text would leave no room, so then all but "Reaction!" scrolls with the notes.
  const largeText = useLargeText();
  const [wantsNotes, setWantsNotes] = useState<boolean | null>(null);
  const isUnderWay = reactions.some(
    (log) => instantOf(log.occurredAt) >= instantOf(walk.startedAt),
  );
  const showsNotes = !hasMap || (wantsNotes ?? (largeText || !isUnderWay));
  const notes = { shown: showsNotes, toggle: () => setWantsNotes(!showsNotes) };
  const readings = <WalkReadings {...{ walks, walk, reactions }} onChoose={choose} />;

  // How much of the map is covered.
  const [top, setTop] = useState(0);
  const [bottom, setBottom] = useState(0);

  return (
    <View role="main" style={[styles.screen, { backgroundColor: colors.page }]}>
      <PinMap follows pins={pins} route={route} inset={{ top, bottom }} />
      <View style={styles.column}>
        <View style={[styles.stage, { paddingTop: insets.top }]}>
          <WalkBar walks={walks} walk={walk} notes={hasMap ? notes : undefined} />
          <ScrollView
            tabIndex={0}
            style={[styles.scroll, hasMap && styles.overMap]}
            contentContainerStyle={[styles.notes, !hasMap && styles.withoutMap]}
          >
            {showsNotes && largeText && (
              <Card>
                {readings}
                <CalmButtons dog={dog} />
              </Card>
            )}
            {!hasMap && <NoRoute dog={dog} hasLogs={reactions.length > 0} />}
            {showsNotes && (
              <>
                <WalkReactions reactions={[...reactions].reverse()} title={null} />
                <Briefing dog={dog} />
              </>
            )}
            {hasMap && <RouteNote all={showsNotes} />}
          </ScrollView>
          {hasMap && (
            <View
              style={styles.window}
              onLayout={({ nativeEvent }) => setTop(nativeEvent.layout.y)}
            />
          )}
          <NoticeBar style={styles.notice} />
        </View>
        <View
          onLayout={({ nativeEvent }) => setBottom(nativeEvent.layout.height)}
          style={[
            styles.panel,
            {
              backgroundColor: colors.card,
              borderColor: colors.hairline,
              paddingBottom: insets.bottom + space.md,
            },
          ]}
        >
          {!largeText && readings}
          <View style={styles.buttons}>
            {!largeText && <CalmButtons dog={dog} />}
            <ReactionButton dog={dog} wide={largeText} />
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', overflow: 'hidden' },
  column: { flex: 1, width: '100%', maxWidth: size.column, pointerEvents: 'box-none' },
  stage: { flex: 1, pointerEvents: 'box-none' },
  // Gives way before a notice does.
  scroll: { flexShrink: 100 },
  overMap: { flexGrow: 0 },
  notes: { paddingHorizontal: space.md, gap: space.md },
  withoutMap: { flexGrow: 1, paddingBottom: space.md },
  window: { flexGrow: 1, flexShrink: 1, flexBasis: size.target, pointerEvents: 'none' },
  notice: { marginHorizontal: space.md, marginVertical: space.sm },
  panel: {
    padding: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    gap: space.md,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    ...shadow.raised,
  },
  buttons: { flexDirection: 'row', gap: space.md },
});
