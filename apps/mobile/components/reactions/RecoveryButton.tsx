import type { Reaction } from '@rdt/core';
import { useState } from 'react';

import { Button } from '@/components/ui';
import { t } from '@/lib/i18n';

import { RecoveryDialog } from './RecoveryDialog';

/** Adds or corrects a reaction's recovery time. */
export function RecoveryButton({ reaction, label }: { reaction: Reaction; label?: string }) {
  const [open, setOpen] = useState(false);
  const usual = t(
    reaction.recoveryMinutes === null ? 'reactions.recovery.add' : 'reactions.recovery.change',
  );
  return (
    <>
      <Button variant="soft" small label={label ?? usual} onPress={() => setOpen(true)} />
      {open && <RecoveryDialog reaction={reaction} onClose={() => setOpen(false)} />}
    </>
  );
}
