import type { Profile, TriggerProfile } from './profile';

type Trigger = Omit<TriggerProfile, 'weight' | 'levels'>;

const DOGS: Trigger = {
  category: 'dog',
  details: [
    { label: 'Off lead', weight: 3, effect: 2.2 },
    { label: 'Head on', weight: 3, effect: 0.4 },
    { label: 'Behind a fence', weight: 2 },
    { label: 'Staring', weight: 2 },
    { label: 'Large', weight: 2 },
  ],
  alsoNoted: 'Large',
  behaviours: ['stare', 'whine', 'pull', 'hackles', 'bark', 'lunge'],
  notes: [
    'Came out from behind a parked van',
    'Crossed the road in time',
    'Narrow path, no way round',
  ],
};

const PEOPLE: Trigger = {
  category: 'person',
  details: [
    { label: 'Reaching out', weight: 3, effect: 2.6 },
    { label: 'Child', weight: 2, effect: 0.4 },
    { label: 'Runner', weight: 3 },
    { label: 'Hat or hood', weight: 2 },
    { label: 'Courier', weight: 1.5, hours: [10, 15] },
    { label: 'Visitor', weight: 1, hours: [13, 16] },
  ],
  alsoNoted: 'Hat or hood',
  behaviours: ['stare', 'freeze', 'hide', 'growl', 'bark', 'flee'],
  notes: ['Asked them to give us room', 'Took a treat from me straight after', 'Busier than usual'],
};

const NOISES: Trigger = {
  category: 'noise',
  details: [
    { label: 'Fireworks', weight: 1.5, effect: 3.2, hours: [20, 23.5] },
    { label: 'Thunder', weight: 1, effect: 1.5, hours: [13, 16] },
    { label: 'Doorbell', weight: 4, effect: -0.5, hours: [10, 16] },
    { label: 'Alarm beep', weight: 2, hours: [9, 22] },
    { label: 'Building work', weight: 2, hours: [9, 16] },
  ],
  behaviours: ['freeze', 'pant', 'pace', 'whine', 'tremble', 'hide'],
  notes: ['Went under the bed', 'Closed the curtains and put the radio on', 'Settled in the den'],
};

const VEHICLES: Trigger = {
  category: 'vehicle',
  details: [
    { label: 'Skateboard', weight: 2, effect: 2.4 },
    { label: 'Bike', weight: 4 },
    { label: 'Lorry', weight: 2, effect: 0.4 },
    { label: 'Scooter', weight: 2 },
  ],
  behaviours: ['stare', 'pull', 'bark', 'chase', 'lunge'],
  notes: ['Came up from behind us', 'Watched from the grass verge'],
};

const SURPRISES: Trigger = {
  category: 'unpredictable',
  details: [
    { label: 'Round a corner', weight: 4, effect: 0.5 },
    { label: 'Door opening', weight: 2 },
    { label: 'New object', weight: 3 },
    { label: 'No visible cause', weight: 2 },
  ],
  behaviours: ['stare', 'freeze', 'pant', 'bark', 'tremble', 'flee'],
  notes: ['The bins had been moved', 'Went back to sniff it afterwards', 'Windy, jumpy all walk'],
};

const ANIMALS: Trigger = {
  category: 'other',
  details: [
    { label: 'Cat', weight: 3 },
    { label: 'Wildlife', weight: 2 },
  ],
  behaviours: ['stare', 'whine', 'pull', 'chase'],
  notes: ['Turned away when I called'],
};

/** Clearly improving. Distance matters most, and so do dogs off lead. */
export const DOG_REACTIVE: Profile = {
  dog: {
    name: 'Bramble',
    breed: 'Collie cross',
    sex: 'female',
    knownTriggers: ['dog', 'dog:Off lead'],
    thresholdNotes: 'Can watch a calm dog from across the road. Turn back if one is off lead.',
  },
  ageInDays: 1400,
  start: { lat: 51.4425, lng: -0.2745 },
  triggers: [
    {
      ...DOGS,
      weight: 9,
      levels: [7, 6.9, 6.8, 6.8, 6.7, 6.6, 6.6, 6.5, 6.5, 6.4, 6.4, 3.2, 2.9, 2.8],
    },
    { ...ANIMALS, weight: 1, levels: [4, 3.5] },
  ],
  effects: { nearer: 1.3 },
  recovery: 9,
};

/** Holding steady. Worst with a hand reaching out, and in the evening. */
export const PEOPLE_REACTIVE: Profile = {
  dog: {
    name: 'Otto',
    breed: 'Dachshund',
    sex: 'male',
    knownTriggers: ['person', 'person:Reaching out'],
    thresholdNotes: 'Fine if people ignore him. Step aside before anyone bends down.',
  },
  ageInDays: 2000,
  start: { lat: 53.5345, lng: -2.2535 },
  triggers: [
    { ...PEOPLE, weight: 9, levels: [5.4, 4.8, 4, 3.9, 3.9] },
    { ...DOGS, weight: 1, levels: [2.5, 2.5] },
  ],
  effects: { nearer: 0.4, evening: 2 },
  recovery: 12,
};

/** Never walked, and worse lately. Fireworks are hardest, and recoveries are long. */
export const NOISE_REACTIVE: Profile = {
  dog: {
    name: 'Luna',
    breed: 'Greyhound',
    sex: 'female',
    knownTriggers: ['noise', 'noise:Fireworks', 'noise:Thunder'],
    thresholdNotes: 'Keep the bedroom door open so that she can reach her den.',
  },
  ageInDays: 3300,
  start: { lat: 55.9445, lng: -3.1615 },
  triggers: [{ ...NOISES, weight: 1, levels: [4.6, 4.5, 4.2, 4.2, 4, 4, 5.3, 5.5] }],
  effects: {},
  recovery: 24,
};

/** Slowly improving. One fright makes the next one worse. */
export const UNPREDICTABLE_REACTIVE: Profile = {
  dog: {
    name: 'Pip',
    breed: 'Terrier cross',
    sex: 'male',
    knownTriggers: ['unpredictable', 'unpredictable:Moved bins'],
    thresholdNotes: 'Take corners wide. After one fright, head home the quiet way.',
  },
  ageInDays: 800,
  start: { lat: 51.4465, lng: -2.6725 },
  triggers: [
    { ...SURPRISES, weight: 7, levels: [5.4, 5.2, 5, 4.9, 4.7, 3.8] },
    { ...VEHICLES, weight: 2, levels: [3.4, 3] },
    { ...PEOPLE, weight: 1, levels: [3, 3] },
  ],
  effects: { nearer: 0.2, stacking: 2.4 },
  recovery: 14,
};

/** Better with dogs, worse with vehicles, and unchanged with the rest. */
export const MIXED: Profile = {
  dog: {
    name: 'Juno',
    breed: 'German Shepherd',
    sex: 'female',
    knownTriggers: ['dog', 'person', 'noise', 'vehicle', 'vehicle:Skateboard'],
    thresholdNotes: 'Needs about 15 m from dogs. Avoid the skate park after school.',
  },
  ageInDays: 1100,
  start: { lat: 52.5665, lng: -1.8555 },
  triggers: [
    {
      ...DOGS,
      weight: 7,
      levels: [6.6, 6.6, 6.5, 6.5, 6.4, 6.4, 6.4, 6.3, 6.3, 6.3, 6.2, 3.3, 3, 3],
    },
    { ...VEHICLES, weight: 5, levels: [3.6, 3.6, 3.6, 3.7, 3.7, 3.8, 6.2, 6.4] },
    { ...PEOPLE, weight: 3, levels: [3, 2.8] },
    { ...NOISES, weight: 3, levels: [5.4, 5.4] },
    { ...SURPRISES, weight: 1.5, levels: [4, 4] },
    { ...ANIMALS, weight: 1, levels: [3.4, 3.4] },
  ],
  effects: { nearer: 0.9, stacking: 0.5 },
  recovery: 11,
};

/** Two years of progress, too slow for any two neighbouring months to show. */
export const SLOW_AND_STEADY: Profile = {
  dog: {
    name: 'Maple',
    breed: 'Lurcher',
    sex: 'female',
    knownTriggers: ['dog', 'vehicle', 'dog:Off lead'],
    thresholdNotes: 'Used to need the length of the street. Now manages across the road.',
  },
  ageInDays: 700,
  start: { lat: 53.3745, lng: -1.5035 },
  triggers: [
    { ...DOGS, weight: 7, levels: [8.4, 7.4, 6.6, 5.9, 4.9, 4.4, 4, 3.8, 3.8] },
    { ...VEHICLES, weight: 3, levels: [7, 6.2, 5.2, 4.4, 3.8, 3.8] },
  ],
  effects: { nearer: 1 },
  recovery: 10,
};
