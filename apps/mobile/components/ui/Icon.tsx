import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { type IconName, size as sizes, type Tone, usePalette } from '@/theme';

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function Icon({ name, tone = 'tint', size = sizes.icon }: Props) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}
