import { HowWeKnowScreen } from '../../screens/HowWeKnowScreen';
import { SearchScreen } from '../../screens/SearchScreen';
import { TownChoiceScreen } from '../../screens/TownChoiceScreen';
import { TownPickerScreen } from '../../screens/TownPickerScreen';

export const skyRoutes = {
  Search: SearchScreen,
  TownPicker: TownPickerScreen,
  TownChoice: TownChoiceScreen,
  HowWeKnow: HowWeKnowScreen,
};
