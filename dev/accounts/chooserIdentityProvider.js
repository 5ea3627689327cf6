import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { createIdToken } from '../fakes/identityProvider';
import AccountChooser from './AccountChooser';

/** An identity provider that shows the test accounts over the app in place of Google's prompt. */
export function createChooserIdentityProvider({ mountOverlay }) {
  const promptStore = createStore(() => ({ onChoose: null }));

  function ChooserOverlay() {
    const onChoose = useStore(promptStore, (state) => state.onChoose);
    return onChoose ? <AccountChooser onChoose={onChoose} /> : null;
  }
  mountOverlay(ChooserOverlay);

  return {
    async requestIdToken() {
      const account = await new Promise((onChoose) => promptStore.setState({ onChoose }));
      promptStore.setState({ onChoose: null });
      return account && createIdToken(account);
    },
  };
}
