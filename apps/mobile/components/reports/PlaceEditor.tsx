import type { PlaceFields } from '@pet-friends/contracts/place-fields';
import { DOG_POLICIES, VENUE_CATEGORIES } from '@pet-friends/core/venue-kinds';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ui/ListGroup';
import { SelectField } from '@/components/ui/SelectField';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { TextField } from '@/components/ui/TextField';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { placeChanges, placeForm, toPlaceForm } from '@/lib/reports/place-form';

interface PlaceEditorProps {
  place: PlaceFields;
  save: (changes: Partial<PlaceFields>) => Promise<void>;
}

export function PlaceEditor({ place, save }: PlaceEditorProps): ReactNode {
  const { t } = useTranslation();
  const form = useCheckedForm(placeForm, toPlaceForm(place), (edited) =>
    save(placeChanges(place, edited)),
  );
  const { control } = form;
  return (
    <>
      <ListGroup>
        <TextField control={control} name="name" label={t('reports.place.name')} />
        <SelectField
          control={control}
          name="category"
          label={t('reports.place.category')}
          options={VENUE_CATEGORIES.map((value) => ({
            value,
            label: t(`venues.categories.${value}`),
          }))}
        />
        <SelectField
          control={control}
          name="dogPolicy"
          label={t('reports.place.dogPolicy')}
          options={DOG_POLICIES.map((value) => ({
            value,
            label: t(`reports.place.policies.${value}`),
          }))}
        />
        <TextField
          control={control}
          name="openingHours"
          label={t('reports.place.hours')}
          placeholder={t('reports.place.hoursExample')}
          autoCorrect={false}
        />
        <TextField control={control} name="address" label={t('reports.place.address')} />
        <TextField
          control={control}
          name="position"
          label={t('reports.place.position')}
          keyboardType="numbers-and-punctuation"
        />
      </ListGroup>
      <SubmitButton form={form} label={t('common.save')} />
    </>
  );
}
