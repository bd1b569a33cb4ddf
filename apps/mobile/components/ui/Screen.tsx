import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useVisible } from '@/hooks/navigation/use-visible';
import { size, space, usePalette } from '@/theme';

import { FormScroll } from './FormScroll';
import { KeyboardAvoidingView } from './keyboard';
import { NoticeBar } from './NoticeBar';
import { Text } from './Text';

export function Title({ children }: { children: string }) {
  return (
    <Text variant="largeTitle" heading={1}>
      {children}
    </Text>
  );
}

interface Props {
  title?: string;
  /** The way out, top left: a MenuButton or a BackButton. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** The main actions. They stay under the thumb, and above the keyboard. */
  footer?: ReactNode;
  /** Off for content that scrolls by itself, which then also places its own `Title`. */
  scrolls?: boolean;
  children: ReactNode;
}

export function Screen({ title, leading, trailing, footer, scrolls = true, children }: Props) {
  const colors = usePalette();
  const insets = useSafeAreaInsets();
  const visible = useVisible();
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      // The keyboard covers the home bar, so the room kept for that is not needed above it.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.page, { backgroundColor: colors.page }]}
    >
      <View style={[styles.column, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <View style={styles.bar}>
          {leading ?? <View />}
          {trailing}
        </View>
        {scrolls ? (
          <FormScroll tabIndex={0} style={styles.body} contentContainerStyle={pageContent}>
            {title ? <Title>{title}</Title> : null}
            {children}
          </FormScroll>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
        <View style={[styles.footer, footer ? styles.filledFooter : null]}>
          {visible && <NoticeBar style={!footer && styles.loneNotice} />}
          {footer}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: size.column },
  bar: {
    minHeight: size.target + space.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingHorizontal: space.snug,
  },
  body: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: space.lg, paddingBottom: space.xl, gap: space.lg },
  footer: { flexShrink: 1, paddingHorizontal: space.lg, gap: space.sm },
  loneNotice: { marginBottom: space.md },
  filledFooter: { paddingTop: space.sm, paddingBottom: space.md },
});

/** The page's margins, for content that scrolls by itself. */
export const pageContent = styles.content;
