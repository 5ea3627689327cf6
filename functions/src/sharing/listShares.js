import sortBy from 'lodash/sortBy';
import { parseSnapshot } from '../common/storedFormat';
import { requireAccess } from './access';
import { queryActiveGrants, toGrantSummary } from './grants';
import { queryActiveLinks, toLinkSummary } from './shareLinks';

async function readOldestFirst(query) {
  return sortBy((await query.get()).docs.map(parseSnapshot), 'createdAt');
}

/** Returns the active grants and links of the caller's document, and its number of comments. */
export async function listShares(input, context) {
  const { firestore } = context;
  const { entry } = await requireAccess(firestore, context, input, 'owner');
  const [grants, links] = await Promise.all([
    readOldestFirst(queryActiveGrants(firestore, input)),
    readOldestFirst(queryActiveLinks(context, input)),
  ]);
  return {
    grants: grants.map(toGrantSummary),
    links: links.map(toLinkSummary),
    commentCount: entry.commentCount,
  };
}
