import { screen } from '@testing-library/react-native';

import { atMinute, createMeteorLog } from '../../../test/meteorLogs';
import { pressControl, renderMeteorScreen } from '../../../test/meteorScreens';
import { findMeteorLog } from '../../storage/meteorRepository';

import { SessionView } from './SessionView';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

const LOG = createMeteorLog({ minutes: 20, meteors: [{ minute: 13 }] });

let phone;
let readLog;

beforeEach(async () => {
  const rendered = await renderMeteorScreen(<SessionView sessionId={LOG.id} />, LOG);
  phone = rendered.phone;
  readLog = () => findMeteorLog(rendered.storage, LOG.id);
});

async function pressControls(...testIds) {
  for (const testId of testIds) await pressControl(testId);
}

test('adds a missed meteor with its kind, time and magnitude', async () => {
  await pressControls('meteor-add', 'meteor-kind-sporadic', 'meteor-time-decrease');
  await pressControls('meteor-magnitude-3', 'meteor-add-save');
  expect((await readLog()).meteors).toMatchObject([
    { isSporadic: true, timeMs: atMinute(9), magnitude: 3 },
    LOG.meteors[0],
  ]);
});

test('keeps a new meteor in its sheet when the disk is full', async () => {
  phone.isDatabaseFull = true;
  await pressControls('meteor-add', 'meteor-kind-sporadic', 'meteor-add-save');
  expect(screen.getByTestId('meteor-kind-sporadic')).toBeChecked();
});

test.each([
  ['kind', 'meteor-kind-sporadic', { isSporadic: true }],
  ['time', 'meteor-time-increase', { timeMs: atMinute(14) }],
  ['magnitude', 'meteor-magnitude-2', { magnitude: 2 }],
])('corrects the %s of a meteor', async (_, testId, expected) => {
  await pressControls('meteor-row', testId);
  expect((await readLog()).meteors).toMatchObject([expected]);
});

test('removes a meteor once that is confirmed', async () => {
  await pressControls('meteor-row', 'meteor-delete', 'confirm-button');
  expect((await readLog()).meteors).toEqual([]);
});

test('trims the end no further than the last meteor', async () => {
  await pressControls('session-end-decrease', 'session-end-decrease');
  expect((await readLog()).endedAtMs).toBe(atMinute(13));
});
