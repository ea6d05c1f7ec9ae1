import { MomentEditorScreen } from '../../screens/MomentEditorScreen';
import { MomentInvitationScreen } from '../../screens/MomentInvitationScreen';
import { MomentScreen } from '../../screens/MomentScreen';
import { PersonEditorScreen } from '../../screens/PersonEditorScreen';
import { PersonScreen } from '../../screens/PersonScreen';
import { SendSkyScreen } from '../../screens/SendSkyScreen';
import { SentSkiesScreen } from '../../screens/SentSkiesScreen';

export const sharingRoutes = {
  SendSky: SendSkyScreen,
  SentSkies: SentSkiesScreen,
  Person: PersonScreen,
  PersonEditor: PersonEditorScreen,
  Moment: MomentScreen,
  MomentEditor: MomentEditorScreen,
  MomentInvitation: MomentInvitationScreen,
};
