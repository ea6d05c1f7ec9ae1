import { HowWeKnowScreen } from '../../screens/HowWeKnowScreen';
import { SearchScreen } from '../../screens/SearchScreen';
import { TownPickerScreen } from '../../screens/TownPickerScreen';

export const skyRoutes = {
  Search: SearchScreen,
  TownPicker: TownPickerScreen,
  HowWeKnow: HowWeKnowScreen,
};
