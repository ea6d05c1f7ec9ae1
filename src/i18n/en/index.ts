import { alerts } from './alerts';
import { andromeda } from './andromeda';
import { common } from './common';
import { darkSky } from './darkSky';
import { events } from './events';
import { explore } from './explore';
import { gallery } from './gallery';
import { guide } from './guide';
import { journeys } from './journeys';
import { live } from './live';
import { location } from './location';
import { meteors } from './meteors';
import { moments } from './moments';
import { nightPhoto } from './nightPhoto';
import { nights } from './nights';
import { objectSheet } from './objectSheet';
import { people } from './people';
import { pictures } from './pictures';
import { poster } from './poster';
import { provenance } from './provenance';
import { search } from './search';
import { sending } from './sending';
import { settings } from './settings';
import { sky } from './sky';
import { tonight } from './tonight';
import { widgets } from './widgets';
import { yearInLight } from './yearInLight';
import { you } from './you';

export const en = {
  alerts,
  andromeda,
  common,
  darkSky,
  events,
  explore,
  gallery,
  guide,
  journeys,
  live,
  location,
  meteors,
  moments,
  nightPhoto,
  nights,
  objectSheet,
  people,
  pictures,
  poster,
  provenance,
  search,
  sending,
  settings,
  sky,
  tonight,
  widgets,
  yearInLight,
  you,
};
