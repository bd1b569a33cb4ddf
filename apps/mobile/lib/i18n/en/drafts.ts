export const drafts = {
  title: 'Not saved yet',
  takenUp: 'What you entered last time is filled in, but not saved yet.',
  resume: 'Continue',
  discard: 'Discard',
  discarded: 'Discarded',
  new: { reaction: 'Reaction', walk: 'Past walk', dog: 'New dog', event: 'Event' },
  edit: {
    reaction: 'Changes to a reaction',
    walk: 'Walk summary',
    dog: 'Changes to the profile',
    event: 'Changes to an event',
  },
} as const;
