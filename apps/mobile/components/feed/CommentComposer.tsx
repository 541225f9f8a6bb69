import { commentField } from '@pet-friends/contracts/feed';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { ComposerBar } from '@/components/ui/ComposerBar';
import { useAddressConfirmation } from '@/hooks/account/use-address-confirmation';
import { queueComment } from '@/hooks/feed/feed-actions';

interface CommentComposerProps {
  postId: string;
  inputRef: Ref<TextInput>;
  onSend: () => void;
}

export function CommentComposer({ postId, inputRef, onSend }: CommentComposerProps): ReactNode {
  const { t } = useTranslation();
  const confirmAddress = useAddressConfirmation();
  return (
    <ComposerBar
      draftKey={postId}
      schema={commentField}
      label={t('feed.comments.add')}
      sendLabel={t('feed.comments.send')}
      inputRef={inputRef}
      confirm={confirmAddress}
      onSend={(body) => {
        onSend();
        return queueComment(postId, body);
      }}
    />
  );
}
