import clamp from 'lodash/clamp';
import { useRef, useState } from 'react';
import {
  APP_MESSAGES,
  PAGE_MESSAGES,
  encodeChunkMessage,
  encodeMessage,
} from '../../domain/viewerProtocol';
import { reportUnexpectedError } from '../../services/errorReporting';
import { useServices } from '../useServices';

const INITIAL_STATE = {
  /** 'opening' | 'locked' | 'rendered' | 'damaged' | 'stopped' | 'unreadable' */
  status: 'opening',
  hasRendered: false,
  isPasswordIncorrect: false,
  error: null,
  pageCount: null,
  pageNumber: 1,
  rotation: 0,
};

/**
 * Drives the viewer page that displays the result of `openFile()`. Spread `webViewProps` on the web
 * view and key it by `attemptCount`. `onSwipe(step)` receives horizontal swipes, 1 for forward.
 */
export function useViewerPage({ openFile, onSwipe }) {
  const { crypto, errorReporter } = useServices();
  const webViewRef = useRef(null);
  const openingRef = useRef(null);
  const [attemptCount, setAttemptCount] = useState(0);
  const [state, setState] = useState(INITIAL_STATE);

  const updateState = (changes) => setState((current) => ({ ...current, ...changes }));
  const sendMessage = (type, payload) =>
    webViewRef.current?.postMessage(encodeMessage(type, payload));

  function showPage(changes) {
    const { pageNumber, rotation } = { ...state, ...changes };
    updateState(changes);
    sendMessage(APP_MESSAGES.showPage, { pageNumber, rotation });
  }

  function turnPage(step) {
    const pageNumber = clamp(state.pageNumber + step, 1, state.pageCount);
    if (pageNumber !== state.pageNumber) showPage({ pageNumber });
  }

  const swipeHandlers = {
    left: () => onSwipe(1),
    right: () => onSwipe(-1),
    up: () => turnPage(1),
    down: () => turnPage(-1),
  };

  async function handleReady() {
    openingRef.current = openFile();
    await replyWith(({ mimeType, sizeBytes }) =>
      encodeMessage(APP_MESSAGES.open, { mimeType, sizeBytes }),
    );
  }

  // A reply that started before Retry must not reach the new web view.
  async function replyWith(createReply) {
    const opening = openingRef.current;
    const reply = await createReply(await opening);
    if (opening === openingRef.current) webViewRef.current?.postMessage(reply);
  }

  const messageHandlers = {
    [PAGE_MESSAGES.ready]: handleReady,
    [PAGE_MESSAGES.readRange]: (range) =>
      replyWith((file) => encodeChunkMessage(file, range, crypto.encodeBase64)),
    [PAGE_MESSAGES.passwordRequired]: ({ isIncorrect }) =>
      updateState({ status: 'locked', isPasswordIncorrect: isIncorrect }),
    [PAGE_MESSAGES.opened]: ({ pageCount }) => updateState({ status: 'opening', pageCount }),
    [PAGE_MESSAGES.rendered]: () => updateState({ status: 'rendered', hasRendered: true }),
    [PAGE_MESSAGES.swiped]: ({ direction }) => swipeHandlers[direction](),
    [PAGE_MESSAGES.failed]: () => updateState({ status: 'damaged' }),
  };

  async function handleMessage(text) {
    try {
      const message = JSON.parse(text);
      await messageHandlers[message.type](message);
    } catch (error) {
      reportUnexpectedError(errorReporter, error);
      setState({ ...INITIAL_STATE, status: 'unreadable', error });
    }
  }

  function handleWebViewError(error) {
    errorReporter.report(error);
    setState({ ...INITIAL_STATE, status: 'stopped' });
  }

  function submitPassword(password) {
    updateState({ isPasswordIncorrect: false });
    sendMessage(APP_MESSAGES.password, { password });
  }

  function retry() {
    openingRef.current = null;
    setState(INITIAL_STATE);
    setAttemptCount((count) => count + 1);
  }

  return {
    ...state,
    attemptCount,
    // A web view whose process has ended must be unmounted; Android crashes on its next use.
    isWebViewUsable: state.status !== 'stopped' && state.status !== 'unreadable',
    webViewProps: { ref: webViewRef, onMessage: handleMessage, onError: handleWebViewError },
    turnPage,
    rotatePage: () => showPage({ rotation: (state.rotation + 90) % 360 }),
    submitPassword,
    retry,
  };
}
