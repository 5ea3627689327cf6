import { assertOwnProfileActive } from '../account/profiles';
import { getProfileRef } from '../common/references';
import { readOne } from '../common/storedFormat';

export function registerPushToken({ token, timeZone }, { firestore, userId }) {
  const profileRef = getProfileRef(firestore, userId);

  return firestore.runTransaction(async (transaction) => {
    const profile = await readOne(transaction, profileRef);
    assertOwnProfileActive(profile, userId);
    if (profile.pushToken !== token || profile.timeZone !== timeZone) {
      transaction.update(profileRef, { pushToken: token, timeZone });
    }
    return {};
  });
}
