/** Turns app lock on and returns from the background to a prompt that ends with `result`. */
function lockApp({ evaluate }, result) {
  return evaluate(async ({ appLock, biometrics }, promptResult) => {
    biometrics.getSecurityLevel = async () => 'biometric';
    biometrics.authenticate = async () => 'success';
    await appLock.setEnabled(true);
    appLock.store.setState({ isLocked: true, lastResult: promptResult });
  }, result);
}

export const scenes = [
  { name: 'sign-in', account: 'signedOut', hasSmallVariant: true },
  {
    name: 'sign-in-loading',
    account: 'signedOut',
    async prepare({ page, evaluate }) {
      await evaluate(({ identityProvider }) => {
        identityProvider.requestIdToken = () => new Promise(() => {});
      });
      await page.getByRole('button', { name: 'Continue with Google' }).click();
    },
  },
  {
    name: 'sign-in-failed',
    account: 'signedOut',
    hasSmallVariant: true,
    async prepare({ page, evaluate }) {
      await evaluate(({ identityProvider }) => {
        identityProvider.requestIdToken = () => Promise.reject({ code: 'offline' });
      });
      await page.getByRole('button', { name: 'Continue with Google' }).click();
      await page.getByText('Sign-in failed, try again').waitFor();
    },
  },
  {
    name: 'sign-in-expired',
    account: 'empty',
    async prepare({ page, evaluate }) {
      await evaluate(({ authClient }) => authClient.signOut());
      await page.getByText('You’ve been signed out').waitFor();
    },
  },
  { name: 'shell-not-found', path: '/unknown' },
  { name: 'shell-locked', hasSmallVariant: true, prepare: (app) => lockApp(app, 'cancelled') },
  { name: 'shell-locked-failed', prepare: (app) => lockApp(app, 'failed') },
  {
    name: 'shell-locked-no-screen-lock',
    hasSmallVariant: true,
    prepare: (app) => lockApp(app, 'unavailable'),
  },
  {
    name: 'shell-storage-failed',
    prepare: ({ evaluate }) =>
      evaluate(({ recordStore }) =>
        recordStore.state.setState({ loadError: { code: 'storage-failed' } }),
      ),
  },
  {
    name: 'shell-unreadable-records',
    prepare: ({ evaluate }) =>
      evaluate(({ recordStore }) =>
        recordStore.state.setState(({ unreadableIds }) => ({
          unreadableIds: { ...unreadableIds, note: new Set(['a', 'b']) },
        })),
      ),
  },
  {
    name: 'shell-crash',
    isErrorExpected: true,
    async prepare({ page, evaluate }) {
      await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none; }' });
      await evaluate(({ recordStore }) => recordStore.state.setState({ unreadableIds: null }));
      await page.getByText('Something went wrong').waitFor();
    },
  },
];
