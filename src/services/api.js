import { AppError } from '../domain/errors';

/**
 * The server API of one account. It refuses calls once stopped, so that one account's work never
 * runs with the next account's token.
 */
export function createAccountApi({ api, onAccountDeleted }) {
  let isStopped = false;

  async function call(name, input) {
    if (isStopped) {
      throw new AppError('signed-out', `Call to ${name} after its session ended`);
    }
    try {
      return await api.call(name, input);
    } catch (error) {
      if (error.code === 'account-deleted' && !isStopped) {
        onAccountDeleted();
      }
      throw error;
    }
  }

  function stop() {
    isStopped = true;
  }

  return { baseUrl: api.baseUrl, call, stop };
}
