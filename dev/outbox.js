// CommonJS, because metro.config.js loads it without a transform.
const OUTBOX_PATH_PATTERN = /^\/outbox\/([\w-]+)$/;

function parseMessage({ name, fields }) {
  const data = fields.data.mapValue.fields;
  return {
    id: name,
    token: fields.token.stringValue,
    data: {
      documentId: data.documentId.stringValue,
      expiryDate: data.expiryDate.stringValue,
      expiryReminderDays: Number(data.expiryReminderDays.integerValue),
    },
  };
}

/** Returns the messages of `userId` in the Firestore emulator's outbox, as `{ id, token, data }`. */
async function readOutbox(userId, projectId = process.env.GCLOUD_PROJECT) {
  const databaseUrl = `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/projects/${projectId}/databases/(default)`;
  const response = await fetch(`${databaseUrl}/documents:runQuery`, {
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
  return (await response.json()).flatMap(({ document }) => document ?? []).map(parseMessage);
}

/** Middleware that serves `/outbox/<userId>`, since a phone cannot reach the Firestore emulator. */
function serveOutbox(request, response, next) {
  const userId = request.url.match(OUTBOX_PATH_PATTERN)?.[1];
  if (!userId) {
    next();
    return;
  }
  readOutbox(userId).then(
    (messages) =>
      response.setHeader('Content-Type', 'application/json').end(JSON.stringify(messages)),
    (error) => response.destroy(error),
  );
}

module.exports = { readOutbox, serveOutbox };
