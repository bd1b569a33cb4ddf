import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Tappable } from '@/components/ui';
import { describeMarker } from '@/lib/i18n/describe-marker';
import { clampZoom, dragged, type Point, projection } from '@/lib/map/camera';
import { size } from '@/theme';

import { GridGround } from './GridGround';
import { MarkerFace, ROUTE_END_SIZE, RouteEnd } from './MarkerFace';
import { ScaleBar } from './ScaleBar';
import { NO_INSET, type SurfaceProps } from './surface-props';

const centredOn = ({ x, y }: Point, side: number) =>
  ({ position: 'absolute', left: x - side / 2, top: y - side / 2 }) as const;

/** The map without tiles: the same pins and route on a grey grid. */
export function GridMap(props: SurfaceProps) {
  const { camera, view, inset = NO_INSET, route, markers, selectedKey, onMove, onPress } = props;
  const place = projection(camera, view);
  const inView = ({ x, y }: Point) => x > 0 && y > 0 && x < view.width && y < view.height;
  const end = route[route.length - 1];

  const gestures = Gesture.Simultaneous(
    Gesture.Pan()
      .runOnJS(true)
      .averageTouches(true)
      .onChange(({ changeX: x, changeY: y }) => onMove?.((from) => dragged(from, { x, y }))),
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) =>
        onMove?.((from) => ({ ...from, zoom: clampZoom(from.zoom + Math.log2(scaleChange)) })),
      ),
  );

  return (
    <GestureDetector gesture={gestures}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <GridGround camera={camera} view={view} route={route} inset={inset} />
        <ScaleBar camera={camera} />
        {end && (
          <View style={centredOn(place(end), ROUTE_END_SIZE)}>
            <RouteEnd />
          </View>
        )}
        {markers
          .filter((marker) => inView(place(marker)))
          .map((marker) => (
            <Tappable
              key={marker.key}
              label={describeMarker(marker)}
              onPress={() => onPress?.(marker)}
              style={centredOn(place(marker), size.target)}
            >
              <MarkerFace marker={marker} selected={marker.key === selectedKey} />
            </Tappable>
          ))}
      </View>
    </GestureDetector>
  );
}
