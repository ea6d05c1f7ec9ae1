import { MeteorSessionsScreen } from '../../screens/MeteorSessionsScreen';
import { NightPhotoScreen } from '../../screens/NightPhotoScreen';

export const observingRoutes = {
  MeteorSessions: MeteorSessionsScreen,
  NightPhoto: NightPhotoScreen,
};
