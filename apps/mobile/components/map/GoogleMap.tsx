import { type ReactElement, useEffect, useRef, useState } from 'react';
import MapView, { type Details, Polyline, PROVIDER_GOOGLE, type Region } from 'react-native-maps';

import { describeMarker } from '@/lib/i18n/describe-marker';
import { type Camera, clampZoom, MAX_ZOOM, TILE } from '@/lib/map/camera';
import { usePalette, useScheme } from '@/theme';

import { GoogleMarker, toLatLng } from './GoogleMarker';
import { MarkerFace, RouteEnd } from './MarkerFace';
import { NO_INSET, reachingUnder, ROUTE_WIDTH, type SurfaceProps } from './surface-props';

// Android reads every one of these fields, and crashes on a missing one.
const toNative = (camera: Camera) => ({
  center: toLatLng(camera),
  zoom: camera.zoom,
  heading: 0,
  pitch: 0,
});

/**
 * The elements with each newcomer at the end. On Android the map overwrites the child at the place
 * where another is inserted, and can then never remove it (react-native-maps issue 5977).
 */
function useOrderOfArrival(elements: (ReactElement | false | undefined)[]) {
  const byKey = new Map(
    elements.flatMap((element) => (element ? [[element.key, element] as const] : [])),
  );
  const [earlier, setEarlier] = useState([...byKey.keys()]);
  const order = [...new Set([...earlier.filter((key) => byKey.has(key)), ...byKey.keys()])];
  if (order.join('\n') !== earlier.join('\n')) setEarlier(order);
  return order.map((key) => byKey.get(key));
}

export function GoogleMap(props: SurfaceProps & { onLoaded: () => void }) {
  const { camera, view, inset = NO_INSET, route, markers, selectedKey, onMove, onPress } = props;
  const colors = usePalette();
  const scheme = useScheme();
  const map = useRef<MapView>(null);
  const [initialCamera] = useState(() => toNative(camera));
  const [ready, setReady] = useState(false);
  /** Where the owner's own gesture left the map, which needs no sending back to it. */
  const reported = useRef<Camera | null>(null);

  const { lat, lng, zoom } = camera;
  useEffect(() => {
    const own = reported.current;
    if (!ready || (own?.lat === lat && own.lng === lng && own.zoom === zoom)) return;
    reported.current = null;
    map.current?.animateCamera(toNative({ lat, lng, zoom }), { duration: 250 });
  }, [ready, lat, lng, zoom]);

  function noteGesture(region: Region, { isGesture }: Details) {
    if (!isGesture) return;
    // Across the date line, the span comes out negative.
    const span = region.longitudeDelta > 0 ? region.longitudeDelta : region.longitudeDelta + 360;
    const level = Math.log2((360 / span) * (view.width / TILE));
    // Rounded, so that a drag at a whole level is not read as a hair under it.
    const seen = {
      lat: region.latitude,
      lng: region.longitude,
      zoom: clampZoom(Math.round(level * 50) / 50),
    };
    reported.current = seen;
    onMove?.(() => seen);
  }

  const end = route[route.length - 1];
  const features = useOrderOfArrival([
    route.length > 1 && (
      <Polyline
        key="route"
        coordinates={route.map(toLatLng)}
        strokeColor={colors.tint}
        strokeWidth={ROUTE_WIDTH}
      />
    ),
    end && (
      <GoogleMarker key={scheme} position={end}>
        <RouteEnd />
      </GoogleMarker>
    ),
    ...markers.map((marker) => {
      const selected = marker.key === selectedKey;
      const label = describeMarker(marker);
      return (
        <GoogleMarker
          key={[marker.key, label, selected, scheme].join()}
          position={marker}
          label={label}
          onPress={() => onPress?.(marker)}
        >
          <MarkerFace marker={marker} selected={selected} />
        </GoogleMarker>
      );
    }),
  ]);

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={reachingUnder(inset)}
      // Android crashes on a padding that comes before its map.
      mapPadding={ready ? { ...inset, left: 0, right: 0 } : undefined}
      initialCamera={initialCamera}
      maxZoomLevel={MAX_ZOOM}
      userInterfaceStyle={scheme}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onMapLoaded={props.onLoaded}
      // The start too, so that a live map stops following while the finger is down.
      onRegionChangeStart={noteGesture}
      onRegionChangeComplete={noteGesture}
    >
      {features}
    </MapView>
  );
}
