import { CODE_LENGTH } from '@rdt/core';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/components/ui';
import { radius, size, space, usePalette } from '@/theme';

interface Props {
  label: string;
  digits: string;
  onChange: (digits: string) => void;
  onSubmit: () => void;
}

/** One unseen input over six boxes, so that pasting and the keyboard's autofill both work. */
export function CodeBoxes({ label, digits, onChange, onSubmit }: Props) {
  const colors = usePalette();
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              { backgroundColor: colors.fill },
              { borderColor: index === digits.length ? colors.tint : 'transparent' },
            ]}
          >
            <Text variant="heading">{digits[index] ?? ' '}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        value={digits}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        onSubmitEditing={onSubmit}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: space.snug },
  box: {
    flex: 1,
    minHeight: size.button + space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    borderWidth: 2,
  },
  // iOS sends no touches to a view that is fully transparent.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: 'transparent',
  },
});
