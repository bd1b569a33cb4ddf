import { View } from 'react-native';
import Svg, { Path, Polyline } from 'react-native-svg';

import { t } from '@/lib/i18n';
import { projection, toWorld, worldWidth } from '@/lib/map/camera';
import { usePalette } from '@/theme';

import { reachingUnder, ROUTE_WIDTH, type SurfaceProps } from './surface-props';

const SQUARE = 32;

/** Where the lines cross a side of this length, which starts at `start` in the world. */
function linesAlong(length: number, start: number, gap: number): number[] {
  const first = ((-start % gap) + gap) % gap;
  return Array.from({ length: Math.ceil(length / gap) }, (_, line) => first + line * gap);
}

/** Lines that move and grow with the ground, and the route on them. */
export function GridGround({
  camera,
  view,
  route,
  inset,
}: Required<Pick<SurfaceProps, 'camera' | 'view' | 'route' | 'inset'>>) {
  const colors = usePalette();
  const centre = toWorld(camera, worldWidth(camera.zoom));
  const gap = SQUARE * 2 ** (camera.zoom % 1);
  const height = inset.top + view.height + inset.bottom;
  const lines = [
    ...linesAlong(view.width, centre.x - view.width / 2, gap).map((x) => `M${x} 0V${height}`),
    ...linesAlong(height, centre.y - view.height / 2 - inset.top, gap).map(
      (y) => `M0 ${y}H${view.width}`,
    ),
  ];
  const points = route.map(projection(camera, view)).map(({ x, y }) => `${x},${y + inset.top}`);
  // Behind a whole screen it keeps the page's colour, so that the cards on it stand out.
  const isBackdrop = height > view.height;
  const hasRoute = points.length > 0;
  return (
    <View
      style={[reachingUnder(inset), { backgroundColor: colors.page }]}
      {...(hasRoute && { accessible: true, role: 'img', 'aria-label': t('map.route') })}
    >
      <Svg
        width={view.width}
        height={height}
        style={isBackdrop ? null : { backgroundColor: colors.fill }}
      >
        <Path d={lines.join('')} stroke={colors.hairline} strokeWidth={0.75} />
        {hasRoute && (
          <Polyline
            points={points.join(' ')}
            fill="none"
            stroke={colors.tint}
            strokeWidth={ROUTE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </View>
  );
}
