import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';
import unionBy from 'lodash/unionBy';
import { useEffect } from 'react';
import { useIsOnline } from '../useIsOnline';
import { useServices } from '../useServices';

const REFUSAL_CODES = ['permission-denied', 'not-found'];

const getQueryKey = (document) => ['comments', document.ownerId, document.id];

function selectComments({ pages }) {
  const newestFirst = unionBy(...pages.map((page) => page.comments), 'id');
  return { comments: newestFirst.reverse(), commentCount: pages[0].commentCount };
}

function prependComment({ pages: [firstPage, ...laterPages], pageParams }, comment) {
  const comments = unionBy([comment], firstPage.comments, 'id');
  const commentCount = firstPage.commentCount + comments.length - firstPage.comments.length;
  return { pages: [{ ...firstPage, comments, commentCount }, ...laterPages], pageParams };
}

/** Queries the comments of `document`; `data` is `{ comments, commentCount }`, oldest first. */
export function useComments(document) {
  const { sharing, sharedDocuments } = useServices();
  const isOnline = useIsOnline();
  const query = useInfiniteQuery({
    queryKey: getQueryKey(document),
    queryFn: ({ pageParam }) => sharing.listComments(document, { cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.cursor,
    select: selectComments,
    enabled: isOnline,
  });

  // A refusal suggests a revoked grant, which the listing confirms and acts on.
  const isRefused = REFUSAL_CODES.includes(query.error?.code);
  useEffect(() => {
    if (isRefused) {
      sharedDocuments.refresh();
    }
  }, [isRefused, sharedDocuments]);

  return query;
}

/** A mutation that posts `{ commentId, body }` and shows the comment at once. */
export function useAddComment(document) {
  const { sharing } = useServices();
  const queryClient = useQueryClient();
  const queryKey = getQueryKey(document);

  return useMutation({
    mutationFn: (input) => sharing.addComment(document, input),
    onSuccess: async ({ comment }) => {
      // Invalidation does not restart a first load, whose result would lack this comment.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, (data) => data && prependComment(data, comment));
      queryClient.invalidateQueries({ queryKey });
    },
  });
}
