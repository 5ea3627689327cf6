import { useShares } from '../../hooks/sharing/useShares';
import Comments from './Comments';

/** The comments of an own `document`, once there is someone to read them or something to read. */
export default function OwnerComments({ document }) {
  const { shares } = useShares(document);
  const hasConversation = shares !== null && shares.grants.length + shares.commentCount > 0;
  return hasConversation ? <Comments document={document} /> : null;
}
