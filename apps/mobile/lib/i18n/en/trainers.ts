export const trainers = {
  title: 'Trainers – coming soon',
  plan: 'In a later release you will be able to connect with a dog trainer, share the history that you choose, and follow a structured plan together.',
  meanwhile:
    'Nothing is collected or shared here. To show a trainer your log today, export it from Settings.',
} as const;
