import { useEffect, useState } from 'react';

import { useIsScreenVisible } from '../../components/useIsScreenVisible';
import type { BundledSound } from '../../services/audio';
import { useServices } from '../../state/servicesContext';
import { useSettings } from '../../state/settingsStore';

/** Loops `sound` while it is switched on and the screen is in front. It starts as sky sounds are set. */
export function useSoundscape(sound: BundledSound): { isOn: boolean; toggle: () => void } {
  const { audio } = useServices();
  const [isOn, setIsOn] = useState(useSettings.getState().sounds);
  const isPlaying = useIsScreenVisible() && isOn;
  useEffect(() => (isPlaying ? audio.startLoop(sound) : undefined), [audio, sound, isPlaying]);
  return { isOn, toggle: () => setIsOn(!isOn) };
}
