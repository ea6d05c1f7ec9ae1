import { MeteorCounterScreen } from '../../screens/MeteorCounterScreen';
import { MeteorReportScreen } from '../../screens/MeteorReportScreen';
import { MeteorSessionScreen } from '../../screens/MeteorSessionScreen';
import { MeteorSessionsScreen } from '../../screens/MeteorSessionsScreen';
import { NightPhotoScreen } from '../../screens/NightPhotoScreen';

// A finger that slides on a counting pad, or drags the photo's divider, must not close the screen.
const withoutBackGesture = { gestureEnabled: false };

export const observingRoutes = {
  MeteorCounter: { screen: MeteorCounterScreen, options: withoutBackGesture },
  MeteorReport: MeteorReportScreen,
  MeteorSession: MeteorSessionScreen,
  MeteorSessions: MeteorSessionsScreen,
  NightPhoto: { screen: NightPhotoScreen, options: withoutBackGesture },
};
