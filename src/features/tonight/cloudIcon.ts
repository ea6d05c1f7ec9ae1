import type { IconName } from '../../components/Icon';

export function getCloudIcon(cloudFraction: number | null): IconName {
  if (cloudFraction === null) return 'cloud-offline-outline';
  return cloudFraction < 0.5 ? 'cloud-outline' : 'cloud';
}
