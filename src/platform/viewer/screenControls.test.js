import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { createScreenControls } from './screenControls';

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(),
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

let brightness;

beforeEach(() => {
  jest.resetAllMocks();
  brightness = 0.3;
  Brightness.getBrightnessAsync.mockImplementation(async () => brightness);
  Brightness.setBrightnessAsync.mockImplementation(async (value) => (brightness = value));
});

test('a boost raises the brightness and keeps the screen on', async () => {
  await createScreenControls({ platformName: 'ios' }).boostScreen();

  expect(brightness).toBe(1);
  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('documentViewer');
});

test('iOS returns to the original brightness after overlapping calls', async () => {
  const { boostScreen, restoreScreen } = createScreenControls({ platformName: 'ios' });
  await Promise.all([
    boostScreen(),
    boostScreen(),
    restoreScreen(),
    boostScreen(),
    restoreScreen(),
  ]);

  expect(brightness).toBe(0.3);
  expect(deactivateKeepAwake).toHaveBeenLastCalledWith('documentViewer');
});

test('Android restores the system brightness', async () => {
  const { boostScreen, restoreScreen } = createScreenControls({ platformName: 'android' });
  await boostScreen();
  await restoreScreen();

  expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalledTimes(1);
  expect(Brightness.setBrightnessAsync.mock.calls).toEqual([[1]]);
});

test('a restore without a boost changes nothing', async () => {
  await createScreenControls({ platformName: 'ios' }).restoreScreen();

  expect(Brightness.setBrightnessAsync).not.toHaveBeenCalled();
});
