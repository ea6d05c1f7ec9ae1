import { PosterComposerScreen } from '../../screens/PosterComposerScreen';
import { SettingsScreen } from '../../screens/SettingsScreen';

export const keepsakeRoutes = {
  PosterComposer: PosterComposerScreen,
  Settings: SettingsScreen,
};
