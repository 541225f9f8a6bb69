export { MapFrame as AppMap } from './MapFrame';
