/** The project has no push vendor: without a token, the server sends this phone no backup push. */
export function createPushService() {
  return {
    register: async () => null,
    onReceive: () => () => {},
  };
}
