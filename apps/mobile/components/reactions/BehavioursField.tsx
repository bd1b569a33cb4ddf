import { behaviourSchema, BUILT_IN_BEHAVIOURS, detailKey } from '@rdt/core';
import { useState } from 'react';
import { z } from 'zod';

import { Button, Chip, ChipGroup, Dialog, Field, Labelled } from '@/components/ui';
import { useForm } from '@/hooks/forms/use-form';
import { t } from '@/lib/i18n';
import { formatBehaviour } from '@/lib/i18n/format';

const ownSchema = z.object({ behaviour: behaviourSchema });

function OwnBehaviourDialog(props: { onAdd: (behaviour: string) => void; onClose: () => void }) {
  const form = useForm({ behaviour: '' }, () => ownSchema);

  function add() {
    const own = form.check();
    if (!own) return;
    props.onAdd(own.behaviour);
    props.onClose();
  }

  return (
    <Dialog
      title={t('reactions.ownBehaviour.title')}
      onClose={props.onClose}
      action={<Button label={t('reactions.ownBehaviour.add')} onPress={add} />}
    >
      <Field
        label={t('reactions.ownBehaviour.label')}
        placeholder={t('reactions.ownBehaviour.placeholder')}
        value={form.values.behaviour}
        error={form.errors.behaviour}
        onChangeText={(behaviour) => form.set({ behaviour })}
        onSubmitEditing={add}
        autoFocus
      />
    </Dialog>
  );
}

interface Props {
  value: string[];
  suggestions: string[];
  error?: string;
  onChange: (behaviours: string[]) => void;
}

export function BehavioursField({ value, suggestions, error, onChange }: Props) {
  const [adding, setAdding] = useState(false);
  // One that was chosen under another category stays on show, or it could not be taken off.
  const offered = [...new Set([...suggestions, ...value])];

  /** A typed "bite" is Bite, with its guidance, and not a new behaviour. */
  function addOwn(typed: string) {
    const known = [...BUILT_IN_BEHAVIOURS, ...offered].find(
      (each) => detailKey(formatBehaviour(each)) === detailKey(typed),
    );
    onChange([...new Set([...value, known ?? typed])]);
  }

  return (
    <Labelled label={t('reactions.behaviours')} error={error}>
      <ChipGroup label={t('reactions.behaviours')}>
        {offered.map((behaviour) => {
          const selected = value.includes(behaviour);
          const others = value.filter((each) => each !== behaviour);
          return (
            <Chip
              key={behaviour}
              label={formatBehaviour(behaviour)}
              selected={selected}
              onPress={() => onChange(selected ? others : [...others, behaviour])}
            />
          );
        })}
        <Chip
          icon="plus"
          label={t('reactions.ownBehaviour.offer')}
          spokenLabel={t('reactions.ownBehaviour.spokenOffer')}
          onPress={() => setAdding(true)}
        />
      </ChipGroup>
      {adding && <OwnBehaviourDialog onAdd={addOwn} onClose={() => setAdding(false)} />}
    </Labelled>
  );
}
