export { TownMap, type TownMapProps } from './TownMap';
