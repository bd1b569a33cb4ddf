import { readStamp, type Stamp } from '@rdt/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, IconButton, Inline, Stack, Tappable, Text } from '@/components/ui';
import { useDogById, useDogs } from '@/hooks/dogs/use-dogs';
import type { ReactionForm } from '@/hooks/reactions/use-reaction-form';
import { useToday } from '@/hooks/time/use-clock';
import { t } from '@/lib/i18n';
import { formatDayAndTime, formatWallTime } from '@/lib/i18n/format';
import { size, space } from '@/theme';

import { PracticeToggle } from './PracticeToggle';
import { WhenField } from './WhenField';
import { WhoseField } from './WhoseField';

type Panel = 'whose' | 'when';

interface Props {
  form: ReactionForm;
  /** Given for a reaction that is being logged as it happens. */
  pressedAt?: Stamp;
  onClose: () => void;
}

/** Who and when, which are seldom wrong. A tap on either changes it. */
export function SheetHeader({ form, pressedAt, onClose }: Props) {
  const { dogId, occurredAt } = form.values;
  const { name } = useDogById(dogId);
  const [other, ...more] = useDogs().filter(({ id }) => id !== dogId);
  const today = useToday();

  const [panel, setPanel] = useState<Panel | null>(null);
  const toggle = (wanted: Panel) => setPanel(panel === wanted ? null : wanted);
  // A refused time opens its field, which then stays while the owner corrects it.
  if (form.errors.occurredAt && panel !== 'when') setPanel('when');

  function switchTo(id: string) {
    form.set({ dogId: id });
    setPanel(null);
  }

  const title = (
    <Text variant="heading" heading={other ? undefined : 1} style={styles.shrinks}>
      {name}
    </Text>
  );
  const time =
    readStamp(occurredAt).day === today
      ? formatWallTime(occurredAt)
      : formatDayAndTime(occurredAt, today);

  return (
    <Stack>
      <Inline gap="none" style={styles.bar}>
        <Inline wrap fill gap="none" style={styles.facts}>
          {other ? (
            <Tappable
              label={t('dogs.switch', { name })}
              onPress={() => (more.length > 0 ? toggle('whose') : switchTo(other.id))}
              style={styles.fact}
            >
              {title}
              <Icon
                name={more.length > 0 ? 'chevron-down' : 'swap-horizontal'}
                size={size.smallIcon}
              />
            </Tappable>
          ) : (
            title
          )}
          <Tappable
            label={t('reactions.when.change', { time })}
            onPress={() => toggle('when')}
            style={[styles.fact, styles.time]}
          >
            <Text variant="detailStrong" tone="tint" style={styles.shrinks}>
              {time}
            </Text>
            <Icon name={panel === 'when' ? 'chevron-up' : 'chevron-down'} size={size.smallIcon} />
          </Tappable>
          <PracticeToggle form={form} />
        </Inline>
        <IconButton icon="close" tone="secondary" label={t('common.close')} onPress={onClose} />
      </Inline>
      {panel && (
        <Stack style={styles.panel}>
          {panel === 'whose' ? (
            <WhoseField value={dogId} onChange={switchTo} />
          ) : (
            <WhenField
              value={occurredAt}
              now={pressedAt}
              error={form.errors.occurredAt}
              onChange={(stamp) => form.set({ occurredAt: stamp })}
              onDone={() => setPanel(null)}
            />
          )}
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { marginRight: -space.md, alignItems: 'flex-start' },
  facts: { columnGap: space.sm },
  fact: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.hair },
  time: { marginRight: 'auto' },
  shrinks: { flexShrink: 1, minWidth: 0 },
  panel: { marginBottom: space.sm },
});
