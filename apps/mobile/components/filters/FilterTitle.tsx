import { isFiltered } from '@rdt/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Inline, Title } from '@/components/ui';
import { t } from '@/lib/i18n';

import { FilterDialog, type FilterProps } from './FilterDialog';

/** The page's title, with the button that opens the filters. */
export function FilterTitle({ title, ...props }: FilterProps & { title: string }) {
  const [choosing, setChoosing] = useState(false);
  return (
    <Inline wrap style={styles.line}>
      <Title>{title}</Title>
      <Button
        small
        variant={isFiltered(props.filter) ? 'solid' : 'soft'}
        icon="filter-variant"
        label={t('history.filter.open')}
        onPress={() => setChoosing(true)}
      />
      {choosing && <FilterDialog {...props} onClose={() => setChoosing(false)} />}
    </Inline>
  );
}

const styles = StyleSheet.create({ line: { justifyContent: 'space-between' } });
