import { createSharedDocuments } from './sharedDocuments';
import { createSharing } from './sharing';

export function createSharingServices(context) {
  return { sharing: createSharing(context), sharedDocuments: createSharedDocuments(context) };
}
