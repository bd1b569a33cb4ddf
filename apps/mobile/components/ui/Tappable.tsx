import type { ReactNode } from 'react';
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { selectedState } from '@/lib/display/selected-state';
import { notePress } from '@/stores/press-store';
import { size } from '@/theme';

interface Props {
  onPress: () => void;
  /** The name for screen readers. Without one, they read the text inside. */
  label?: string;
  /** For a button that toggles. */
  selected?: boolean;
  disabled?: boolean;
  /** For a stepper, where each of several quick taps is meant. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: big enough for a thumb, and it shows that it was pressed. */
export function Tappable({ onPress, label, selected, disabled, repeats, style, children }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...(selected !== undefined && selectedState(selected))}
      disabled={disabled}
      onPress={(event) => {
        notePress(repeats ? undefined : event);
        onPress();
      }}
      style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target },
  dimmed: { opacity: 0.55 },
});
