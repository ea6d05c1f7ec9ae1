import { AndromedaEditorScreen } from '../../screens/AndromedaEditorScreen';
import { AndromedaScreen } from '../../screens/AndromedaScreen';
import { BackupScreen } from '../../screens/BackupScreen';
import { CreditsScreen } from '../../screens/CreditsScreen';
import { NightEditorScreen } from '../../screens/NightEditorScreen';
import { PosterComposerScreen } from '../../screens/PosterComposerScreen';
import { PostersScreen } from '../../screens/PostersScreen';
import { SavedNightScreen } from '../../screens/SavedNightScreen';
import { SavedNightsScreen } from '../../screens/SavedNightsScreen';
import { SettingsScreen } from '../../screens/SettingsScreen';
import { SightingEditorScreen } from '../../screens/SightingEditorScreen';
import { SightingsScreen } from '../../screens/SightingsScreen';
import { YearInLightScreen } from '../../screens/YearInLightScreen';

export const keepsakeRoutes = {
  AndromedaEditor: AndromedaEditorScreen,
  Andromeda: AndromedaScreen,
  Backup: BackupScreen,
  Credits: CreditsScreen,
  NightEditor: NightEditorScreen,
  PosterComposer: PosterComposerScreen,
  Posters: PostersScreen,
  SavedNight: SavedNightScreen,
  SavedNights: SavedNightsScreen,
  Settings: SettingsScreen,
  SightingEditor: SightingEditorScreen,
  Sightings: SightingsScreen,
  YearInLight: YearInLightScreen,
};
