import { buildDeepSkyObjects } from './catalog/deepSky';
import { buildAsterisms, buildConstellations } from './catalog/patterns';
import { buildStars } from './catalog/stars';

buildStars();
buildConstellations();
buildAsterisms();
buildDeepSkyObjects();
