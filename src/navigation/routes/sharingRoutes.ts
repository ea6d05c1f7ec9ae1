import { SendSkyScreen } from '../../screens/SendSkyScreen';
import { SentSkiesScreen } from '../../screens/SentSkiesScreen';

export const sharingRoutes = {
  SendSky: SendSkyScreen,
  SentSkies: SentSkiesScreen,
};
