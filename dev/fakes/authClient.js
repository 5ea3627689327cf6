import { countCalls } from './countCalls';
import { createEmitter } from './createEmitter';

/** Firebase Auth without a server. The user id is the token's subject. */
export function createFakeAuthClient() {
  const emitter = createEmitter();
  let userId = null;

  function setUserId(value) {
    if (value !== userId) {
      userId = value;
      emitter.emit(userId);
    }
  }

  return {
    ...countCalls({
      async signIn(idToken) {
        const { sub, email, name } = JSON.parse(idToken);
        setUserId(sub);
        return { id: sub, email, displayName: name };
      },
      signOut: async () => setUserId(null),
      subscribe(listener) {
        let isSubscribed = true;
        const unsubscribe = emitter.subscribe(listener);
        Promise.resolve().then(() => isSubscribed && listener(userId));
        return () => {
          isSubscribed = false;
          unsubscribe();
        };
      },
    }),
    getUserId: () => userId,
    expireSession: () => setUserId(null),
  };
}
