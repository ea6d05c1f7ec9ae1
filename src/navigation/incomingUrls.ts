import {
  getActionFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigationAction,
} from '@react-navigation/native';

import { APP_URL_PREFIX } from '../services/links';

/** The routes that a link, a notification or a widget can open, by URL path. */
const LINKING_CONFIG: LinkingOptions<ReactNavigation.RootParamList>['config'] = {
  screens: {
    MomentInvitation: 'm/:remoteId',
    Moment: 'moment/:momentId',
    SavedNight: 'night/:nightId',
    SavedNights: 'nights',
    Passes: 'passes',
    Sun: 'sun',
    EventDetail: { path: 'event/:eventTimeMs', parse: { eventTimeMs: Number } },
    Tabs: { screens: { Sky: 'guide/:guideTargetId' } },
  },
};

/** The host of a web link is not checked, because no request is ever sent to it. */
const URL_PATTERN = new RegExp(`^(?:${APP_URL_PREFIX}|https?://[^/]+/)([\\w/-]*)(?:[?#]|$)`);

/** Undefined for a URL that names no route. The query is ignored. */
export function createActionForUrl(url: string): NavigationAction | undefined {
  const path = URL_PATTERN.exec(url)?.[1];
  const state = path ? getStateFromPath(path, LINKING_CONFIG) : undefined;
  return state && getActionFromState(state);
}
