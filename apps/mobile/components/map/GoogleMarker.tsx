import type { Position } from '@rdt/core';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { type LatLng, Marker } from 'react-native-maps';

export const toLatLng = ({ lat, lng }: Position): LatLng => ({ latitude: lat, longitude: lng });

const CENTRE = { x: 0.5, y: 0.5 };

interface Props {
  position: Position;
  label?: string;
  onPress?: () => void;
  /** Drawn once, as a picture. Give the marker a new key when it should look different. */
  children: ReactNode;
}

export function GoogleMarker({ position, label, onPress, children }: Props) {
  // Tracking redraws the picture without end, but one taken before layout is blank.
  const [laidOut, setLaidOut] = useState(false);
  return (
    <Marker
      coordinate={toLatLng(position)}
      anchor={CENTRE}
      tracksViewChanges={!laidOut}
      zIndex={onPress ? 1 : 0}
      accessibilityRole={onPress && 'button'}
      accessibilityLabel={label}
      onPress={onPress}
    >
      <View collapsable={false} onLayout={() => setLaidOut(true)}>
        {children}
      </View>
    </Marker>
  );
}
