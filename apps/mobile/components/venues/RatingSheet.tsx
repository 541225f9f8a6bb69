import { MAX_TIP_LENGTH, ratingFields, type RatingFields } from '@pet-friends/contracts/venues';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ui/ActionButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { Sheet } from '@/components/ui/Sheet';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { TextField } from '@/components/ui/TextField';
import { useAddressConfirmation } from '@/hooks/account/use-address-confirmation';
import { useCheckedForm } from '@/hooks/use-checked-form';
import type { OwnRating } from '@/hooks/venues/use-own-rating';
import { askToConfirm } from '@/stores/question-store';
import { showFailure } from '@/stores/toast-store';
import { StarPicker } from './Stars';

const ratingForm = ratingFields.extend({ tip: ratingFields.shape.tip.unwrap() });

interface RatingSheetProps {
  own: OwnRating;
  /** The star that was tapped to open the sheet. */
  stars: number;
  onClose: () => void;
}

function RatingForm({ own, stars, onClose }: RatingSheetProps): ReactNode {
  const { t } = useTranslation();
  const confirmAddress = useAddressConfirmation();
  const form = useCheckedForm<RatingFields>(
    ratingForm,
    { stars, tip: own.rating?.tip ?? '' },
    async (rating) => {
      if (!(await confirmAddress(rating.tip))) return;
      await own.save(rating);
      onClose();
    },
  );
  const { field } = useController({ control: form.control, name: 'stars' });

  async function withdraw(): Promise<void> {
    const question = {
      title: t('venues.page.ratings.withdrawQuestion'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    };
    if (await askToConfirm(question)) await own.save(null).then(onClose, showFailure);
  }

  return (
    <>
      <StarPicker stars={field.value} onPick={field.onChange} />
      <ListGroup footer={t('venues.page.ratings.shownWith')}>
        <TextField
          control={form.control}
          name="tip"
          label={t('venues.page.ratings.tip')}
          placeholder={t('venues.page.ratings.tipExample')}
          countUpTo={MAX_TIP_LENGTH}
          multiline
          numberOfLines={3}
        />
      </ListGroup>
      <SubmitButton form={form} label={t('venues.page.ratings.save')} />
      {own.rating && (
        <ActionButton
          look="plain"
          tone="red"
          label={t('venues.page.ratings.withdraw')}
          onPress={withdraw}
        />
      )}
    </>
  );
}

export function RatingSheet(props: RatingSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('venues.page.ratings.sheetTitle')} onClose={props.onClose}>
      <RatingForm {...props} />
    </Sheet>
  );
}
