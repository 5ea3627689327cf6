/** The accounts that the development sign-in offers. */
export const TEST_ACCOUNTS = {
  alex: {
    subject: 'alex',
    email: 'alex@example.com',
    displayName: 'Alex Sample',
    description: 'Flies to Lisbon today',
  },
  sam: {
    subject: 'sam',
    email: 'sam@example.com',
    displayName: 'Sam Demo',
    description: 'Shares documents with Alex',
  },
  robin: {
    subject: 'robin',
    email: 'robin@example.com',
    displayName: 'Robin Test',
    description: 'Starts empty',
  },
};

/** Opens every locked note in the sample data. */
export const SAMPLE_NOTE_PASSWORD = 'open sesame';
