import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../test/renderWithProviders';
import { createSiteFromTown } from '../../astronomy/townSite';
import { getTown } from '../../catalog/towns';
import { useLiveObjectsStore } from '../../state/liveObjectsStore';
import { useSiteStore } from '../../state/siteStore';
import { setTimeTravel } from '../../state/skyStore';

import { SkySearch } from './SkySearch';

// The pictures need a GL context.
jest.mock('../pictures', () => ({ ObjectPicture: () => null }));

const STATION = {
  id: 'satellite-25544',
  kind: 'satellite',
  name: { en: 'Space Station', tr: 'Uzay İstasyonu' },
  writeDirection(out) {
    Object.assign(out, [Math.SQRT1_2, 0, Math.SQRT1_2]);
    return -3;
  },
};

function search(query, language = 'en') {
  const onChoose = jest.fn();
  renderWithProviders(<SkySearch onChoose={onChoose} />, { language });
  fireEvent.changeText(screen.getByTestId('search-input'), query);
  return onChoose;
}

const listResultLabels = () =>
  screen.queryAllByTestId('search-result').map(({ props }) => props.accessibilityLabel);

beforeEach(() => {
  useSiteStore.setState({ site: createSiteFromTown(getTown(745044)) });
  useLiveObjectsStore.setState({ movingObjects: [] });
  setTimeTravel(null);
});

describe('SkySearch on a January evening in Istanbul', () => {
  it('says where a result is when it is up', () => {
    search('betelgeuse');
    expect(listResultLabels()).toEqual([
      'Betelgeuse, Red supergiant in Orion, Up · south-east, halfway up',
    ]);
  });

  it('says when a result is below the horizon', () => {
    search('antares');
    expect(listResultLabels()[0]).toMatch(/^Antares, .*Below the horizon$/);
  });

  it('answers an English query in Turkish', () => {
    search('pleiades', 'tr');
    expect(listResultLabels()[0]).toMatch(/^Ülker, Boğa takımyıldızında açık yıldız kümesi, Gökte/);
  });

  it('shows the name in the other language that matched', () => {
    search('ülker');
    expect(screen.getAllByTestId('search-result')[0]).toHaveTextContent(/^PleiadesÜlker/);
  });

  it('reports the chosen object', () => {
    const onChoose = search('m 31');
    fireEvent.press(screen.getByTestId('search-result'));
    expect(onChoose).toHaveBeenCalledWith('dso-M31');
  });

  it('suggests only objects that are up while the field is blank', () => {
    search('');
    expect(listResultLabels()).toEqual(Array(8).fill(expect.stringContaining(', Up · ')));
  });

  it.each(['en', 'tr'])('finds something for every example query in %s', (language) => {
    search('', language);
    const queries = screen
      .getAllByTestId('search-example')
      .map(({ props }) => props.accessibilityLabel);
    const unmatchedQueries = queries.filter((query) => {
      fireEvent.changeText(screen.getByTestId('search-input'), query);
      return listResultLabels().length === 0;
    });
    expect(unmatchedQueries).toEqual([]);
  });

  it.each([
    ['10,000-character', 'x'.repeat(10_000)],
    ['emoji', '🪐'],
  ])('shows the empty state for a(n) %s query', (_, query) => {
    search(query);
    expect(screen.getByTestId('search-empty')).toBeOnTheScreen();
  });

  it('finds a live satellite by its abbreviation', () => {
    useLiveObjectsStore.setState({ movingObjects: [STATION] });
    search('iss');
    expect(listResultLabels()[0]).toBe('Space Station, Satellite, Up · east, halfway up');
  });

  it.each(['space station', 'voyager'])('omits the %s from a sky of 1990', (query) => {
    useLiveObjectsStore.setState({ movingObjects: [STATION] });
    setTimeTravel({ timeMs: Date.UTC(1990, 0, 15) });
    search(query);
    expect(listResultLabels()).toEqual([]);
  });
});
