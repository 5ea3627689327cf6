import isEqual from 'lodash/isEqual';

const LOG_VALUE = 'reminderLog';

/** The reminder log. Storage failures are reported and never keep a reminder from being scheduled. */
export function createReminderLogStore({ recordStore, errorReporter }) {
  let reminderLog = null;
  // Stays null after a failed read, so that the unread value is never overwritten.
  let storedLog = null;

  async function read() {
    if (reminderLog === null) {
      try {
        storedLog = (await recordStore.readValue(LOG_VALUE)) ?? [];
      } catch (error) {
        errorReporter.report(error);
      }
      reminderLog = storedLog ?? [];
    }
    return reminderLog;
  }

  async function write(nextLog) {
    reminderLog = nextLog;
    if (storedLog !== null && !isEqual(nextLog, storedLog)) {
      try {
        await recordStore.writeValue(LOG_VALUE, nextLog);
        storedLog = nextLog;
      } catch (error) {
        errorReporter.report(error);
      }
    }
  }

  return { read, write };
}
