import { type ReactNode, type Ref, useImperativeHandle, useState } from 'react';
import { Platform, View } from 'react-native';
import type { Camera, MapMarkerProps, MapPolylineProps, MapViewProps } from 'react-native-maps';

export const PROVIDER_GOOGLE = 'google';

/** The native side: whether the build has a key, and where its camera was sent. */
export const nativeMap = { hasKey: false, cameras: [] as Partial<Camera>[] };

interface Props extends MapViewProps {
  ref: Ref<{ animateCamera(camera: Partial<Camera>): void }>;
  children: ReactNode;
}

/** Nothing happens until a test fires its events. As in the library, children wait for `mapReady`. */
export default function MapView({ ref, children, onMapReady, ...props }: Props) {
  const [ready, setReady] = useState(false);
  useImperativeHandle(ref, () => ({
    animateCamera: (camera) => void (ready && nativeMap.cameras.push(camera)),
  }));

  const isGoogle = Platform.OS === 'android' || props.provider === PROVIDER_GOOGLE;
  if (isGoogle && !nativeMap.hasKey) throw new Error('API key not found');
  const { heading, pitch } = props.initialCamera ?? { heading: 0, pitch: 0 };
  if (Platform.OS === 'android' && (heading === undefined || pitch === undefined)) {
    throw new Error('NoSuchKeyException');
  }

  const events = {
    onMapReady() {
      setReady(true);
      onMapReady?.();
    },
  };
  return (
    <View testID="google-map" {...(props as object)} {...events}>
      {ready && children}
    </View>
  );
}

export const Marker = (props: MapMarkerProps) => <View testID="marker" {...(props as object)} />;

export const Polyline = (props: MapPolylineProps) => <View testID="line" {...(props as object)} />;
