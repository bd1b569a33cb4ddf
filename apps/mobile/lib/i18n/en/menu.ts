export const menu = {
  open: 'Open menu',
  close: 'Close menu',
  Home: 'Home',
  History: 'History',
  Insights: 'Insights',
  Map: 'Map',
  Dogs: 'Dogs',
  Trainers: 'Trainers',
  Settings: 'Settings',
  privacy: 'Your log stays on this phone.',
} as const;
