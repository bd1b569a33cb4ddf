import { Pressable, StyleSheet, View } from 'react-native';

import { type IconName, radius, usePalette } from '@/theme';

import { Row } from './Row';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which makes it a target for a thumb. */
export function SwitchRow({ value, onChange, ...row }: Props) {
  const colors = usePalette();
  const track = { backgroundColor: value ? colors.tint : colors.secondary };
  return (
    <Pressable role="switch" aria-checked={value} onPress={() => onChange(!value)}>
      <Row
        {...row}
        trailing={
          <View style={[styles.track, track, value && styles.on]}>
            <View style={[styles.knob, { backgroundColor: colors.knob }]} />
          </View>
        }
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radius.round },
  on: { alignItems: 'flex-end' },
  knob: { width: 24, height: 24, borderRadius: radius.round },
});
