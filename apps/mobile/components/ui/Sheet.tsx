import BottomSheet, { useBottomSheetGestureHandlers } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '@/hooks/navigation/use-back-button';
import { useAfterFrame } from '@/hooks/ui/use-after-frame';
import { radius, size, space, usePalette } from '@/theme';

import { InputContext } from './Field';
import { Scrim } from './Scrim';
import { SheetInput } from './sheet-input';

interface Props {
  label: string;
  /** The height that it would like. It takes less on a short screen. */
  height: number;
  onClose: () => void;
  children: ReactNode;
}

const INPUT = { Input: SheetInput };
const OPENING = { duration: 160 };

/** Only this drags the sheet, so a slip of the thumb on a chip or the slider cannot close it. */
function Grabber() {
  const colors = usePalette();
  const { handlePanGestureHandler: drag } = useBottomSheetGestureHandlers();
  const pan = Gesture.Pan()
    .onStart(drag.handleOnStart)
    .onChange(drag.handleOnChange)
    .onEnd(drag.handleOnEnd)
    .onFinalize(drag.handleOnFinalize);
  const bar = (
    <View collapsable={false} style={styles.handle}>
      <View style={[styles.grabber, { backgroundColor: colors.hairline }]} />
    </View>
  );
  return useAfterFrame() ? <GestureDetector gesture={pan}>{bar}</GestureDetector> : bar;
}

/**
 * A bottom sheet, open while it is mounted.
 *
 * Left to itself, the library opens from an animated reaction once it has measured its container and
 * handle. On a busy Android phone that reaction may never fire, and the sheet stays off screen. So it
 * is told the container's height, has no handle to measure, and opens from its mount effect instead.
 */
export function Sheet({ label, height, onClose, children }: Props) {
  const colors = usePalette();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const topInset = insets.top + space.sm;
  const sideMargin = Math.max(0, (window.width - size.column) / 2);
  const room = window.height - topInset;
  const container = useSharedValue({
    height: room,
    offset: { top: topInset, right: 0, bottom: 0, left: 0 },
  });
  useBackButton(onClose);
  return (
    <View
      role="dialog"
      aria-label={label}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <Scrim onPress={onClose} />
      <BottomSheet
        snapPoints={[Math.min(height + insets.bottom, room)]}
        containerLayoutState={container}
        handleComponent={null}
        animateOnMount={false}
        topInset={topInset}
        enableDynamicSizing={false}
        enablePanDownToClose
        enableContentPanningGesture={false}
        enableOverDrag={false}
        // Otherwise it keeps spare room below the screen, into which a browser can scroll it.
        overDragResistanceFactor={0}
        keyboardBehavior="fillParent"
        keyboardBlurBehavior="restore"
        animationConfigs={OPENING}
        onClose={onClose}
        // By default a screen reader sees the whole sheet, and its background, as one slider.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={null}
        style={[styles.sheet, { backgroundColor: colors.card, marginHorizontal: sideMargin }]}
      >
        <View style={[styles.content, { paddingBottom: insets.bottom }]}>
          <Grabber />
          <InputContext value={INPUT}>{children}</InputContext>
        </View>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  handle: { alignItems: 'center', paddingTop: space.sm, paddingBottom: space.xs },
  grabber: { width: 36, height: 5, borderRadius: radius.round },
  content: { flex: 1 },
});
