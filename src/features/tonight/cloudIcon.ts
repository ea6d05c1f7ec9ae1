import type { IconName } from '../../components/Icon';

export function getCloudIcon(cloudFraction: number): IconName {
  if (cloudFraction < 0.15) return 'moon-outline';
  return cloudFraction < 0.7 ? 'cloudy-night-outline' : 'cloudy';
}
