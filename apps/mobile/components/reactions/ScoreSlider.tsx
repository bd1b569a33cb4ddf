import { type Score, scoreBand, SCORES } from '@rdt/core';
import { type ReactNode, useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { Slider, Tappable, Text } from '@/components/ui';
import { useChosenLook } from '@/hooks/reactions/use-chosen-look';
import { useLargeText } from '@/hooks/ui/use-large-text';
import { t } from '@/lib/i18n';
import { formatScoreMeaning } from '@/lib/i18n/format';
import { groundOf, radius, size, space, usePalette } from '@/theme';

/** How far a thumb may roll before a tap becomes a slide. */
const SLOP = 10;
const ONE_TRACK = [SCORES];
const TWO_TRACKS = [SCORES.slice(0, 5), SCORES.slice(5)];

const spokenScore = (score: number) =>
  t('reactions.scoreButton', { score, meaning: formatScoreMeaning(score) });

interface TrackProps {
  stops: readonly Score[];
  onSlide: (score: Score) => void;
  children: ReactNode;
}

/** Takes a sideways move over from the stop that it began on. An upright one scrolls the page. */
function Track({ stops, onSlide, children }: TrackProps) {
  const view = useRef<View>(null);
  const start = useRef({ pageX: 0, pageY: 0 });

  function noteStart({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    start.current = { pageX, pageY };
    return false;
  }

  const isSlide = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) =>
    Math.abs(pageX - start.current.pageX) > Math.max(SLOP, Math.abs(pageY - start.current.pageY));

  function slide({ nativeEvent: { pageX } }: GestureResponderEvent) {
    view.current?.measure((_x, _y, width, _height, left) => {
      const index = Math.floor(((pageX - left) / width) * stops.length);
      const stop = stops.at(Math.max(0, Math.min(stops.length - 1, index)));
      if (stop) onSlide(stop);
    });
    // On Android, this keeps the scroll view from taking the move back.
    return true;
  }

  return (
    <View
      ref={view}
      onStartShouldSetResponderCapture={noteStart}
      onMoveShouldSetResponderCapture={isSlide}
      onResponderGrant={slide}
      onResponderMove={slide}
      onResponderTerminationRequest={() => false}
      style={[styles.track, { backgroundColor: usePalette().fill }]}
    >
      {children}
    </View>
  );
}

interface Props {
  score: number;
  /** The owner has not chosen it, so it has no colour yet. */
  suggested: boolean;
  onChange: (score: number) => void;
}

/** A slider whose ten stops are numbers that can be tapped. Large numbers need two lines. */
export function ScoreSlider({ score, suggested, onChange }: Props) {
  const colors = usePalette();
  const tracks = useLargeText() ? TWO_TRACKS : ONE_TRACK;
  const band = scoreBand(score);
  const lookOf = useChosenLook();
  const { fill, ink } = lookOf(band);

  const thumb = suggested
    ? [styles.suggestion, { backgroundColor: colors.card, borderColor: colors.secondary }]
    : { backgroundColor: fill };

  function stop(each: Score) {
    const isThumb = each === score;
    const isReached = !suggested && each <= score;
    const reachedTone = isThumb ? ink : band;
    return (
      <Tappable
        key={each}
        label={spokenScore(each)}
        selected={isThumb && isReached}
        onPress={() => onChange(each)}
        // A second tap does no harm here, and the next number is too close to be shielded.
        repeats
        style={[
          styles.stop,
          isReached && { backgroundColor: colors[groundOf(band)] },
          isThumb && styles.end,
        ]}
      >
        {isThumb && <View style={[StyleSheet.absoluteFill, styles.thumb, thumb]} />}
        <Text variant="bodyStrong" tone={isReached ? reachedTone : 'text'}>
          {each}
        </Text>
      </Tappable>
    );
  }

  return (
    <View role="group" aria-label={t('reactions.score')} style={styles.tracks}>
      <Slider
        label={t('reactions.slider')}
        valueText={spokenScore(score)}
        min={1}
        max={SCORES.length}
        value={score}
        onChange={onChange}
      />
      {tracks.map((stops) => (
        <Track key={stops[0]} stops={stops} onSlide={onChange}>
          {stops.map(stop)}
        </Track>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tracks: { gap: space.snug },
  track: { flexDirection: 'row', borderRadius: radius.field, overflow: 'hidden' },
  stop: {
    flex: 1,
    minWidth: 0,
    minHeight: size.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
  thumb: { borderRadius: radius.field },
  end: { borderTopRightRadius: radius.field, borderBottomRightRadius: radius.field },
  suggestion: { borderWidth: 1.5, borderStyle: 'dashed' },
});
