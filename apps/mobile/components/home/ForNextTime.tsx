import { LinkedTips } from '@/components/guidance/LinkedTips';
import { Card, Stack, Text } from '@/components/ui';
import { useDogById } from '@/hooks/dogs/use-dogs';
import { useHome } from '@/hooks/home/use-home';
import { t } from '@/lib/i18n';
import { describeNextTime } from '@/lib/i18n/describe-next-time';

/** What this dog's log suggests trying. `bare` leaves out the card. */
export function ForNextTime({ dogId, bare }: { dogId: string; bare?: boolean }) {
  const dog = useDogById(dogId);
  const home = useHome(dogId).data;
  if (!home) return null;
  const lines = (
    <Stack gap="md">
      <Text variant="bodyStrong" heading={2}>
        {t('home.nextTime.title')}
      </Text>
      <LinkedTips dogId={dogId} tips={describeNextTime(home, dog)} />
    </Stack>
  );
  return bare ? lines : <Card>{lines}</Card>;
}
