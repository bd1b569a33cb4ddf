import { UnfinishedRow } from '@/components/home/UnfinishedRow';
import { BackButton } from '@/components/shell/BarButtons';
import { EmptyState, PagedList, Screen, Stack, Text, Title } from '@/components/ui';
import { useActiveDog } from '@/hooks/dogs/use-dogs';
import { useUnfinished } from '@/hooks/home/use-unfinished';
import { t } from '@/lib/i18n';

function Unfinished({ dogId }: { dogId: string }) {
  const pages = useUnfinished(dogId);
  return (
    <PagedList
      pages={pages}
      keyOf={({ id }) => id}
      renderEntry={(reaction) => <UnfinishedRow reaction={reaction} />}
      header={
        <Stack gap="xs">
          <Title>{t('home.toConfirm.title')}</Title>
          {!pages.isEmpty && (
            <Text variant="detail" tone="secondary">
              {t('home.toConfirm.hint')}
            </Text>
          )}
        </Stack>
      }
      empty={<EmptyState icon="check" message={t('home.toConfirm.none')} />}
    />
  );
}

export function UnfinishedScreen() {
  const { id } = useActiveDog();
  return (
    <Screen scrolls={false} leading={<BackButton />}>
      <Unfinished key={id} dogId={id} />
    </Screen>
  );
}
