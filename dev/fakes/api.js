import { AppError } from '../../src/domain/errors';

/** Callables answered by `handlers[name](input)`. One without a handler is unavailable. */
export function createFakeApi({ network }) {
  const handlers = {};
  const calls = [];
  return {
    baseUrl: 'https://functions.invalid',
    async call(name, input = {}) {
      if (!network.isOnline()) {
        throw new AppError('offline', `Cannot call ${name}: the device is offline`);
      }
      const serializedInput = JSON.parse(JSON.stringify(input));
      calls.push({ name, input: serializedInput });
      if (!handlers[name]) {
        throw new AppError('unavailable', `No handler is registered for ${name}`);
      }
      return handlers[name](serializedInput);
    },
    handlers,
    calls,
  };
}
