import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { renderWithProviders } from '../../../test/renderWithProviders';
import { TownChoiceScreen } from '../../screens/TownChoiceScreen';

import { TownField } from './TownField';

const Stack = createNativeStackNavigator();

function Form() {
  const [ownTown, setOwnTown] = useState(null);
  const [friendTown, setFriendTown] = useState(null);
  return (
    <>
      <TownField label="Mine" town={ownTown} onChange={setOwnTown} />
      <TownField label="Theirs" town={friendTown} onChange={setFriendTown} />
    </>
  );
}

function openPickerAndType(query) {
  renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="Form" component={Form} />
      <Stack.Screen name="TownChoice" component={TownChoiceScreen} />
    </Stack.Navigator>,
    { services: { system: { getTimeZone: () => null } } },
  );
  fireEvent.press(screen.getByLabelText('Theirs: Choose a town'));
  fireEvent.changeText(screen.getByTestId('town-input'), query);
}

describe('TownField', () => {
  it('puts the chosen town in the field that opened the picker', async () => {
    openPickerAndType('tromso');
    fireEvent.press(screen.getByText('Choose Tromsø'));
    expect(await screen.findByLabelText('Theirs: Tromsø, Norway')).toBeOnTheScreen();
    expect(screen.getByLabelText('Mine: Choose a town')).toBeOnTheScreen();
  });

  it('is unchanged when the user goes back', async () => {
    openPickerAndType('tromso');
    fireEvent.press(screen.getByLabelText('Back'));
    expect(await screen.findByLabelText('Theirs: Choose a town')).toBeOnTheScreen();
  });
});
