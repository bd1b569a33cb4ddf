export { GridMap as MapSurface } from './GridMap';
