import { isUnfinished, type Walk } from '@rdt/core';

import { UnfinishedRow } from '@/components/home/UnfinishedRow';
import { RouteMap } from '@/components/map/RouteMap';
import { FormScreen } from '@/components/shell/FormScreen';
import { RowGroup, Section } from '@/components/ui';
import { useDogs } from '@/hooks/dogs/use-dogs';
import { useWalkEditor } from '@/hooks/walks/use-walk-editor';
import type { WalkWithReactions } from '@/hooks/walks/use-walks';
import { t } from '@/lib/i18n';
import { joinFacts } from '@/lib/i18n/format';

import { StartAndEnd } from './TimeFields';
import { NoteFields, RatingFields } from './WalkFields';
import { WalkOutcome } from './WalkOutcome';
import { WalkReactions } from './WalkReactions';

interface Props {
  own: WalkWithReactions;
  alongside: WalkWithReactions[];
  justEnded: boolean;
}

/** The summary after "End walk", and a finished walk's edit form. */
export function WalkSummary({ own, alongside, justEnded }: Props) {
  const others = alongside.map(({ walk }) => walk);
  const { form, editor } = useWalkEditor(own.walk, { leadsHome: justEnded, alongside: others });
  const { values, set } = form;
  const walks = [own, ...alongside];
  const dogs = useDogs();
  const whose = ({ dogId }: Walk, title: string) =>
    joinFacts(others.length > 0 && dogs.find(({ id }) => id === dogId)?.name, title);

  return (
    <FormScreen title={t(justEnded ? 'walks.summaryTitle' : 'walks.editTitle')} editor={editor}>
      <WalkOutcome times={values} walks={walks} />
      {walks
        .filter(({ reactions }) => reactions.some(isUnfinished))
        .map(({ walk, reactions }) => (
          <Section key={walk.id} title={whose(walk, t('home.toConfirm.title'))}>
            <RowGroup>
              {reactions.filter(isUnfinished).map((reaction) => (
                <UnfinishedRow key={reaction.id} reaction={reaction} />
              ))}
            </RowGroup>
          </Section>
        ))}
      <RouteMap walk={own.walk} reactions={walks.flatMap(({ reactions }) => reactions)} />
      <RatingFields title={whose(own.walk, t('walks.howItWent'))} value={values} onChange={set} />
      {others.map((walk) => (
        <RatingFields
          key={walk.id}
          title={whose(walk, t('walks.howItWent'))}
          value={values.ratings[walk.id] ?? walk}
          onChange={(rating) => set({ ratings: { ...values.ratings, [walk.id]: rating } })}
        />
      ))}
      <NoteFields form={form} />
      <StartAndEnd form={form} />
      {walks.map(({ walk, reactions }) => (
        <WalkReactions
          key={walk.id}
          title={whose(walk, t('walks.onThisWalk'))}
          reactions={reactions}
        />
      ))}
    </FormScreen>
  );
}
