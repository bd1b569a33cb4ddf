export const guidance = {
  rest: {
    title: 'Time for a rest',
    why: 'It took {{name}} {{recovery}} to settle.',
    advice:
      'Keep things quiet: sleep, sniffing and easy games, away from triggers. If long recoveries keep happening or are new, consult a qualified trainer or vet.',
  },
  compared: '{{recovery}}; before this, {{name}} usually took {{median}}.',
  aboveMedian: {
    title: 'Slower to settle than usual',
    advice: 'Increase the distance from triggers, and keep the next walk shorter.',
  },
  quicker: {
    title: 'Quicker to settle than usual',
    advice: 'That is worth noticing. Whatever helped is worth doing again.',
  },
  asUsual: {
    title: 'Settled in the usual time',
  },
  first: {
    title: 'First recovery time',
    why: '{{recovery}}. There is no earlier one to compare it with.',
  },
  general: {
    title: 'Recovery tip',
    median_one: '{{name}} settled in {{median}}, the one time that it was noted.',
    median_other: '{{name}} usually settles in {{median}} (median of the last {{count}}).',
    noData:
      'After a reaction, tap “Settled” once {{name}} is back to normal, to learn how long it takes.',
  },
  advice: {
    arcAway: 'When a dog appears, curve away or cross the road before yours locks on.',
    rewardNoticingDogs: 'Reward a calm look at a dog, from far enough away that treats still work.',
    noDogGreetings: 'Skip greetings on the lead. Walking past at a distance is a good result.',
    treatsFromYou: 'Step aside for people, and let treats come from you, not from the stranger.',
    askForSpace: 'Ask people to ignore your dog, and offer a quiet room when visitors come.',
    heedGrowl: 'A growl asks for space. Move away calmly, and never punish it.',
    offerRefuge: 'Keep a refuge open, such as a covered bed in an inner room, to use at will.',
    softenSound: 'Close windows and curtains, and put on steady background sound.',
    planAroundNoise: 'When fireworks or storms are likely, go out early and be home before them.',
    quieterRoads: 'Choose a quieter road, and walk between your dog and the traffic.',
    watchTrafficFromAfar: 'Watch wheels from far back and reward each calm look. Go closer slowly.',
    secureLead: 'Near roads, use a well-fitted harness and a fixed-length lead.',
    openRoutes: 'Pick open routes with a long view, and take corners and doorways wide.',
    ownPace: 'Let your dog look at new things from afar, approach by choice, and leave.',
    noteWhatCameBefore: 'When there is no clear cause, note what came before. It often adds up.',
    leaveCalmly: 'Leave calmly, and reward your dog for turning away with you.',
    nameTheTrigger: 'Give the trigger the same detail each time, so that the log can compare it.',
    smallSteps: 'Practise with an easy version, reward noticing it, and build up gradually.',
  },
} as const;
