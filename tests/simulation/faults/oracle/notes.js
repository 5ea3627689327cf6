import { readNote } from './decryption';

/** Returns the markers in `text`. Each typing operation appends one unique marker. */
export function listMarkers(text) {
  return text.match(/<\d+>/g) ?? [];
}

const listNoteMarkers = (note) => listMarkers(readNote(note).text);

/**
 * Saved note text survives in some note unless a user deleted a note that contained it. Secret
 * text, which no request carried before its note was locked, is never stored or sent in plaintext.
 */
export function createNoteOracle({ reportViolation, records }) {
  const savedMarkers = new Set();
  const sentMarkers = new Set();
  const secretMarkers = new Set();

  function assertNoSecret(text, location) {
    const marker = listMarkers(text).find((candidate) => secretMarkers.has(candidate));
    if (marker) {
      reportViolation('no-locked-text', `The locked text ${marker} is in ${location}`);
    }
  }

  function listDeletedNotes({ versions, deletions }) {
    const shownNotes = deletions
      .filter(({ status }) => status !== 'failed')
      .map(({ shownRecord }) => shownRecord);
    return versions.at(-1)?.deletedAt ? [...shownNotes, ...versions.slice(-2, -1)] : [];
  }

  function checkSurvival() {
    const liveNotes = records.listLiveRecords('note');
    const deletedNotes = records.listModels('note').flatMap(listDeletedNotes);
    const accountedMarkers = new Set([...liveNotes, ...deletedNotes].flatMap(listNoteMarkers));
    const lostMarker = [...savedMarkers].find((marker) => !accountedMarkers.has(marker));
    if (lostMarker) {
      reportViolation('note-text-survives', `The saved text ${lostMarker} is in no note`);
    }
  }

  /** One version of a note on one device yields at most one conflict copy. */
  function checkCopies() {
    const copyKeys = records
      .listModels('note')
      .map(({ versions }) => versions[0])
      .filter((note) => note?.conflictOf && note.body !== '')
      .map(
        ({ conflictOf, mutationIds, body }) => `${conflictOf} ${Object.keys(mutationIds)} ${body}`,
      );
    const duplicateKey = copyKeys.find((key, index) => copyKeys.indexOf(key) !== index);
    if (duplicateKey) {
      reportViolation('one-conflict-copy', `Two conflict copies have the version ${duplicateKey}`);
    }
  }

  /** A phone that has received another phone's lock sends no plaintext of that note. */
  function checkNoteRequest({ id, deviceId, baseRevision, changes }, shownNote) {
    const versions = records.listVersions(id).slice(0, shownNote.revision);
    const contentIndex = versions.findLastIndex(
      ({ body }, index) => body !== versions[index - 1]?.body,
    );
    const [previous, current] = [versions[contentIndex - 1], versions[contentIndex]];
    const isOwnVersion = current?.mutationIds[deviceId] !== previous?.mutationIds[deviceId];
    if (
      changes.locked === false &&
      current?.locked &&
      current.revision > baseRevision &&
      !isOwnVersion
    ) {
      reportViolation('no-locked-text', `A request has ${changes.body} of the locked note ${id}`);
    }
  }

  return {
    assertNoSecret,
    checkNoteRequest,
    markSaved: (markers) => markers.forEach((marker) => savedMarkers.add(marker)),
    markSecret: (markers) =>
      markers
        .filter((marker) => !sentMarkers.has(marker))
        .forEach((marker) => secretMarkers.add(marker)),
    /** For text whose lock the user removes. It may be sent from then on. */
    markPublic(markers) {
      for (const marker of markers) {
        secretMarkers.delete(marker);
        sentMarkers.add(marker);
      }
    },
    observeRequest(body) {
      assertNoSecret(body, 'a request');
      listMarkers(body).forEach((marker) => sentMarkers.add(marker));
    },
    checkHistory() {
      checkSurvival();
      checkCopies();
    },
  };
}
