import { Pressable, StyleSheet, Switch, View } from 'react-native';

import { notePress } from '@/stores/press-store';
import { type IconName, usePalette } from '@/theme';

import { Covered } from './Covered';
import { Row } from './Row';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, which makes it a target for a thumb. The switch only shows it. */
export function SwitchRow({ value, onChange, ...row }: Props) {
  const colors = usePalette();
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      onPress={(event) => {
        notePress(event);
        onChange(!value);
      }}
    >
      <Row
        {...row}
        trailing={
          <View style={styles.display}>
            <Covered covered fill={false}>
              <Switch
                value={value}
                trackColor={{ true: colors.tint, false: colors.secondary }}
                thumbColor={colors.knob}
                // The web's name for the thumb's colour while it is on.
                {...{ activeThumbColor: colors.knob }}
              />
            </Covered>
          </View>
        }
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({ display: { pointerEvents: 'none' } });
