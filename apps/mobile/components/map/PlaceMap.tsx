import type { Reaction } from '@rdt/core';
import { StyleSheet } from 'react-native';

import { Covered } from '@/components/ui';
import { t } from '@/lib/i18n';
import { STREET_ZOOM } from '@/lib/map/camera';
import { type Marker, pinsOf } from '@/lib/map/markers';

import { mapCard, MapFrame } from './MapFrame';
import { MapSurface } from './MapSurface';

/** A picture of where one reaction happened. It takes no touches, so the page scrolls over it. */
export function PlaceMap({ reaction }: { reaction: Reaction }) {
  const [pin] = pinsOf([reaction]);
  if (!pin) return null;
  const { id: key, lat, lng } = pin;
  const markers: Marker[] = [{ key, lat, lng, pins: [pin] }];
  return (
    <MapFrame accessible role="img" aria-label={t('map.place')} style={[mapCard, styles.still]}>
      {(view) => (
        <Covered covered>
          <MapSurface
            camera={{ lat, lng, zoom: STREET_ZOOM }}
            view={view}
            route={[]}
            markers={markers}
          />
        </Covered>
      )}
    </MapFrame>
  );
}

const styles = StyleSheet.create({ still: { height: 150, pointerEvents: 'box-only' } });
