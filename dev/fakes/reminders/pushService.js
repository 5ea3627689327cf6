const FAKE_PUSH_TOKEN = 'fake-push-token';

/** A push service with a fixed token. Messages arrive through `emit` or `deliverOutbox`. */
export function createFakePushService() {
  const listeners = new Set();
  const deliveredIds = new Set();

  /** Resolves once the app has handled `data`. */
  async function emit(data) {
    await Promise.all([...listeners].map((listener) => listener(data)));
  }

  /** Emits, once each, the `messages` from `readOutbox` that are addressed to this token. */
  async function deliverOutbox(messages) {
    for (const { id, token, data } of messages) {
      if (token === FAKE_PUSH_TOKEN && !deliveredIds.has(id)) {
        deliveredIds.add(id);
        await emit(data);
      }
    }
  }

  return {
    register: async () => FAKE_PUSH_TOKEN,
    onReceive(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit,
    deliverOutbox,
  };
}
