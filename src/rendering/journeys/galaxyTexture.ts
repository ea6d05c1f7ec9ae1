import tile00 from '../../../assets/journeys/galaxy00.jpg';
import tile01 from '../../../assets/journeys/galaxy01.jpg';
import tile02 from '../../../assets/journeys/galaxy02.jpg';
import tile03 from '../../../assets/journeys/galaxy03.jpg';
import tile10 from '../../../assets/journeys/galaxy10.jpg';
import tile11 from '../../../assets/journeys/galaxy11.jpg';
import tile12 from '../../../assets/journeys/galaxy12.jpg';
import tile13 from '../../../assets/journeys/galaxy13.jpg';
import { describePanoramaTexture } from '../layers/milkyWayTexture';

/** The photograph with its own stars, in the layout of the sky's Milky Way. */
export const GALAXY_TEXTURE = describePanoramaTexture([
  [tile00, tile01, tile02, tile03],
  [tile10, tile11, tile12, tile13],
]);
