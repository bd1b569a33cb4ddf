import { type LengthUnit, metresBetween, type Position } from '@rdt/core';

// Web Mercator as Google's map has it: at zoom 0 the world is one tile, and each level doubles it.

export interface Camera extends Position {
  zoom: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export const TILE = 256;
export const MAX_ZOOM = 19;
/** A few streets around one place. */
export const STREET_ZOOM = 17;

const MAX_LATITUDE = 85.05;
const RADIAN = Math.PI / 180;

const clamp = (value: number, least: number, most: number) =>
  value < least ? least : value > most ? most : value;

/** The short way round, so that places on either side of the date line are neighbours. */
const wrap = (distance: number, round: number) => distance - round * Math.round(distance / round);

export const clampZoom = (zoom: number): number => clamp(zoom, 0, MAX_ZOOM);

export const worldWidth = (zoom: number): number => TILE * 2 ** zoom;

/** From the top left corner of a world that is `world` points wide. */
export function toWorld({ lat, lng }: Position, world: number): Point {
  const north = Math.atanh(Math.sin(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIAN));
  return { x: (lng / 360 + 0.5) * world, y: (0.5 - north / (2 * Math.PI)) * world };
}

function fromWorld({ x, y }: Point, world: number): Position {
  const lat = Math.atan(Math.sinh((0.5 - y / world) * 2 * Math.PI)) / RADIAN;
  return { lat: clamp(lat, -MAX_LATITUDE, MAX_LATITUDE), lng: wrap((x / world - 0.5) * 360, 360) };
}

/** Returns the function that places a position relative to `origin`, a point of the world. */
export function offsetFrom(origin: Point, world: number) {
  return (position: Position): Point => {
    const { x, y } = toWorld(position, world);
    return { x: wrap(x - origin.x, world), y: y - origin.y };
  };
}

/** Returns the function that places a position in a view of this size. */
export function projection(camera: Camera, { width, height }: Size) {
  const world = worldWidth(camera.zoom);
  const offsetOf = offsetFrom(toWorld(camera, world), world);
  return (position: Position): Point => {
    const { x, y } = offsetOf(position);
    return { x: x + width / 2, y: y + height / 2 };
  };
}

/** The camera after the map was dragged by so many points. */
export function dragged(camera: Camera, by: Point): Camera {
  const world = worldWidth(camera.zoom);
  const { x, y } = toWorld(camera, world);
  return { ...fromWorld({ x: x - by.x, y: y - by.y }, world), zoom: camera.zoom };
}

/** The closest camera that has every position inside `room`. For none, the whole world. */
export function cameraFitting(
  positions: readonly Position[],
  room: Size,
  closest = STREET_ZOOM,
): Camera {
  const first = positions[0];
  if (!first) return { lat: 0, lng: 0, zoom: 0 };
  let [south, north, west, east] = [first.lat, first.lat, 0, 0];
  for (const { lat, lng } of positions) {
    const along = wrap(lng - first.lng, 360);
    if (lat < south) south = lat;
    if (lat > north) north = lat;
    if (along < west) west = along;
    if (along > east) east = along;
  }
  const from = toWorld({ lat: north, lng: first.lng + west }, TILE);
  const to = toWorld({ lat: south, lng: first.lng + east }, TILE);
  const scale = Math.min(room.width / (to.x - from.x), room.height / (to.y - from.y));
  const centre = fromWorld({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 }, TILE);
  return { ...centre, zoom: clamp(Math.log2(scale), 0, closest) };
}

const METRES_IN = { metres: 1, kilometres: 1000, feet: 0.3048, miles: 1609.344 };
const LONGER = { metres: 'kilometres', feet: 'miles' } as const;

/** The longest round distance that fits in `most` points, and its length on the map. */
export function scaleBar(camera: Camera, most: number, chosen: LengthUnit) {
  const pointEast = { lat: camera.lat, lng: camera.lng + 360 / worldWidth(camera.zoom) };
  const metres = metresBetween(camera, pointEast) * most;
  const unit = metres < METRES_IN[LONGER[chosen]] ? chosen : LONGER[chosen];
  const room = metres / METRES_IN[unit];
  const power = 10 ** Math.floor(Math.log10(room));
  const distance = power * ([5, 2].find((step) => step * power <= room) ?? 1);
  return { distance, unit, length: (most * distance) / room };
}
