import { StyleSheet, type TextStyle } from 'react-native';

/**
 * A fixed style for each of the theme's values. Every text and stack takes one, and in a browser a
 * style that is written inline is worked out again for each of them.
 */
export function styleEach<Name extends string, Value, Style extends TextStyle>(
  values: Record<Name, Value>,
  styleOf: (value: Value) => Style,
): Record<Name, Style> {
  const entries = Object.entries<Value>(values).map(([name, value]) => [name, styleOf(value)]);
  return StyleSheet.create(Object.fromEntries(entries) as Record<Name, Style>);
}
