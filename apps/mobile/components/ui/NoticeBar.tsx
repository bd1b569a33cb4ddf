import { SECOND } from '@rdt/core';
import { createContext, type ReactNode, use, useEffect } from 'react';
import {
  AccessibilityInfo,
  ScrollView,
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';

import { useAction } from '@/hooks/ui/use-action';
import { useLargeText } from '@/hooks/ui/use-large-text';
import { t } from '@/lib/i18n';
import { clearNotice, type FollowUp, useNoticeStore } from '@/stores/notice-store';
import { radius, shadow, space, usePalette } from '@/theme';

import { Button } from './Button';
import { IconButton } from './IconButton';
import { Inline } from './Stack';
import { Text } from './Text';

// Long, because the owner may have to deal with the dog first.
const SHORT_STAY = 12 * SECOND;
const LONG_STAY = 45 * SECOND;

/** Draws a notice's follow-up, which needs the log, and so is supplied once one is open. */
export const FollowUpContext = createContext<(followUp: FollowUp) => ReactNode>(() => null);

/** Shows what `showNotice` was given. */
export function NoticeBar({ style }: { style?: StyleProp<ViewStyle> }) {
  const colors = usePalette();
  const renderFollowUp = use(FollowUpContext);
  const largeText = useLargeText();
  const { height } = useWindowDimensions();
  const notice = useNoticeStore((state) => state.notice);
  const action = useAction(() => {
    clearNotice();
    return notice?.action?.run();
  });

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.message);
    if (notice.isError || notice.followUp?.kind === 'guidance') return;
    const stay = notice.followUp ? LONG_STAY : SHORT_STAY;
    const timer = setTimeout(clearNotice, notice.shownAt + stay - Date.now());
    return () => clearTimeout(timer);
  }, [notice]);

  if (!notice) return null;
  return (
    <View
      key={notice.serial}
      role={notice.isError ? 'alert' : 'status'}
      style={[
        styles.notice,
        style,
        { maxHeight: height * 0.45, backgroundColor: colors.card, borderColor: colors.hairline },
      ]}
    >
      <ScrollView keyboardShouldPersistTaps="handled">
        <Inline wrap gap="none" style={styles.line}>
          <Text
            variant="detailStrong"
            tone={notice.isError ? 'high' : 'text'}
            style={[styles.text, largeText && notice.action && styles.wholeLine]}
          >
            {notice.message}
          </Text>
          {notice.action && (
            <Button variant="plain" small label={notice.action.label} onPress={action.run} />
          )}
          <IconButton
            icon="close"
            tone="secondary"
            label={t('common.close')}
            onPress={clearNotice}
          />
        </Inline>
        {notice.followUp && renderFollowUp(notice.followUp)}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexShrink: 1,
    borderRadius: radius.card,
    borderWidth: StyleSheet.hairlineWidth,
    ...shadow.raised,
  },
  line: { justifyContent: 'flex-end', paddingLeft: space.lg, paddingVertical: space.hair },
  wholeLine: { flexBasis: '100%', paddingBottom: 0, paddingRight: space.lg },
  text: { flexGrow: 1, flexBasis: 0, paddingVertical: space.sm },
});
