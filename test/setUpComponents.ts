// The app loads its fonts before the first render, so icons never load one themselves.
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));
