import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { PAGE_MESSAGES } from '../../../src/domain/viewerProtocol';
import { createFakeViewerPage } from './viewerPage';

/** Returns a component with the props of `ViewerWebView`; `getPage()` gives the mounted page. */
export function createFakeWebView() {
  let mountedPage = null;

  function mountPage(callbacks) {
    mountedPage = createFakeViewerPage(callbacks);
    return mountedPage;
  }

  function unmountPage(page) {
    if (mountedPage === page) mountedPage = null;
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

  return Object.assign(FakeWebView, { getPage: () => mountedPage });
}
