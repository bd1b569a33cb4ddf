import { BackButton } from '@/components/shell/BarButtons';
import { Screen } from '@/components/ui';

export function InsightsBreakdownScreen() {
  return <Screen leading={<BackButton />}>{null}</Screen>;
}
