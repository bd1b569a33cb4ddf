import type { Position } from '@rdt/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useMapCamera } from '@/hooks/map/use-map-camera';
import { useMarkers } from '@/hooks/map/use-markers';
import { useVisible } from '@/hooks/navigation/use-visible';
import { useLargeText } from '@/hooks/ui/use-large-text';
import { t } from '@/lib/i18n';
import { projection, type Size } from '@/lib/map/camera';
import type { Marker, Pin } from '@/lib/map/markers';

import { MapButtons } from './MapButtons';
import { mapCard, MapFrame } from './MapFrame';
import { MapSurface } from './MapSurface';
import { PinCard } from './PinCard';
import type { Inset } from './surface-props';

interface Props {
  pins: readonly Pin[];
  route?: readonly Position[];
  /** Keeps the route's end in the middle, in place of fitting everything. */
  follows?: boolean;
  /** Fills the parent as a backdrop, and keeps what matters clear of its covered top and foot. */
  inset?: Inset;
}

const NO_ROUTE: Position[] = [];

/** Those of a marker's pins that have not been deleted or edited away since it was tapped. */
function stillThere(marker: Marker | null, pins: readonly Pin[]): Pin[] {
  if (!marker) return [];
  const ids = new Set(marker.pins.map(({ id }) => id));
  return pins.filter(({ id }) => ids.has(id));
}

function MapContent({ pins, route = NO_ROUTE, follows, inset, view }: Props & { view: Size }) {
  const visible = useVisible();
  const followed = follows ? route[route.length - 1] : undefined;
  const { camera, move, zoomBy, recentre, spread } = useMapCamera(
    route.concat(pins),
    view,
    followed,
  );
  const markers = useMarkers(pins, camera, view);
  const [selected, setSelected] = useState<(Marker & { isLow: boolean }) | null>(null);
  const opened = stillThere(selected, pins);

  function open(marker: Marker) {
    // The card takes the other half of the map, so that it does not cover its own pin.
    const isLow = projection(camera, view)(marker).y > view.height * 0.55;
    setSelected(spread(marker.pins) ? null : { ...marker, isLow });
  }

  return (
    <>
      {/* A native map is costly to keep. The camera and the card are here, so they outlast it. */}
      {visible && (
        <MapSurface
          camera={camera}
          view={view}
          inset={inset}
          route={route}
          markers={markers}
          selectedKey={selected?.key}
          onMove={move}
          onPress={open}
        />
      )}
      <MapButtons onZoom={inset ? undefined : zoomBy} onRecentre={recentre} />
      {selected && opened.length > 0 && (
        <PinCard
          key={selected.key}
          atTop={selected.isLow}
          pins={opened}
          onClose={() => setSelected(null)}
        />
      )}
    </>
  );
}

/** The app's one map: reactions as pins and a walk as a line. With neither, it draws nothing. */
export function PinMap(props: Props) {
  // Enough for a pin's card.
  const minHeight = useLargeText() ? 340 : 220;
  if (props.pins.length === 0 && !props.route?.length) return null;
  return (
    <MapFrame
      role="group"
      aria-label={t('map.label')}
      style={
        props.inset ? [StyleSheet.absoluteFill, props.inset] : [mapCard, { flexGrow: 1, minHeight }]
      }
    >
      {(view) => <MapContent {...props} view={view} />}
    </MapFrame>
  );
}
