import { useEffect } from 'react';

import { useServices } from './servicesContext';

export function useKeepAwake(isEnabled: boolean): void {
  const { system } = useServices();
  useEffect(() => (isEnabled ? system.keepScreenAwake() : undefined), [system, isEnabled]);
}
