import sortBy from 'lodash/sortBy';
import { isProfileActive } from '../account/profiles';
import { getProfileRef } from '../common/references';
import { parseSnapshot, readAll } from '../common/storedFormat';
import { queryActiveGrants, requireAccess } from './access';
import { toGrantSummary } from './grants';
import { queryActiveLinks, toLinkSummary } from './shareLinks';

async function readOldestFirst(query) {
  return sortBy((await query.get()).docs.map(parseSnapshot), 'createdAt');
}

/** Omits the grants of deleted accounts, which stay stored until the purge. */
async function readActiveGrants(firestore, address) {
  const grants = await readOldestFirst(queryActiveGrants(firestore, address));
  const profileRefs = grants.map((grant) => getProfileRef(firestore, grant.recipientUserId));
  const profiles = await readAll(firestore, profileRefs);
  return grants.filter((_, index) => isProfileActive(profiles[index]));
}

/** Returns the active grants and links of the caller's document, and its number of comments. */
export async function listShares(input, context) {
  const { firestore } = context;
  const { entry } = await requireAccess(firestore, context, input, 'owner');
  const [grants, links] = await Promise.all([
    readActiveGrants(firestore, input),
    readOldestFirst(queryActiveLinks(context, input)),
  ]);
  return {
    grants: grants.map(toGrantSummary),
    links: links.map(toLinkSummary),
    commentCount: entry.commentCount,
  };
}
