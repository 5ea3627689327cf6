/** Resolves with the user that the Auth request `lookup` finds, or null if there is none. */
export async function findAuthUser(lookup) {
  try {
    return await lookup;
  } catch (error) {
    if (error.code === 'auth/user-not-found') {
      return null;
    }
    throw error;
  }
}
