import { type DogEvent, EVENT_KINDS } from '@rdt/core';

import { FormScreen } from '@/components/shell/FormScreen';
import { RecordScreen } from '@/components/shell/RecordScreen';
import {
  Button,
  Card,
  Choice,
  Field,
  Inline,
  Labelled,
  Text,
  WallClockInput,
} from '@/components/ui';
import { useDogById } from '@/hooks/dogs/use-dogs';
import { useEvent, useEventForm } from '@/hooks/events/use-event';
import { t } from '@/lib/i18n';

import type { ScreenProps } from './screens';

function EventEditor({ event }: { event: DogEvent | null }) {
  const { form, editor, remove } = useEventForm(event);
  const { values, errors, set } = form;
  const { name } = useDogById(values.dogId);
  return (
    <FormScreen title={t(event ? 'events.editTitle' : 'events.add')} editor={editor}>
      {!event && <Text tone="secondary">{t('events.intro', { name })}</Text>}
      <Card>
        <Labelled label={t('events.kindLabel')}>
          <Choice
            grow
            label={t('events.kindLabel')}
            options={EVENT_KINDS}
            value={values.kind}
            labelOf={(kind) => t(`events.kind.${kind}`)}
            onChange={(kind) => set({ kind })}
          />
        </Labelled>
        <Field
          label={t('events.label')}
          placeholder={t(`events.example.${values.kind}`)}
          value={values.label}
          error={errors.label && (values.label.trim() ? errors.label : t('events.labelRequired'))}
          onChangeText={(label) => set({ label })}
        />
        <Labelled label={t('common.date')} error={errors.date}>
          <Inline>
            <WallClockInput
              mode="date"
              label={t('common.date')}
              value={values.date}
              onChange={(date) => date && set({ date })}
            />
          </Inline>
        </Labelled>
        <Field
          multiline
          label={t('events.note')}
          value={values.note}
          error={errors.note}
          onChangeText={(note) => set({ note })}
        />
      </Card>
      {event && <Button variant="soft" accent="high" label={t('common.delete')} onPress={remove} />}
    </FormScreen>
  );
}

function SavedEvent({ id }: { id: string }) {
  return (
    <RecordScreen query={useEvent(id)}>{(event) => <EventEditor event={event} />}</RecordScreen>
  );
}

export function EventFormScreen({ route: { params } }: ScreenProps<'EventForm'>) {
  return params.eventId === null ? (
    <EventEditor event={null} />
  ) : (
    <SavedEvent id={params.eventId} />
  );
}
