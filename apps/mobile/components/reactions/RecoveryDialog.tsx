import { type Reaction, reactionSchema } from '@rdt/core';
import { useState } from 'react';

import { Dialog, SaveButton } from '@/components/ui';
import { useDogById } from '@/hooks/dogs/use-dogs';
import { useReactionWrites } from '@/hooks/reactions/use-reaction-writes';
import { useAction } from '@/hooks/ui/use-action';
import { t } from '@/lib/i18n';
import { formatRecovery } from '@/lib/i18n/format';

import { RecoveryField } from './RecoveryField';

const minutesSchema = reactionSchema.shape.recoveryMinutes;

interface Props {
  reaction: Reaction;
  /** What a timer that ran long shows, for the owner to confirm or correct. */
  timed?: number;
  onClose: () => void;
}

export function RecoveryDialog({ reaction, timed, onClose }: Props) {
  const { name } = useDogById(reaction.dogId);
  const { setRecovery } = useReactionWrites();
  const [minutes, setMinutes] = useState(timed ?? reaction.recoveryMinutes);
  const [tried, setTried] = useState(false);
  const valid = minutesSchema.safeParse(minutes).data ?? null;
  const save = useAction(
    async () => {
      if (valid === null) return setTried(true);
      await setRecovery(reaction.id, valid);
      onClose();
    },
    { inline: true },
  );

  return (
    <Dialog
      title={
        timed
          ? t('reactions.timer.lateTitle', { recovery: formatRecovery(timed) })
          : t('reactions.recovery.question', { name })
      }
      message={timed ? t('reactions.timer.lateMessage', { name }) : undefined}
      onClose={onClose}
      action={<SaveButton onPress={save.run} failure={save.error} errors={{}} />}
    >
      <RecoveryField value={minutes} invalid={tried && valid === null} onChange={setMinutes} />
    </Dialog>
  );
}
