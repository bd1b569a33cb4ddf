import { StyleSheet } from 'react-native';

import type { IconName, Tone } from '@/theme';

import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  repeats?: boolean;
}

export function IconButton({ icon, label, onPress, tone, repeats }: Props) {
  return (
    <Tappable label={label} onPress={onPress} repeats={repeats} style={styles.button}>
      <Icon name={icon} tone={tone} size={icon === 'close' ? 20 : 26} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
