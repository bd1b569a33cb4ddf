import type { Category } from '@rdt/core';

import { Chip, ChipGroup, Stack, Text } from '@/components/ui';
import { t } from '@/lib/i18n';
import { formatCategory } from '@/lib/i18n/format';
import { categoryIcons } from '@/theme';

interface Props {
  categories: Category[];
  onOpen: (category: Category) => void;
}

export function CategoryLinks({ categories, onOpen }: Props) {
  return (
    <Stack>
      <Text variant="footnoteStrong">{t('insights.moreAbout')}</Text>
      <ChipGroup label={t('insights.moreAbout')}>
        {categories.map((category) => (
          <Chip
            key={category}
            icon={categoryIcons[category]}
            label={formatCategory(category)}
            spokenLabel={t('insights.moreAboutOne', { category: formatCategory(category) })}
            onPress={() => onOpen(category)}
          />
        ))}
      </ChipGroup>
    </Stack>
  );
}
