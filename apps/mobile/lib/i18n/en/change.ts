export const change = {
  strength: { clear: 'Clear change', early: 'Early sign' },
  onlyFrom: {
    improving: {
      calmTaps: 'This comes from more calm moments being logged, not from milder reactions.',
      mix: 'This comes from a different mix of triggers, not from milder reactions to each.',
      practice: 'This comes from practice, not from milder real encounters.',
    },
    worsening: {
      calmTaps: 'This comes from fewer calm moments being logged, not from stronger reactions.',
      mix: 'This comes from a different mix of triggers, not from stronger reactions to each.',
      practice: 'This comes from practice, not from harder real encounters.',
    },
  },
  setbacks: 'Ups and downs are normal. If the change was sudden, ask a vet.',
  stillCalm: 'Every recent log is still calm.',
  soFar: 'So far: {{logs}}, with an average score of {{average}}.',
  soFarFew: 'So far: {{logs}}.',
  tooYoung: 'The first four-week comparison comes on {{date}}.',
  earlierThin:
    'The 4 weeks before hold too few reactions to compare with. The next comparison comes on {{date}}.',
  needsLogs: 'With 3 or more logs, a four-week comparison can start on {{date}}.',
  goodNews:
    '{{reactions}} in the last 4 weeks, over {{walks}}: too few to compare scores, which is good news.',
  fewLately: '{{reactions}} in the last 4 weeks. A comparison needs 3.',
  nothingSince: 'Nothing has been logged since {{date}}, so there is nothing to compare.',
  logsHelp: 'Calm moments count too.',
} as const;
