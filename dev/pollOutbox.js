const POLL_INTERVAL_MS = 60_000;

/** Delivers the backup pushes of the signed-in account, which the dev server reads for it. */
export function pollOutbox({ api, errorReporter, network, pushService, session }) {
  async function deliverMessages() {
    const { user } = session.store.getState();
    if (user && network.isOnline()) {
      const response = await fetch(new URL(`/outbox/${user.id}`, api.baseUrl).href);
      await pushService.deliverOutbox(await response.json());
    }
  }

  setInterval(() => deliverMessages().catch(errorReporter.report), POLL_INTERVAL_MS);
}
