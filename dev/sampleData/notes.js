import { NOTE_KDF, NOTE_SALT_BYTES } from '../../src/domain/noteLock';
import { SAMPLE_NOTE_PASSWORD } from '../accounts/testAccounts';
import { buildNoteFields } from '../recordFields';

function buildNote(title, body, fields) {
  return buildNoteFields({ title, body, ...fields });
}

async function lockNote(crypto, note) {
  const salt = await crypto.getRandomBytes(NOTE_SALT_BYTES);
  const key = await crypto.deriveKey(SAMPLE_NOTE_PASSWORD, salt, NOTE_KDF.iterations);
  return {
    ...note,
    body: crypto.encryptText(key, note.body),
    locked: true,
    lockType: 'password',
    salt: crypto.encodeBase64(salt),
    kdf: NOTE_KDF,
  };
}

/** Returns Alex's notes by id, least recently edited first. */
export async function buildAlexNotes(today, crypto) {
  return {
    'gift-ideas': buildNote('Gift ideas', 'A sketchbook for Sam\nTile coasters for Robin', {
      tags: ['family'],
    }),
    'meter-readings': buildNote('Meter readings', 'Gas 4,182 and electricity 20,577', {
      tags: ['home'],
    }),
    'places-to-eat': buildNote(
      'Places to eat',
      'The bakery by the tram stop opens at 8\nGrilled sardines near the cathedral',
      { tags: ['trip'] },
    ),
    'bank-codes': await lockNote(
      crypto,
      buildNote('Bank recovery codes', '4821-0937\n7714-5520\n3068-1149'),
    ),
    'visa-steps': buildNote(
      'Visa renewal steps',
      'Two photos and a letter from work\nBook the appointment a month ahead',
      { tags: ['work'] },
    ),
    'door-codes': await lockNote(
      crypto,
      buildNote('Door codes', 'Front door 2741\nBike shed 0518', {
        pinnedAt: `${today}T00:00:00.000Z`,
      }),
    ),
    'packing-list': buildNote(
      'Lisbon packing list',
      'Adapter, rain jacket, walking shoes, a gift for Robin',
      { tags: ['trip'], pinnedAt: `${today}T00:01:00.000Z` },
    ),
  };
}

export function buildSamNotes() {
  return {
    'day-trips': buildNote('Day trips', 'Sintra by train, Cascais if it is sunny', {
      tags: ['trip'],
    }),
  };
}
