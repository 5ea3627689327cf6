import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { PAGE_MESSAGES } from '../../../src/domain/viewerProtocol';
import { createFakeViewerPage } from './viewerPage';

/** Returns a component with the props of `ViewerWebView`; `getPage()` gives the newest mounted page. */
export function createFakeWebView() {
  const mountedPages = new Set();

  function mountPage(callbacks) {
    const page = createFakeViewerPage(callbacks);
    mountedPages.add(page);
    return page;
  }

  function unmountPage(page) {
    mountedPages.delete(page);
  }

  function FakeWebView({ ref, onMessage, onError }) {
    const pageRef = useRef(null);
    const handleMessage = useEffectEvent(onMessage);
    const handleError = useEffectEvent(onError);

    useImperativeHandle(ref, () => ({ postMessage: (text) => pageRef.current.postMessage(text) }));

    useEffect(() => {
      const page = mountPage({
        onMessage: (text) => handleMessage(text),
        onError: (error) => handleError(error),
      });
      pageRef.current = page;
      page.send(PAGE_MESSAGES.ready);
      return () => unmountPage(page);
    }, []);

    return null;
  }

  return Object.assign(FakeWebView, { getPage: () => [...mountedPages].at(-1) ?? null });
}
