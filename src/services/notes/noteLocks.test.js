import { buildNoteFields } from '../../../dev/recordFields';
import { createTestAccount } from '../../../tests/support/createTestAccount';
import { NOTE_PASSWORD, openUnlockedEditor, saveLockedNote } from '../../../tests/support/notes';
import { DAY_MS } from '../../domain/time';
import { createNoteServices } from '.';

const NOW_MS = Date.parse('2027-03-01T12:00:00Z');

async function createLockedNote(lockOptions) {
  const account = await createTestAccount({ features: [createNoteServices], nowMs: NOW_MS });
  const note = await saveLockedNote(account, 'codes', { body: 'Door 2741' }, lockOptions);
  return { account, note };
}

async function enterWrongPasswords({ noteLocks }, note, count) {
  const attempts = Array.from({ length: count }, () => noteLocks.unlockWithPassword(note, 'wrong'));
  return Promise.all(attempts);
}

const getWaitMs = async ({ noteLocks }, note) =>
  (await noteLocks.getThrottleStatus(note)).remainingWaitMs;

describe('wrong passwords', () => {
  test('the fifth in a row starts a 60-second wait that refuses the right password', async () => {
    const { account, note } = await createLockedNote();
    await enterWrongPasswords(account, note, 4);
    expect(await getWaitMs(account, note)).toBe(0);

    await enterWrongPasswords(account, note, 1);
    account.clock.advance(59_999);
    expect(await account.noteLocks.unlockWithPassword(note, NOTE_PASSWORD)).toEqual({
      status: 'waiting',
    });

    account.clock.advance(1);
    expect((await account.noteLocks.unlockWithPassword(note, NOTE_PASSWORD)).status).toBe(
      'unlocked',
    );
  });

  test('concurrent attempts cannot exceed five', async () => {
    const { account, note } = await createLockedNote();
    const results = await enterWrongPasswords(account, note, 8);
    expect(results.filter(({ status }) => status === 'wrongPassword')).toHaveLength(5);
  });

  test('the right password resets the count', async () => {
    const { account, note } = await createLockedNote();
    await enterWrongPasswords(account, note, 4);
    await account.noteLocks.unlockWithPassword(note, NOTE_PASSWORD);
    const [result] = await enterWrongPasswords(account, note, 1);
    expect(result.remainingAttemptCount).toBe(4);
  });

  test('the count survives a restart', async () => {
    const { account, note } = await createLockedNote();
    await enterWrongPasswords(account, note, 4);
    const [result] = await enterWrongPasswords(await account.restart(), note, 1);
    expect(result.remainingWaitMs).toBe(60_000);
  });

  test('the wait continues after a restart', async () => {
    const { account, note } = await createLockedNote();
    await enterWrongPasswords(account, note, 5);
    account.clock.advance(13_000);
    expect(await getWaitMs(await account.restart(), note)).toBe(47_000);
  });

  test.each([
    ['back', -DAY_MS],
    ['forward', DAY_MS],
  ])(
    'setting the clock %s while running leaves the wait unchanged',
    async (_direction, shiftMs) => {
      const { account, note } = await createLockedNote();
      await enterWrongPasswords(account, note, 5);
      account.clock.advance(13_000);
      account.clock.setNowMs(NOW_MS + shiftMs);
      expect(await getWaitMs(account, note)).toBe(47_000);
    },
  );

  test.each([
    ['back', -DAY_MS],
    ['forward', DAY_MS],
  ])('setting the clock %s before a restart leaves the wait unchanged', async (_, shiftMs) => {
    const { account, note } = await createLockedNote();
    await enterWrongPasswords(account, note, 5);
    account.clock.advance(13_000);
    account.clock.setNowMs(NOW_MS + shiftMs);
    expect(await getWaitMs(await account.restart(), note)).toBe(47_000);
  });

  test('after a reboot the wait counts from the reboot', async () => {
    const { account, note } = await createLockedNote();
    account.clock.advance(30_000);
    await enterWrongPasswords(account, note, 5);
    const getMonotonicMs = jest.spyOn(account.clock, 'getMonotonicMs').mockReturnValue(20_000);
    const restarted = await account.restart();
    expect(await getWaitMs(restarted, note)).toBe(40_000);
    getMonotonicMs.mockReturnValue(60_000);
    expect(await getWaitMs(restarted, note)).toBe(0);
  });

  test('the wait applies when storage is full', async () => {
    const { account, note } = await createLockedNote();
    account.storage.setFull(true);
    await enterWrongPasswords(account, note, 5);
    expect(await getWaitMs(account, note)).toBe(60_000);
  });
});

test('unlocking derives one key and writes nothing', async () => {
  const { account, note } = await createLockedNote();
  const derivationCount = account.crypto.callCounts.deriveKey;
  const rows = new Map(account.storage.rows);
  await account.noteLocks.unlockWithPassword(note, NOTE_PASSWORD);
  expect(account.crypto.callCounts.deriveKey).toBe(derivationCount + 1);
  expect(account.storage.rows).toEqual(rows);
});

describe('biometrics', () => {
  const listNoteSecrets = ({ keychain }) =>
    [...keychain.secrets.keys()].filter((name) => name.includes('/note/'));

  test('they open a biometric note without its password', async () => {
    const { account, note } = await createLockedNote({ usesBiometrics: true });
    const { key } = await account.noteLocks.unlockWithBiometrics(note);
    expect(account.crypto.decryptText(key, note.body)).toBe('Door 2741');
  });

  test('a cancelled prompt returns no key', async () => {
    const { account, note } = await createLockedNote({ usesBiometrics: true });
    account.biometrics.queueResults('cancelled');
    expect(await account.noteLocks.unlockWithBiometrics(note)).toEqual({ status: 'cancelled' });
  });

  test('after an invalidated entry the password opens the note and restores them (N4)', async () => {
    const { account, note } = await createLockedNote({ usesBiometrics: true });
    account.keychain.invalidateBiometricSecrets();
    expect(await account.noteLocks.unlockWithBiometrics(note)).toEqual({ status: 'unavailable' });
    expect((await account.noteLocks.unlockWithPassword(note, NOTE_PASSWORD)).status).toBe(
      'unlocked',
    );
    expect((await account.noteLocks.unlockWithBiometrics(note)).status).toBe('unlocked');
  });

  test('a refused enrolment leaves the note as it was', async () => {
    const account = await createTestAccount({ features: [createNoteServices] });
    account.biometrics.queueResults('cancelled');
    await expect(
      saveLockedNote(account, 'codes', {}, { usesBiometrics: true }),
    ).rejects.toMatchObject({
      code: 'biometrics-unavailable',
    });
    expect(account.recordStore.getRecord('note', 'codes').locked).toBe(false);
  });

  test('removing the lock removes its keychain entry', async () => {
    const { account } = await createLockedNote({ usesBiometrics: true });
    await (await openUnlockedEditor(account, 'codes')).removeLock();
    expect(listNoteSecrets(account)).toEqual([]);
  });

  test('a conflict copy keeps the keychain entry that it shares', async () => {
    const { account, note } = await createLockedNote({ usesBiometrics: true });
    const { body, locked, lockType, salt, kdf } = note;
    const copyFields = buildNoteFields({ body, locked, lockType, salt, kdf, conflictOf: 'codes' });
    const copy = await account.records.saveRecord('note', 'copy', copyFields);
    await (await openUnlockedEditor(account, 'codes')).removeLock();
    expect((await account.noteLocks.unlockWithBiometrics(copy)).status).toBe('unlocked');
  });
});
