import { captionField } from '@pet-friends/contracts/feed';
import { LIMITS } from '@pet-friends/core/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ListGroup } from '@/components/ui/ListGroup';
import { SelectField } from '@/components/ui/SelectField';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { TextField } from '@/components/ui/TextField';
import { useAddressConfirmation } from '@/hooks/account/use-address-confirmation';
import { queuePost } from '@/hooks/feed/feed-actions';
import { useMediaChoice } from '@/hooks/feed/use-media-choice';
import { useOwnProfile } from '@/hooks/members/use-own-profile';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { MediaChoiceField } from './MediaChoiceField';

const NO_DOG = '';
const postForm = z.object({ caption: captionField, dogId: z.string() });

export function PostComposer({ onQueued }: { onQueued: (postId: string) => void }): ReactNode {
  const { t } = useTranslation();
  const dogs = useOwnProfile().data?.dogs ?? [];
  const confirmAddress = useAddressConfirmation();
  const choice = useMediaChoice();
  const { mediaType, uris } = choice;
  const initial = { caption: '', dogId: dogs[0]?.id ?? NO_DOG };
  const form = useCheckedForm(postForm, initial, async ({ caption, dogId }) => {
    if (!(await confirmAddress(caption))) return;
    onQueued(await queuePost({ caption, dogId: dogId || null, mediaType, uris }));
  });
  useDiscardGuard(form.isDirty || uris.length > 0);
  const tags = dogs.map((dog) => ({ value: dog.id, label: dog.name }));

  return (
    <>
      <MediaChoiceField choice={choice} />
      <ListGroup>
        <TextField
          control={form.control}
          name="caption"
          label={t('feed.compose.caption')}
          placeholder={t('feed.compose.captionExample')}
          countUpTo={LIMITS.caption}
          multiline
          numberOfLines={3}
        />
        {dogs.length > 0 && (
          <SelectField
            control={form.control}
            name="dogId"
            label={t('feed.compose.dog')}
            options={[...tags, { value: NO_DOG, label: t('feed.compose.noDog') }]}
          />
        )}
      </ListGroup>
      <SubmitButton
        form={form}
        label={t('feed.compose.submit')}
        isDisabled={uris.length === 0 || choice.isPicking}
      />
    </>
  );
}
