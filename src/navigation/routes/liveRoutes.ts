import { AlertsScreen } from '../../screens/AlertsScreen';
import { DeepSpaceLinkScreen } from '../../screens/DeepSpaceLinkScreen';
import { PassesScreen } from '../../screens/PassesScreen';
import { SunScreen } from '../../screens/SunScreen';

export const liveRoutes = {
  Passes: PassesScreen,
  DeepSpaceLink: DeepSpaceLinkScreen,
  Sun: SunScreen,
  Alerts: AlertsScreen,
};
