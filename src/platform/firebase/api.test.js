import { httpsCallableFromURL } from 'firebase/functions';
import { createFakeNetwork } from '../../../dev/fakes/network';
import { CALL_TIMEOUT_MS } from '../../domain/limits';
import { createApi } from './api';

jest.mock('firebase/functions', () => ({ httpsCallableFromURL: jest.fn() }));

const api = createApi({
  functions: 'functions',
  baseUrl: 'https://functions.invalid',
  network: createFakeNetwork(),
});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('calls the function below the base URL', async () => {
  httpsCallableFromURL.mockReturnValue(async (input) => ({ data: { input } }));
  expect(await api.call('saveItem', { id: 'task' })).toEqual({ input: { id: 'task' } });
  expect(httpsCallableFromURL).toHaveBeenLastCalledWith(
    'functions',
    'https://functions.invalid/saveItem',
    { timeout: 15_000 },
  );
});

test('times out after 15 s while the SDK is still refreshing the token', async () => {
  httpsCallableFromURL.mockReturnValue(() => new Promise(() => {}));
  const result = api.call('saveItem');
  jest.advanceTimersByTime(CALL_TIMEOUT_MS);
  await expect(result).rejects.toMatchObject({ name: 'AppError', code: 'timeout' });
});

test('does not mistake a missing function for a missing record', async () => {
  const error = Object.assign(new Error('not-found [404]'), { code: 'functions/not-found' });
  httpsCallableFromURL.mockReturnValue(() => Promise.reject(error));
  await expect(api.call('saveItem')).rejects.toMatchObject({ code: 'unavailable' });
});
