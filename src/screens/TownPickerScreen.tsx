import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SitePicker } from '../features/location';

export function TownPickerScreen(): ReactElement {
  const navigation = useNavigation();
  // A position fix can arrive after the user has left.
  return <SitePicker onClose={() => navigation.isFocused() && navigation.goBack()} />;
}
