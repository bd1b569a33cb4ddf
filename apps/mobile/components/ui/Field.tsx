import { type ComponentType, createContext, type ReactNode, use } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { radius, size, space, type, usePalette } from '@/theme';

import { FieldsContext } from './FormScroll';
import { Labelled } from './Labelled';

/** A sheet supplies its own input, through which it learns of the keyboard. */
export const InputContext = createContext<{ Input: ComponentType<TextInputProps> }>({
  Input: TextInput,
});

interface Props extends Omit<TextInputProps, 'value' | 'style'> {
  label: string;
  value: string | null;
  hint?: string;
  error?: string;
  /** One-tap answers, between the label and the input. */
  shortcuts?: ReactNode;
}

export function Field({ label, value, hint, error, shortcuts, ...input }: Props) {
  const colors = usePalette();
  const { Input } = use(InputContext);
  const { focused } = use(FieldsContext);
  return (
    <Labelled label={label} hint={hint} error={error}>
      {shortcuts}
      <Input
        aria-label={label}
        value={value ?? ''}
        maxFontSizeMultiplier={type.body.maxScale}
        onFocus={({ currentTarget }) => focused.add(currentTarget)}
        onBlur={() => focused.clear()}
        placeholderTextColor={colors.secondary}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          { color: colors.text, backgroundColor: colors.fill },
          { borderColor: error ? colors.high : 'transparent' },
        ]}
        {...input}
      />
    </Labelled>
  );
}

const styles = StyleSheet.create({
  input: {
    // A line height would push a single line off centre on iOS.
    fontFamily: type.body.style.fontFamily,
    fontSize: type.body.style.fontSize,
    minHeight: size.target + 2,
    paddingHorizontal: space.md,
    paddingVertical: space.roomy,
    borderRadius: radius.field,
    borderWidth: 1,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
