import { notAfter, walkSchema } from '@rdt/core';
import { useNavigation } from '@react-navigation/native';

import { RouteMap } from '@/components/map/RouteMap';
import { BackButton } from '@/components/shell/BarButtons';
import { RecordScreen } from '@/components/shell/RecordScreen';
import { SaveButton, Screen } from '@/components/ui';
import { WalkFields } from '@/components/walks/WalkFields';
import { WalkFigures, type WalkWithReactions } from '@/components/walks/WalkFigures';
import { WalkReactions } from '@/components/walks/WalkReactions';
import { useDbWrite } from '@/hooks/data/use-db';
import { useForm } from '@/hooks/forms/use-form';
import { useLeaveForm } from '@/hooks/navigation/use-leave-form';
import { useAction } from '@/hooks/ui/use-action';
import { useWalkRecord } from '@/hooks/walks/use-walks';
import { updateWalk } from '@/lib/db/walks';
import { t } from '@/lib/i18n';
import { phoneStamp } from '@/lib/time/phone-clock';
import { showNotice } from '@/stores/notice-store';

import type { ScreenProps } from './screens';

function WalkEditor({ walk, reactions, justEnded }: WalkWithReactions & { justEnded?: boolean }) {
  const navigation = useNavigation();
  const write = useDbWrite();
  const form = useForm(walk, (now) => notAfter(walkSchema, ['startedAt', 'endedAt'], now));
  const leave = useLeaveForm(form.isDirty, navigation.goBack);
  const save = useAction(
    async () => {
      if (!form.check()) return;
      await write((db) => updateWalk(db, walk.id, form.changes, phoneStamp()));
      navigation.goBack();
      if (justEnded) navigation.navigate('Home');
      showNotice({ message: t('walks.saved') });
    },
    { inline: true },
  );
  return (
    <Screen
      title={t(justEnded ? 'walks.summaryTitle' : 'walks.editTitle')}
      leading={<BackButton onPress={leave} />}
      footer={<SaveButton onPress={save.run} failure={save.error} errors={form.errors} />}
    >
      <RouteMap walk={walk} reactions={reactions} opens={false} />
      <WalkFigures walk={walk} reactions={reactions} />
      <WalkReactions reactions={reactions} opens={false} />
      <WalkFields form={form} />
    </Screen>
  );
}

export function WalkFormScreen({ route: { params } }: ScreenProps<'WalkForm'>) {
  return (
    <RecordScreen query={useWalkRecord(params.walkId)}>
      {(found) => <WalkEditor {...found} justEnded={params.justEnded} />}
    </RecordScreen>
  );
}
