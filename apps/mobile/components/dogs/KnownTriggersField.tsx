import { CATEGORIES, type Category, readKnownTrigger } from '@rdt/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  Chip,
  ChipGroup,
  ErrorText,
  Icon,
  Stack,
  Tappable,
  Text,
} from '@/components/ui';
import { useLargeText } from '@/hooks/ui/use-large-text';
import { t } from '@/lib/i18n';
import { formatCategory, formatKnownTrigger } from '@/lib/i18n/format';
import { categoryIcons, radius, space, usePalette } from '@/theme';

import { OwnTriggerDialog } from './OwnTriggerDialog';

function CategoryTile(props: { category: Category; selected: boolean; onPress: () => void }) {
  const { category, selected, onPress } = props;
  const colors = usePalette();
  const label = formatCategory(category);
  const tone = selected ? 'onSolid' : 'text';
  return (
    <Tappable
      label={label}
      selected={selected}
      onPress={onPress}
      style={[
        styles.tile,
        { flexBasis: useLargeText() ? '100%' : '45%' },
        { backgroundColor: selected ? colors.tint : colors.fill },
      ]}
    >
      <Icon name={categoryIcons[category]} tone={selected ? tone : 'tint'} />
      <Text variant="detailStrong" tone={tone}>
        {label}
      </Text>
      <Text variant="caption" tone={tone}>
        {t(`dogs.triggers.examples.${category}`)}
      </Text>
    </Tappable>
  );
}

interface Props {
  dogName: string;
  entries: string[];
  error?: string;
  onChange: (entries: string[]) => void;
}

export function KnownTriggersField({ dogName, entries, error, onChange }: Props) {
  const [adding, setAdding] = useState(false);
  const title = dogName
    ? t('dogs.triggers.title', { name: dogName })
    : t('dogs.triggers.titleUnnamed');
  const own = entries.filter((entry) => readKnownTrigger(entry).detail !== null);

  function categoryTile(category: Category) {
    const others = entries.filter(
      (entry) => own.includes(entry) || readKnownTrigger(entry).category !== category,
    );
    const selected = others.length < entries.length;
    const toggle = () => onChange(selected ? others : [...entries, category]);
    return <CategoryTile key={category} category={category} selected={selected} onPress={toggle} />;
  }

  return (
    <Card>
      <Stack gap="xs">
        <Text variant="bodyStrong" heading={2}>
          {title}
        </Text>
        <Text variant="footnote" tone="secondary">
          {t('dogs.triggers.hint')}
        </Text>
      </Stack>
      <ChipGroup label={t('dogs.triggers.known')}>{CATEGORIES.map(categoryTile)}</ChipGroup>
      {own.length > 0 && (
        <ChipGroup label={t('dogs.triggers.ownList')}>
          {own.map((entry) => (
            <Chip
              key={entry}
              icon="close"
              label={formatKnownTrigger(entry)}
              spokenLabel={t('dogs.triggers.remove', { trigger: formatKnownTrigger(entry) })}
              onPress={() => onChange(entries.filter((each) => each !== entry))}
            />
          ))}
        </ChipGroup>
      )}
      <ErrorText message={error} />
      <Button
        variant="plain"
        small
        icon="plus"
        label={t('dogs.triggers.addOwn')}
        onPress={() => setAdding(true)}
      />
      {adding && (
        <OwnTriggerDialog entries={entries} onChange={onChange} onClose={() => setAdding(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: space.roomy, borderRadius: radius.field },
});
