const QUIET_PERIOD_MS = 350;
const TIMEOUT_MS = 4000;

/** Runs in the page. Resolves once its DOM has not changed for `quietPeriodMs` and it is idle. */
function waitForQuietDom({ quietPeriodMs, timeoutMs }) {
  return new Promise((resolve) => {
    let quietTimerId = setTimeout(finish, quietPeriodMs);
    const observer = new MutationObserver(() => {
      clearTimeout(quietTimerId);
      quietTimerId = setTimeout(finish, quietPeriodMs);
    });
    function finish() {
      observer.disconnect();
      // A busy page can have a quiet DOM and still have a render queued.
      const resolveWhenIdle = () => requestIdleCallback(resolve, { timeout: timeoutMs });
      document.fonts.ready.then(() => requestAnimationFrame(resolveWhenIdle));
    }
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    setTimeout(finish, timeoutMs);
  });
}

/**
 * Returns a function that waits until `page` has no request in flight and a quiet DOM. A scene can
 * hold a request or animate for ever, so it gives up after a timeout without failing.
 */
export function createSettleWaiter(page, isIgnoredRequest) {
  const pendingRequests = new Set();
  page.on('request', (request) => isIgnoredRequest(request) || pendingRequests.add(request));
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));

  return async function waitUntilSettled({
    quietPeriodMs = QUIET_PERIOD_MS,
    timeoutMs = TIMEOUT_MS,
  } = {}) {
    const deadlineMs = Date.now() + timeoutMs;
    do {
      await page.evaluate(waitForQuietDom, { quietPeriodMs, timeoutMs });
    } while (pendingRequests.size > 0 && Date.now() < deadlineMs);
    pendingRequests.clear();
  };
}
