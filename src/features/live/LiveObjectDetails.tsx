import type { ReactElement } from 'react';

import { getAircraftId } from '../../astronomy/aircraft/aircraftObjects';
import { Card } from '../../components/Card';
import { useLiveObjectsStore } from '../../state/liveObjectsStore';
import { useSkyStore } from '../../state/skyStore';

import { AircraftDetails } from './AircraftDetails';
import { PlanetHostDetails } from './PlanetHostDetails';
import { SatelliteDetails } from './SatelliteDetails';

/** What live data knows about a satellite, an aircraft or a star with planets; else nothing. */
export function LiveObjectDetails({ objectId }: { objectId: string }): ReactElement | null {
  const isNow = useSkyStore((sky) => sky.timeTravel === null);
  const report = useLiveObjectsStore(({ aircraftReports }) =>
    aircraftReports.find(({ hex }) => getAircraftId(hex) === objectId),
  );
  const [kind, catalogNumber] = objectId.split('-');

  if (!isNow) return null;
  if (report) {
    return (
      <Card>
        <AircraftDetails report={report} />
      </Card>
    );
  }
  if (kind === 'satellite') return <SatelliteDetails noradId={Number(catalogNumber)} />;
  return kind === 'hip' ? <PlanetHostDetails starId={objectId} /> : null;
}
