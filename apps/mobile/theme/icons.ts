import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { Category, EventKind } from '@rdt/core';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const categoryIcons: Record<Category, IconName> = {
  dog: 'dog-side',
  person: 'account',
  noise: 'volume-high',
  vehicle: 'car',
  unpredictable: 'flash',
  other: 'dots-horizontal',
};

export const eventIcons: Record<EventKind, IconName> = {
  medication: 'pill',
  training: 'school',
  equipment: 'dog-service',
  health: 'stethoscope',
  home: 'home',
  other: 'flag',
};
