import type { ReactNode } from 'react';

import { SaveButton, Screen, Text } from '@/components/ui';
import type { Editor } from '@/hooks/forms/use-editor';
import { useLeaveCheck } from '@/hooks/navigation/use-going-back';
import { t } from '@/lib/i18n';
import { ask } from '@/stores/question-store';

import { BackButton } from './BarButtons';

interface Props {
  title: string;
  editor: Editor;
  children: ReactNode;
}

/** A form with Save at its foot. Going back with unsaved input asks first. */
export function FormScreen({ title, editor: { draft, save, errors }, children }: Props) {
  useLeaveCheck(async () => {
    // A save that is under way leaves the screen by itself.
    if (save.busy) return false;
    if (!draft.hasInput) return true;
    const discards = await ask({
      title: t('common.discard.title'),
      choices: [{ answer: 'discard', label: t('common.discard.confirm'), destructive: true }],
      cancelLabel: t('common.discard.cancel'),
    });
    if (discards) draft.drop();
    return discards !== null;
  });

  return (
    <Screen
      title={title}
      leading={<BackButton />}
      footer={<SaveButton onPress={save.run} failure={save.error} errors={errors} />}
    >
      {draft.wasLeft && draft.hasInput && (
        <Text variant="detail" tone="secondary">
          {t('drafts.takenUp')}
        </Text>
      )}
      {children}
    </Screen>
  );
}
