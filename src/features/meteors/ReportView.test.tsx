import { screen } from '@testing-library/react-native';

import { createMeteorLog } from '../../../test/meteorLogs';
import { pressControl, renderMeteorScreen } from '../../../test/meteorScreens';
import { findMeteorLog } from '../../storage/meteorRepository';

import { ReportView } from './ReportView';

const LOG = createMeteorLog({ minutes: 20, meteors: [{ minute: 1 }] });

let phone;
let readLog;

beforeEach(async () => {
  const rendered = await renderMeteorScreen(<ReportView sessionId={LOG.id} />, LOG);
  phone = rendered.phone;
  readLog = () => findMeteorLog(rendered.storage, LOG.id);
});

test('exports the obstruction that was just chosen', async () => {
  await pressControl('field-obstruction-0.2');
  await pressControl('export-counts');
  const [uri] = phone.shareSheet.shareFile.mock.lastCall;
  expect(String(phone.files.contents.get(uri))).toContain(',1.25,5.8,');
});

test('marks the session as exported', async () => {
  await pressControl('export-counts');
  expect((await readLog()).isSubmitted).toBe(true);
});

describe('when the disk is full', () => {
  beforeEach(async () => {
    phone.files.cache.writeFile = () => Promise.reject(new Error('ENOSPC'));
    await pressControl('export-counts');
  });

  test('says that the export failed', () => {
    expect(screen.getByTestId('toast')).toHaveTextContent(/could not be exported/);
  });

  test('leaves the session as it was', async () => {
    expect(await readLog()).toEqual(LOG);
  });
});
