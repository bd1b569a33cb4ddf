import { BackButton } from '@/components/shell/BarButtons';
import { Screen } from '@/components/ui';

export function UnfinishedScreen() {
  return <Screen leading={<BackButton />}>{null}</Screen>;
}
