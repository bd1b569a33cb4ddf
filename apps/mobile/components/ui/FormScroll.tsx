import { createContext, useEffect, useRef, useState } from 'react';
import {
  type HostInstance,
  type LayoutChangeEvent,
  ScrollView,
  type ScrollViewProps,
  View,
} from 'react-native';

import { useRefusalStore } from '@/stores/refusal-store';
import { space } from '@/theme';

interface Fields {
  /** The input that is being typed in. */
  focused: Set<HostInstance>;
  faulty: Set<HostInstance>;
}

const noFields = (): Fields => ({ focused: new Set(), faulty: new Set() });

/** Fields enter themselves here, so that the page can bring them into view. */
export const FieldsContext = createContext(noFields());

/** Keeps the field being typed in above the keyboard, and shows the first fault of a refused save. */
export function FormScroll({ contentContainerStyle, children, ...rest }: ScrollViewProps) {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const offset = useRef(0);
  const [fields] = useState(noFields);

  function revealFocused({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (!content.current) return;
    for (const input of fields.focused) {
      input.measureLayout(content.current, (_left, top, _width, height) => {
        const y = top + height + space.md - layout.height;
        if (y > offset.current) scroll.current?.scrollTo({ y, animated: false });
      });
    }
  }

  const refusals = useRefusalStore((state) => state.refusals);
  useEffect(() => {
    if (!content.current) return;
    let first = Infinity;
    for (const field of fields.faulty) {
      field.measureLayout(content.current, (_left, top) => {
        first = Math.min(first, top);
        scroll.current?.scrollTo({ y: Math.max(0, first - space.md), animated: false });
      });
    }
  }, [refusals, fields]);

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
        <FieldsContext value={fields}>{children}</FieldsContext>
      </View>
    </ScrollView>
  );
}
