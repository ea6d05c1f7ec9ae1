import type { DeepSpaceLink } from '../../api/liveSchemas';
import type { GroundPosition } from '../../astronomy/geodesy';

interface DeepSpaceStation extends GroundPosition {
  id: DeepSpaceLink['stationId'];
  name: string;
}

/** The three antenna complexes of the Deep Space Network, from west to east. */
export const DEEP_SPACE_STATIONS: readonly DeepSpaceStation[] = [
  { id: 'goldstone', name: 'Goldstone', latitudeDeg: 35.43, longitudeDeg: -116.89 },
  { id: 'madrid', name: 'Madrid', latitudeDeg: 40.43, longitudeDeg: -4.25 },
  { id: 'canberra', name: 'Canberra', latitudeDeg: -35.4, longitudeDeg: 148.98 },
];
