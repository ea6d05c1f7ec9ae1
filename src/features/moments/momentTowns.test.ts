import { TOWN_IDS } from '../../../test/sharingSamples';
import { createSiteFromTown } from '../../astronomy/townSite';
import { getTown } from '../../catalog/towns';

import { getMomentTowns } from './momentTowns';

const MOMENT = { townId: TOWN_IDS.lisbon, personTownId: TOWN_IDS.istanbul };
const BERLIN_SITE = createSiteFromTown(getTown(TOWN_IDS.berlin));

test.each([
  ['scheduled', 'Berlin'],
  ['live', 'Berlin'],
  ['done', 'Lisbon'],
])('a %s moment for Lisbon shows a user who is in Berlin in %s', (phase, expectedName) => {
  expect(getMomentTowns(MOMENT, BERLIN_SITE, phase)[0].name).toBe(expectedName);
});
