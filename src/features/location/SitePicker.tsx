import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Site } from '../../astronomy/observer';
import { Button } from '../../components/Button';
import { requestConfirmation } from '../../components/ConfirmationHost';
import { useServices } from '../../state/servicesContext';
import { useSiteStore } from '../../state/siteStore';

import { TownPicker } from './TownPicker';
import { chooseTown, locateUser, refreshSite } from './locate';
import { lookUpPlaceName } from './placeName';

/** Chooses where the user is. It has no `onClose` at launch, when there is nothing behind it. */
export function SitePicker({ onClose }: { onClose?: () => void }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { site, origin, placeName, fixStatus } = useSiteStore();
  const [error, setError] = useState<string>();
  const [isLookingUp, setIsLookingUp] = useState(false);

  async function requestPosition(): Promise<void> {
    setError(undefined);
    if (await locateUser(services, { canPrompt: true })) return onClose?.();
    const failure = useSiteStore.getState().fixStatus;
    if (failure === 'denied' || failure === 'unavailable')
      setError(t(`location.failure.${failure}`));
  }

  async function openSettings(): Promise<void> {
    await services.system.openSettings();
    setError(undefined);
    useSiteStore.setState({ fixStatus: 'idle' });
    refreshSite(services);
  }

  async function requestPlaceName(unnamedSite: Site): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('location.lookUp.action'),
      message: t('location.lookUp.message'),
      confirmLabel: t('location.lookUp.confirm'),
    });
    if (!isConfirmed) return;
    setIsLookingUp(true);
    const isNamed = await lookUpPlaceName(services.location, unnamedSite);
    setIsLookingUp(false);
    setError(isNamed ? undefined : t('location.lookUp.failed'));
  }

  function renderAction(): ReactElement {
    if (fixStatus === 'denied') {
      return (
        <Button
          variant="text"
          icon="locate-outline"
          label={t('location.allowInSettings')}
          onPress={openSettings}
          testID="allow-location"
        />
      );
    }
    if (site && origin === 'fix' && placeName === null) {
      return (
        <Button
          variant="text"
          icon="globe-outline"
          label={t('location.lookUp.action')}
          isBusy={isLookingUp}
          onPress={() => requestPlaceName(site)}
          testID="look-up-place-name"
        />
      );
    }
    return (
      <Button
        variant="text"
        icon="locate-outline"
        label={t('location.usePosition')}
        isBusy={fixStatus === 'locating'}
        onPress={requestPosition}
        testID="use-my-position"
      />
    );
  }

  return (
    <TownPicker
      overline={t(`location.overline.${fixStatus}`)}
      title={t('location.title')}
      hint={
        site && origin
          ? t(`location.current.${origin}`, { place: placeName ?? site.townName })
          : t('location.hint')
      }
      initialTownId={site?.townId}
      getConfirmLabel={(town) => t('location.showSky', { town: town.name })}
      onConfirm={(town) => {
        // Confirming the town of the present fix must not stop the site from following the phone.
        if (origin !== 'fix' || town.id !== site?.townId) chooseTown(town);
        onClose?.();
      }}
      onClose={onClose}
      error={error}
      action={renderAction()}
    />
  );
}
