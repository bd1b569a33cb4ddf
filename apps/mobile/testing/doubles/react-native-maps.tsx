import {
  Children,
  type ReactElement,
  type ReactNode,
  type Ref,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { Platform, View } from 'react-native';
import type { Camera, MapMarkerProps, MapPolylineProps, MapViewProps } from 'react-native-maps';

export const PROVIDER_GOOGLE = 'google';

/** The native side: whether the build has a key, where its camera was sent, and what it lost hold of. */
export const nativeMap = {
  hasKey: false,
  cameras: [] as Partial<Camera>[],
  ghosts: [] as unknown[],
};

/**
 * As `safeAddFeature` does on Android: a child that is added anywhere but at the end overwrites the
 * one in its place, which stays on the map for good. A child that moves is removed and added.
 */
function useAndroidFeatures(children: ReactNode) {
  const held = useRef<unknown[]>([]);
  useEffect(() => {
    const keys = Children.toArray(children).map((child) => (child as ReactElement).key as unknown);
    const staying = held.current.filter((key) => keys.includes(key));
    const overwritten = staying.filter((key, index) => keys[index] !== key);
    if (Platform.OS === 'android') nativeMap.ghosts.push(...overwritten);
    held.current = keys;
  });
}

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

  useAndroidFeatures(ready && children);

  const isGoogle = Platform.OS === 'android' || props.provider === PROVIDER_GOOGLE;
  if (isGoogle && !nativeMap.hasKey) throw new Error('API key not found');
  const { heading, pitch } = props.initialCamera ?? { heading: 0, pitch: 0 };
  if (Platform.OS === 'android' && (heading === undefined || pitch === undefined)) {
    throw new Error('NoSuchKeyException');
  }
  if (Platform.OS === 'android' && props.mapPadding && !ready)
    throw new Error('NullPointerException');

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
