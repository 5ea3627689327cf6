/** The part of the Admin SDK's Auth that the handlers use, in memory. */
export function createMemoryAuth() {
  const users = new Map();

  async function findUser(field, value) {
    const user = [...users.values()].find((candidate) => candidate[field] === value);
    if (!user) {
      const error = new Error(`No user has the ${field} ${value}`);
      throw Object.assign(error, { code: 'auth/user-not-found' });
    }
    return user;
  }

  return {
    async createUser(properties) {
      const user = { emailVerified: false, disabled: false, providerData: [], ...properties };
      users.set(user.uid, user);
      return user;
    },
    getUser: (uid) => findUser('uid', uid),
    getUserByEmail: (email) => findUser('email', email.toLowerCase()),
    async deleteUser(uid) {
      await findUser('uid', uid);
      users.delete(uid);
    },
  };
}
