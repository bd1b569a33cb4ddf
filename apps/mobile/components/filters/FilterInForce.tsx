import { NO_FILTER } from '@rdt/core';
import { StyleSheet } from 'react-native';

import { Button, Inline, Text } from '@/components/ui';
import { useToday } from '@/hooks/time/use-clock';
import { t } from '@/lib/i18n';
import { describeFilter } from '@/lib/i18n/describe-filter';
import { radius, space, usePalette } from '@/theme';

import type { FilterProps } from './FilterDialog';

/** For the screen's footer, where it cannot scroll out of sight. */
export function FilterInForce({ filter, onChange }: FilterProps) {
  const colors = usePalette();
  const today = useToday();
  return (
    <Inline gap="none" style={[styles.bar, { backgroundColor: colors.tintGround }]}>
      <Text role="status" variant="footnoteStrong" style={styles.text}>
        {t('history.filter.inForce', { filter: describeFilter(filter, today) })}
      </Text>
      <Button
        small
        variant="plain"
        label={t('common.clear')}
        spokenLabel={t('history.filter.clear')}
        onPress={() => onChange(NO_FILTER)}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radius.card, paddingLeft: space.lg, paddingRight: space.xs },
  text: { flex: 1, paddingVertical: space.sm },
});
