import { createContext, useRef } from 'react';
import {
  type HostInstance,
  type LayoutChangeEvent,
  ScrollView,
  type ScrollViewProps,
  View,
} from 'react-native';

import { space } from '@/theme';

/** A field names itself here while it has the focus. */
export const FocusContext = createContext<(input: HostInstance | null) => void>(() => undefined);

/** Scrolls content with fields, and keeps the one being typed in on show as the keyboard rises. */
export function FormScroll({ contentContainerStyle, children, ...rest }: ScrollViewProps) {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focused = useRef<HostInstance | null>(null);
  const offset = useRef(0);

  function revealFocused({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (!content.current) return;
    focused.current?.measureLayout(content.current, (_left, top, _width, height) => {
      const y = top + height + space.md - layout.height;
      if (y > offset.current) scroll.current?.scrollTo({ y, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocused}
      onScroll={({ nativeEvent }) => void (offset.current = nativeEvent.contentOffset.y)}
      scrollEventThrottle={100}
      contentContainerStyle={{ flexGrow: 1 }}
      {...rest}
    >
      <View ref={content} collapsable={false} style={contentContainerStyle}>
        <FocusContext value={(input) => void (focused.current = input)}>{children}</FocusContext>
      </View>
    </ScrollView>
  );
}
