export interface UsualBehaviour {
  behaviour: string;
  /** In how many reactions it was ticked. */
  count: number;
  /** Its share, from 0 to 1, of the reactions that have any behaviour ticked. */
  share: number;
}

/** Takes one list for each reaction. Commonest first, then by name. */
export function usualBehaviours(lists: readonly (readonly string[])[]): UsualBehaviour[] {
  const described = lists.filter((list) => list.length > 0);
  const counts = new Map<string, number>();
  described.forEach((list) =>
    list.forEach((behaviour, index) => {
      if (list.indexOf(behaviour) === index)
        counts.set(behaviour, (counts.get(behaviour) ?? 0) + 1);
    }),
  );
  return [...counts]
    .map(([behaviour, count]) => ({ behaviour, count, share: count / described.length }))
    .sort((a, b) => b.count - a.count || (a.behaviour < b.behaviour ? -1 : 1));
}
