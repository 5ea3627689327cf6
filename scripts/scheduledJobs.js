import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { JOBS } from '../functions/src/jobs';

const RUN_INTERVAL_MS = 60_000;

/** Runs the scheduled functions against the emulators, which run no schedules themselves. */
export function startScheduledJobs() {
  // Otherwise the Admin SDK looks for credentials on Google Cloud's metadata server.
  process.env.METADATA_SERVER_DETECTION = 'none';
  const app = initializeApp({ projectId: process.env.GCLOUD_PROJECT }, 'scheduled-jobs');

  async function runJobs() {
    for (const [name, { handler }] of Object.entries(JOBS)) {
      const context = { firestore: getFirestore(app), auth: getAuth(app), nowMs: Date.now() };
      await handler(context).catch((error) => console.error(`${name} failed:`, error));
    }
  }

  const timer = setInterval(runJobs, RUN_INTERVAL_MS);
  return {
    stop() {
      clearInterval(timer);
      return deleteApp(app);
    },
  };
}
