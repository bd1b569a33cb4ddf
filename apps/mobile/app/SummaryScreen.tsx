import { BackButton } from '@/components/shell/BarButtons';
import { Screen } from '@/components/ui';

export function SummaryScreen() {
  return <Screen leading={<BackButton />}>{null}</Screen>;
}
