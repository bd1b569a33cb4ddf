import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { type Details, Polyline, PROVIDER_GOOGLE, type Region } from 'react-native-maps';

import { type Camera, clampZoom, MAX_ZOOM, TILE } from '@/lib/map/camera';
import { usePalette, useScheme } from '@/theme';

import { GoogleMarker, toLatLng } from './GoogleMarker';
import { describeMarker, MarkerFace, markerScore, RouteEnd } from './MarkerFace';
import { ROUTE_WIDTH, type SurfaceProps } from './surface-props';

// Android reads every one of these fields, and crashes on a missing one.
const toNative = (camera: Camera) => ({
  center: toLatLng(camera),
  zoom: camera.zoom,
  heading: 0,
  pitch: 0,
});

export function GoogleMap(props: SurfaceProps & { onLoaded: () => void }) {
  const { camera, view, route, markers, selectedKey, onMove, onPress } = props;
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
    onMove(() => seen);
  }

  const end = route[route.length - 1];
  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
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
      {route.length > 1 && (
        <Polyline
          coordinates={route.map(toLatLng)}
          strokeColor={colors.tint}
          strokeWidth={ROUTE_WIDTH}
        />
      )}
      {end && (
        <GoogleMarker key={scheme} position={end}>
          <RouteEnd />
        </GoogleMarker>
      )}
      {markers.map((marker) => {
        const selected = marker.key === selectedKey;
        return (
          <GoogleMarker
            key={[marker.key, markerScore(marker), selected, scheme].join()}
            position={marker}
            label={describeMarker(marker)}
            onPress={() => onPress(marker)}
          >
            <MarkerFace marker={marker} selected={selected} />
          </GoogleMarker>
        );
      })}
    </MapView>
  );
}
