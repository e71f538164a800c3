import { Directory, File, Paths } from 'expo-file-system';
import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Text } from 'react-native';

import { openExpoDriver } from '@/db/expoDriver';
import { openApp } from '@/providers/openApp';
import { ReadinessGate } from '@/providers/ReadinessGate';
import { listSetAside } from '@/repositories/setAside';
import { openNodeDriver } from '@/testing/nodeDriver';
import { scratchFile, scratchPath } from '@/testing/standIns/files';

import { RecoveryScreen } from '../RecoveryScreen';

jest.mock('@/db/expoDriver', () => ({ openExpoDriver: jest.fn() }));

const PATIENTLY = { timeout: 30_000 };

const Root = () => (
  <ReadinessGate failure={RecoveryScreen}>
    <Text>Open</Text>
  </ReadinessGate>
);

test('starting empty moves a damaged database and its log among the files set aside', async () => {
  const folder = new Directory(Paths.document, 'SQLite');
  folder.create();
  const noise = 'no database '.repeat(100);
  new File(folder, 'inventory.db').write(noise);
  new File(folder, 'inventory.db-wal').write('its log');
  // SQLite cannot see the mocked file system, so it is given a twin of what lies there.
  const twins = scratchPath('');
  openExpoDriver.mockImplementation(async (name) =>
    openNodeDriver(new File(folder, name).exists ? scratchFile(name, noise) : `${twins}/${name}`),
  );

  renderRouter({ _layout: Root, index: () => null });
  fireEvent.press(await screen.findByRole('button', { name: 'Start empty' }, PATIENTLY));
  await screen.findByText('Start with an empty inventory?');
  fireEvent.press(screen.getByRole('button', { name: 'Start empty' }));
  await screen.findByText('Open', {}, PATIENTLY);

  const { db, files } = await openApp();
  const kept = [];
  for (const path of await db.read(listSetAside))
    kept.push(await new File(await files.uri(path)).text());
  expect(kept.sort()).toEqual(['its log', noise]);
  expect(folder.list()).toEqual([]);
});
