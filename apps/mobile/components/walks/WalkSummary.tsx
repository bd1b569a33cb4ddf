import { isUnfinished } from '@rdt/core';

import { UnfinishedRow } from '@/components/home/UnfinishedRow';
import { RouteMap } from '@/components/map/RouteMap';
import { ReactionRow } from '@/components/reactions/ReactionRow';
import { FormScreen } from '@/components/shell/FormScreen';
import { RowGroup, Section } from '@/components/ui';
import { useDogById } from '@/hooks/dogs/use-dogs';
import { useWalkEditor, type WalkRating } from '@/hooks/walks/use-walk-editor';
import type { WalkWithReactions } from '@/hooks/walks/use-walks';
import { t } from '@/lib/i18n';

import { StartAndEnd } from './TimeFields';
import { NoteFields, RatingFields } from './WalkFields';
import { WalkOutcome } from './WalkOutcome';

interface DogProps extends WalkWithReactions {
  isNamed: boolean;
  rating: WalkRating;
  onRate: (rating: WalkRating) => void;
}

/** One dog's logs, with a button on each score that is still to be confirmed, and its rating. */
function DogPart({ walk, reactions, isNamed, rating, onRate }: DogProps) {
  const { name } = useDogById(walk.dogId);
  return (
    <Section title={isNamed ? name : t('walks.onThisWalk')}>
      {reactions.length > 0 && (
        <RowGroup>
          {reactions.map((reaction) => {
            const LogRow = isUnfinished(reaction) ? UnfinishedRow : ReactionRow;
            return <LogRow key={reaction.id} reaction={reaction} />;
          })}
        </RowGroup>
      )}
      <RatingFields value={rating} onChange={onRate} />
    </Section>
  );
}

interface Props {
  own: WalkWithReactions;
  alongside: WalkWithReactions[];
  justEnded: boolean;
}

/** The summary after "End walk", and a finished walk's edit form. */
export function WalkSummary({ own, alongside, justEnded }: Props) {
  const { form, editor } = useWalkEditor(own.walk, {
    leadsHome: justEnded,
    alongside: alongside.map(({ walk }) => walk),
  });
  const { values, set } = form;
  const walks = [own, ...alongside];
  return (
    <FormScreen title={t(justEnded ? 'walks.summaryTitle' : 'walks.editTitle')} editor={editor}>
      <WalkOutcome times={values} walks={walks} />
      <RouteMap walk={own.walk} reactions={walks.flatMap(({ reactions }) => reactions)} />
      <DogPart {...own} isNamed={alongside.length > 0} rating={values} onRate={set} />
      {alongside.map(({ walk, reactions }) => (
        <DogPart
          key={walk.id}
          {...{ walk, reactions }}
          isNamed
          rating={values.ratings[walk.id] ?? walk}
          onRate={(rating) => set({ ratings: { ...values.ratings, [walk.id]: rating } })}
        />
      ))}
      <NoteFields form={form} />
      <StartAndEnd form={form} />
    </FormScreen>
  );
}
