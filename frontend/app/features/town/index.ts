export { NeighbourhoodChip } from './NeighbourhoodChip';
export { NeighbourhoodField, useNeighbourhoodOptions } from './NeighbourhoodField';
export {
  useFreshTown,
  useNeighbourhoodFilter,
  useNeighbourhoodNames,
  useNeighbourhoods,
  useTown,
} from './useTown';
