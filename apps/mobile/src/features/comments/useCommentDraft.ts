import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { createComment } from '../../api/generated/endpoints';
import { MAX_COMMENT_LENGTH } from '../../api/limits';
import { countCharacters } from '../../lib/text';
import { useAccount } from '../../state/account';

import { RESOURCES_AFFECTED_BY_COMMENT } from './queries';

/** `id` changes with `text`, so sending the same text again cannot post it twice. */
interface CommentDraft {
  id: string;
  text: string;
}

interface CommentDraftEditor {
  text: string;
  canSend: boolean;
  error: Error | null;
  changeText: (text: string) => void;
  sendComment: () => void;
}

const EMPTY_DRAFT: CommentDraft = { id: '', text: '' };

/** The text is also kept in the account's query cache, so leaving the screen does not lose it. */
export function useCommentDraft(recordId: string): CommentDraftEditor {
  const { api, queryClient } = useAccount();
  const draftKey = ['comments', recordId, 'draft'] as const;
  const readDraft = (): CommentDraft => queryClient.getQueryData(draftKey) ?? EMPTY_DRAFT;
  const [draft, setDraft] = useState(readDraft);

  function changeText(text: string): void {
    const changedDraft = { id: randomUUID(), text };
    setDraft(changedDraft);
    queryClient.setQueryData(draftKey, changedDraft);
  }

  const mutation = useMutation({
    mutationFn: ({ id, text }: CommentDraft) =>
      createComment({ id, recordId, kind: 'comment', text: text.trim() }, api),
    onSuccess(_comment, sentDraft) {
      // Text that was typed during the request is kept.
      if (readDraft().id === sentDraft.id) changeText('');
    },
    meta: { invalidates: RESOURCES_AFFECTED_BY_COMMENT },
  });

  const length = countCharacters(draft.text);
  return {
    text: draft.text,
    canSend: length > 0 && length <= MAX_COMMENT_LENGTH && !mutation.isPending,
    error: mutation.error,
    changeText,
    sendComment: () => mutation.mutate(draft),
  };
}
