import { commentBody } from '@payables/domain';
import { useState } from 'react';
import { itemsOf, toFailure } from '@/data';
import { useAddCommentMutation, useItemActivityInfiniteQuery, type ItemRef } from '@/data/endpoints/approvals';

const SHOWN_AT_FIRST = 5;

export function useActivity(item: ItemRef) {
  const query = useItemActivityInfiniteQuery(item);
  const [addComment, { isLoading: posting }] = useAddCommentMutation();
  const [comment, setComment] = useState('');
  const [commentError, setCommentError] = useState<string>();
  const [expanded, setExpanded] = useState(false);

  const all = itemsOf(query.currentData);
  // A question to a colleague must not slip out of sight behind routine history.
  const entries = expanded ? all : all.filter(({ action }, index) => index < SHOWN_AT_FIRST || action === 'comment');

  async function post() {
    const parsed = commentBody.safeParse({ body: comment });
    if (!parsed.success) return setCommentError(parsed.error.issues[0]?.message);
    const { error } = await addComment({ ...item, ...parsed.data });
    if (error) setCommentError(toFailure(error).message);
    else setComment('');
  }

  return {
    entries,
    failed: query.isError,
    retry: query.refetch,
    hasEarlier: entries.length < all.length || query.hasNextPage,
    showEarlier: () => (entries.length < all.length ? setExpanded(true) : void query.fetchNextPage()),
    comment,
    commentError,
    type: (text: string) => {
      setComment(text);
      setCommentError(undefined);
    },
    posting,
    post,
  };
}
