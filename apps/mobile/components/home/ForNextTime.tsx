import { TipRow } from '@/components/guidance/TipRow';
import { Card, Stack, Text } from '@/components/ui';
import { useDogById, useSwitchDog } from '@/hooks/dogs/use-dogs';
import { useHome } from '@/hooks/home/use-home';
import { useOpenDrilldown } from '@/hooks/insights/use-drilldown';
import { t } from '@/lib/i18n';
import { describeNextTime, type NextTimeLine } from '@/lib/i18n/describe-next-time';

/** What this dog's log suggests trying. `bare` leaves out the card. */
export function ForNextTime({ dogId, bare }: { dogId: string; bare?: boolean }) {
  const dog = useDogById(dogId);
  const home = useHome(dogId).data;
  const switchDog = useSwitchDog();
  const openDrilldown = useOpenDrilldown();
  if (!home) return null;

  const open = ({ title, selection }: NonNullable<NextTimeLine['opens']>) => {
    // A drill-down lists the active dog's logs, and a walk can show another's lines.
    switchDog(dogId);
    openDrilldown(title, selection);
  };
  const lines = (
    <Stack gap="md">
      <Text variant="bodyStrong" heading={2}>
        {t('home.nextTime.title')}
      </Text>
      {describeNextTime(home, dog).map(({ opens, ...tip }) => (
        <TipRow key={tip.title} tip={tip} onPress={opens && (() => open(opens))} />
      ))}
    </Stack>
  );
  return bare ? lines : <Card>{lines}</Card>;
}
