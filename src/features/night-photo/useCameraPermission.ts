import { useEffect, useState } from 'react';

import { useServices } from '../../state/servicesContext';

type Permission = 'pending' | 'granted' | 'denied';

/**
 * Asks once, and again on each call of the returned function. Asking whenever the app becomes
 * active would loop on Android, where the prompt itself deactivates the app.
 */
export function useCameraPermission(): [Permission, () => void] {
  const { camera } = useServices();
  const [permission, setPermission] = useState<Permission>('pending');
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    camera.requestPermission().then(
      (isGranted) => setPermission(isGranted ? 'granted' : 'denied'),
      () => setPermission('denied'),
    );
  }, [camera, attemptCount]);

  return [permission, () => setAttemptCount(attemptCount + 1)];
}
