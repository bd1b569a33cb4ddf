import { enteredWalkSchema } from '@rdt/core';
import { useNavigation } from '@react-navigation/native';

import { RouteMap } from '@/components/map/RouteMap';
import { FormScreen } from '@/components/shell/FormScreen';
import { RecordScreen } from '@/components/shell/RecordScreen';
import { WalkFields } from '@/components/walks/WalkFields';
import { WalkFigures, type WalkWithReactions } from '@/components/walks/WalkFigures';
import { WalkReactions } from '@/components/walks/WalkReactions';
import { useDbWrite } from '@/hooks/data/use-db';
import { editSlot, useEditor } from '@/hooks/forms/use-editor';
import { useForm } from '@/hooks/forms/use-form';
import { useWalkRecord } from '@/hooks/walks/use-walks';
import { saveWalks } from '@/lib/db/walk-edits';
import { t } from '@/lib/i18n';
import { phoneStamp } from '@/lib/time/phone-clock';
import { showNotice } from '@/stores/notice-store';

import type { ScreenProps } from './screens';

function WalkEditor({ walk, reactions, justEnded }: WalkWithReactions & { justEnded?: boolean }) {
  const navigation = useNavigation();
  const write = useDbWrite();
  const form = useForm(walk, (now) => enteredWalkSchema(walk, now));
  const editor = useEditor(form, editSlot('walk', walk), async (record) => {
    await write((db) => saveWalks(db, [record], phoneStamp()));
    navigation.goBack();
    if (justEnded) navigation.navigate('Home');
    showNotice({ message: t('walks.saved') });
  });
  return (
    <FormScreen title={t(justEnded ? 'walks.summaryTitle' : 'walks.editTitle')} editor={editor}>
      <RouteMap walk={walk} reactions={reactions} opens={false} />
      <WalkFigures walk={walk} reactions={reactions} />
      <WalkReactions reactions={reactions} opens={false} />
      <WalkFields form={form} />
    </FormScreen>
  );
}

export function WalkFormScreen({ route: { params } }: ScreenProps<'WalkForm'>) {
  return (
    <RecordScreen query={useWalkRecord(params.walkId)}>
      {(found) => <WalkEditor {...found} justEnded={params.justEnded} />}
    </RecordScreen>
  );
}
