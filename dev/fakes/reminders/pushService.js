export const FAKE_PUSH_TOKEN = 'fake-push-token';

/** A push service with a fixed token. Messages arrive through `emit` or `deliverOutbox`. */
export function createFakePushService() {
  const listeners = new Set();
  const deliveredIds = new Set();

  /** Resolves once the app has handled `data`. */
  async function emit(data) {
    await Promise.all([...listeners].map((listener) => listener(data)));
  }

  /** Emits, once each, the messages of `userId` in the Firestore emulator's outbox. */
  async function deliverOutbox({ firestoreHost, projectId, userId }) {
    const documentsUrl = `http://${firestoreHost}/v1/projects/${projectId}/databases/(default)/documents`;
    const response = await fetch(`${documentsUrl}:runQuery`, {
      method: 'POST',
      // The emulator's documented administrator token; the rules refuse every client.
      headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
      body: JSON.stringify({
        structuredQuery: {
          from: [{ collectionId: 'outbox' }],
          where: {
            fieldFilter: {
              field: { fieldPath: 'userId' },
              op: 'EQUAL',
              value: { stringValue: userId },
            },
          },
        },
      }),
    });
    if (!response.ok) {
      throw new Error(`The outbox query failed with status ${response.status}`);
    }
    const messages = (await response.json()).flatMap(({ document }) => document ?? []);
    for (const { name, fields } of messages) {
      if (fields.token.stringValue === FAKE_PUSH_TOKEN && !deliveredIds.has(name)) {
        deliveredIds.add(name);
        const data = fields.data.mapValue.fields;
        await emit({
          documentId: data.documentId.stringValue,
          expiryDate: data.expiryDate.stringValue,
          expiryReminderDays: Number(data.expiryReminderDays.integerValue),
        });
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
