import { launchImageLibraryAsync } from 'expo-image-picker';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { BackHandler, Keyboard, Modal, TextInput } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { buyPremium } from '@/actions/premium';
import { syncNotifications } from '@/actions/reminders/syncing';
import { changeSettings } from '@/actions/settings';
import { DAY } from '@/core/reminders/localTime';
import { openApp } from '@/providers/openApp';
import { readReminder } from '@/repositories/reminders/rows';
import { fill } from '@/testing/fill';
import { addReminder } from '@/testing/reminders/fill';
import { createFileStoreStandIn } from '@/testing/standIns/files';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-camera', () => ({ useCameraPermissions: () => [{ status: 'undetermined' }] }));
const { system } = jest.requireMock('expo-notifications');
const linkListeners = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');

const PATIENTLY = { timeout: 30_000 };
const find = (role, name) => screen.findByRole(role, { name }, PATIENTLY);
const press = async (name) => fireEvent.press(await find('button', name));
const expectPath = (path) => waitFor(() => expect(screen).toHavePathname(path), PATIENTLY);
const follow = (url) => act(async () => void linkListeners.mock.lastCall[1]({ url }));

let app, phoneFiles;
beforeAll(async () => {
  app = await openApp();
  phoneFiles = app.files;
  await changeSettings(app, { onboarded: true });
  await buyPremium(app);
});
beforeEach(() => void (app.files = createFileStoreStandIn()));
afterEach(() => jest.useRealTimers());

async function notifyOf(title) {
  const id = await addReminder(app, { title });
  await syncNotifications(app);
  await system.runUntil(Date.now() + 2 * DAY);
  const shown = system.delivered.find(({ request }) => request.content.title.includes(title));
  return {
    path: `/reminder/${id}`,
    answer: (button?) => act(async () => system.respond(shown, button)),
    read: () => app.db.read((sql) => readReminder(sql, id)),
  };
}

async function typeInSheet() {
  renderRouter('app', { initialUrl: '/organize' });
  await press('New category');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Boats');
}

function expectSheetUntouched() {
  expect(screen).toHavePathname('/organize');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Boats');
}

describe.each([
  ['done', { done: true }],
  ['snooze', { done: false, snoozedUntil: expect.any(String) }],
])('%s on a notification', (button, outcome) => {
  test('is applied from a cold start', async () => {
    const reminder = await notifyOf(`Cold ${button}`);
    await reminder.answer(button);
    renderRouter('app');
    await find('button', 'Undo');
    expect(await reminder.read()).toMatchObject(outcome);
    expect(screen).toHavePathname('/');
  });

  test('is applied with a sheet open, and closes nothing', async () => {
    const reminder = await notifyOf(`Warm ${button}`);
    await typeInSheet();
    await reminder.answer(button);
    await find('button', 'Undo');
    expect(await reminder.read()).toMatchObject(outcome);
    expectSheetUntouched();
  });
});

describe('a tapped notification', () => {
  test('closes another reminder’s sheet, so that Done completes its own', async () => {
    const [other, tapped] = [await notifyOf('Bins'), await notifyOf('Boiler')];
    renderRouter('app', { initialUrl: '/reminders' });
    await press('Options for Bins');
    await tapped.answer();
    await expectPath(tapped.path);
    await press('Done');
    await waitFor(async () => expect(await tapped.read()).toMatchObject({ done: true }), PATIENTLY);
    expect(await other.read()).toMatchObject({ done: false });
  });

  test('asks before it loses typing', async () => {
    const [declined, followed] = [await notifyOf('Filter'), await notifyOf('Gutters')];
    await typeInSheet();
    await declined.answer();
    await press('Keep editing');
    await act(async () => undefined);
    expectSheetUntouched();

    await followed.answer();
    await press('Discard');
    await expectPath(followed.path);
    expect(screen.queryByDisplayValue('Boats')).toBeNull();
  });
});

describe('a link', () => {
  test('closes sheets, unless it is Google’s redirect', async () => {
    await typeInSheet();
    await follow('app.personalinventory:/oauthredirect?code=1');
    expectSheetUntouched();

    await follow('yourscheme:///settings');
    await press('Discard');
    await find('heading', 'Settings');
  });

  test('asks before it stops a restore', async () => {
    shareAsync.mockImplementation(async (uri) => void (app.files.nextPick = uri));
    renderRouter('app', { initialUrl: '/backup' });
    await press('Create local backup');
    await screen.findByText(/^Last file made/, {}, PATIENTLY);
    await find('button', 'Create local backup');
    await press('Restore from file');
    await find('button', 'Replace my data');

    await follow('yourscheme:///settings');
    await press('Keep going');
    await find('button', 'Replace my data');
    expect(screen).toHavePathname('/backup');
  });
});

describe('from inside a layer', () => {
  /** iOS presents these on the app's own window, beneath anything that is laid over it. */
  function watchPresenting(systemCall, result?) {
    const windowsAbove = [];
    systemCall.mockImplementation(async () => {
      windowsAbove.push(
        [Modal, FullWindowOverlay].flatMap((type) => screen.UNSAFE_queryAllByType(type)).length,
      );
      return result;
    });
    return () => waitFor(() => expect(windowsAbove).toEqual([0]), PATIENTLY);
  }

  test('the photo picker opens on top', async () => {
    const expectOnTop = watchPresenting(launchImageLibraryAsync, { canceled: true, assets: null });
    app.files = phoneFiles;
    renderRouter('app', { initialUrl: '/item/new' });
    await press('Add a photo with the camera');
    await press('Choose from gallery');
    await expectOnTop();
  });

  test('the share sheet opens on top', async () => {
    const expectOnTop = watchPresenting(shareAsync);
    const filePath = await app.files.put('jpg', 'pixels');
    const receipt = {
      kind: 'invoice',
      name: 'Till.jpg',
      filePath,
      mime: 'image/jpeg',
      extracted: null,
    };
    const [id] = await fill(app, [{ name: 'Lamp', attachments: [receipt] }]);
    renderRouter('app', { initialUrl: `/item/${id}` });
    await press('Till.jpg');
    await press(/^Share/);
    await expectOnTop();
  });
});

test('a layer dismisses the keyboard, hides the app from screen readers, and takes Back', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  const backListeners = jest.spyOn(BackHandler, 'addEventListener');
  renderRouter('app', { initialUrl: '/item/new' });
  await press(/^Category: /);
  expect(dismiss).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();

  act(() => expect(backListeners.mock.lastCall[1]()).toBe(true));
  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

test('a field in a sheet is never handed its old text after a key', async () => {
  await typeInSheet();
  const drawn = [];
  const { render } = TextInput.prototype;
  jest.spyOn(TextInput.prototype, 'render').mockImplementation(function () {
    if (this.props['aria-label'] === 'Name') drawn.push(this.props.value);
    return render.call(this);
  });
  act(() => {
    // The real field draws itself again at each key, which its mock does not.
    screen.UNSAFE_getAllByType(TextInput).forEach(({ instance }) => instance.forceUpdate());
    fireEvent.changeText(screen.getByLabelText('Name'), 'Boats!');
  });
  expect(new Set(drawn)).toEqual(new Set(['Boats!']));
});

test('a finger’s second tap is dropped, while a screen reader’s press counts', async () => {
  const touch = (timestamp) => ({ nativeEvent: { pageX: 200, pageY: 700, timestamp } });
  renderRouter('app', { initialUrl: '/organize' });
  fireEvent.press(await find('button', 'New category'), touch(1000));
  fireEvent.press(await find('button', 'Close'), touch(1400));
  fireEvent(await find('button', 'Close'), 'accessibilityTap');
  expect(screen.queryByLabelText('Name')).toBeNull();
});
