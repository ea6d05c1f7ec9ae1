import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../i18n';
import { findObject } from '../../state/findObject';
import type { Sighting } from '../../storage/schema/sightings';

/** A satellite is not bundled, so its name is known only while live data holds it. */
export function useSightingName({ objectId }: Sighting): string {
  const { t } = useTranslation();
  const language = useLanguage();
  return findObject(objectId)?.name[language] ?? t('yearInLight.sightings.satellite');
}
