export { PlainMap as MapSurface } from './plain';
