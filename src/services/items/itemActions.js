import isEmpty from 'lodash/isEmpty';
import pick from 'lodash/pick';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { AppError } from '../../domain/errors';
import { getDraftChanges } from '../../domain/itemDraft';
import {
  getCompletionChanges,
  getReopenChanges,
  isOccurrenceCompleted,
} from '../../domain/recurrence';
import { getLocalDate } from '../../domain/time';

export function createItemActions({ clock, recordStore, records }) {
  // Each change is computed from the result of the previous one, so a double tap applies once.
  const runExclusively = pLimit(1);
  const lastCreation = createStore(() => ({}));

  /** Saves `getChanges(task)`. Resolves with a function that reverts it, or null if it is empty. */
  function updateTask(id, getChanges) {
    return runExclusively(async () => {
      const task = recordStore.getRecord('item', id);
      if (!task) {
        throw new AppError('not-found', `Item "${id}" does not exist`);
      }
      const changes = getChanges(task);
      if (isEmpty(changes)) {
        return null;
      }
      await records.saveRecord('item', id, changes);
      return () => records.saveRecord('item', id, pick(task, Object.keys(changes)));
    });
  }

  return {
    /** Saves a form's `draft`. `original` holds the fields that the form opened with, if any. */
    async saveDraft(id, draft, original) {
      const currentDate = getLocalDate(clock.getNowMs(), clock.getTimeZone());
      const changes = original ? getDraftChanges(original, draft, currentDate) : draft;
      const item = await records.saveRecord('item', id, changes);
      if (!original) {
        lastCreation.setState({ item });
      }
      return item;
    },

    /** Calls `listener({ item })` when the user has created an item on this device. */
    subscribeToCreation: lastCreation.subscribe,

    /** Checks off `occurrence` and any missed ones. Resolves with an undo function, or null. */
    completeTask(id, occurrence) {
      const now = { nowMs: clock.getNowMs(), timeZone: clock.getTimeZone() };
      return updateTask(id, (task) => getCompletionChanges(task, { occurrence, ...now }));
    },

    /** Reopens the last completed `occurrence`. Resolves with an undo function, or null. */
    reopenTask(id, occurrence) {
      return updateTask(id, (task) =>
        isOccurrenceCompleted(task, occurrence) ? getReopenChanges(task) : {},
      );
    },
  };
}
