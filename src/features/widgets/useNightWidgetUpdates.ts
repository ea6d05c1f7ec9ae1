import { debounce } from 'es-toolkit';
import { useEffect } from 'react';

import { useLanguage } from '../../i18n';
import { useServices, useStorage } from '../../state/servicesContext';
import { savedNights } from '../../storage/schema/savedNights';

import { updateNightWidget } from './nightWidget';

/** Lets the pictures of the open screen render first. */
const UPDATE_DELAY_MS = 2000;

/** Refreshes the saved-night widget at launch, and when a night or the language changes. */
export function useNightWidgetUpdates(): void {
  const services = useServices();
  const storage = useStorage();
  const language = useLanguage();

  useEffect(() => {
    const scheduleUpdate = debounce(
      () => void updateNightWidget(services, storage, language).catch(console.error),
      UPDATE_DELAY_MS,
    );
    scheduleUpdate();
    const unsubscribe = storage.subscribe([savedNights], scheduleUpdate);
    return () => {
      unsubscribe();
      scheduleUpdate.cancel();
    };
  }, [services, storage, language]);
}
