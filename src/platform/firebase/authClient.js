import {
  GoogleAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signOut,
} from 'firebase/auth';

export function createAuthClient(auth) {
  return {
    async signIn(idToken) {
      const { user } = await signInWithCredential(auth, GoogleAuthProvider.credential(idToken));
      return { id: user.uid, email: user.email, displayName: user.displayName ?? user.email };
    },
    signOut: () => signOut(auth),
    subscribe: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),
  };
}
