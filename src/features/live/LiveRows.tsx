import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../components/Icon';
import { RowGroup, SwitchRow } from '../../components/Row';
import { updateSettings, useSettings } from '../../state/settingsStore';

import { LiveOffCard } from './LiveOffCard';

const LAYERS = [
  { setting: 'planesLayer', icon: 'airplane-outline', testID: 'planes-layer-toggle' },
  { setting: 'satellitesLayer', icon: 'sparkles-outline', testID: 'satellites-layer-toggle' },
  { setting: 'planetHostsLayer', icon: 'planet-outline', testID: 'planet-hosts-layer-toggle' },
] as const satisfies readonly { setting: string; icon: IconName; testID: string }[];

export function LiveSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const isLiveOn = useSettings((settings) => settings.liveOn);
  return (
    <SwitchRow
      icon="radio-outline"
      title={t('live.title')}
      detail={t('live.privacy')}
      isOn={isLiveOn}
      onChange={(liveOn) => updateSettings({ liveOn })}
      testID="live-toggle"
    />
  );
}

/** The switches of the sky's live layers, or the offer to turn live on. */
export function LiveLayerRows(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  if (!settings.liveOn) return <LiveOffCard subject="sky" isCompact />;

  return (
    <RowGroup>
      {LAYERS.map(({ setting, icon, testID }) => (
        <SwitchRow
          key={setting}
          icon={icon}
          title={t(`live.layers.${setting}`)}
          isOn={settings[setting]}
          onChange={(isOn) => updateSettings({ [setting]: isOn })}
          testID={testID}
        />
      ))}
    </RowGroup>
  );
}
