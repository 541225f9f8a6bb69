import { suggestedFields } from '@pet-friends/contracts/place-fields';
import { suggestionFields } from '@pet-friends/contracts/reports';
import type { LatLon } from '@pet-friends/core/distance';
import { LIMITS } from '@pet-friends/core/limits';
import { DOG_FACT_VALUES, VENUE_CATEGORIES } from '@pet-friends/core/venue-kinds';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { ListGroup } from '@/components/ui/ListGroup';
import { SelectField } from '@/components/ui/SelectField';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { TextField } from '@/components/ui/TextField';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { suggestPlace } from '@/hooks/venues/venue-actions';
import { newId } from '@/lib/new-id';
import { claimOf } from '@/lib/venues/describe-fact';
import { PositionPicker } from './PositionPicker';

const typedFields = suggestedFields
  .pick({ name: true, category: true, address: true, dogPolicy: true })
  .extend({ note: suggestionFields.shape.note.unwrap() });

const BLANK: z.output<typeof typedFields> = {
  name: '',
  category: 'cafe',
  address: '',
  dogPolicy: 'unknown',
  note: '',
};

export function SuggestionForm({ near, onSent }: { near: LatLon; onSent: () => void }): ReactNode {
  const { t } = useTranslation();
  // One id for every attempt, so that a lost reply does not make two suggestions.
  const [id] = useState(newId);
  const [start] = useState(near);
  const [{ lat, lon }, setPosition] = useState(near);
  const form = useCheckedForm(typedFields, BLANK, async (fields) => {
    await suggestPlace({ ...fields, id, lat, lon, openingHours: '' });
    onSent();
  });
  useDiscardGuard(form.isDirty && !form.isSubmitting);
  const { control } = form;
  const categories = VENUE_CATEGORIES.map((value) => ({
    value,
    label: t(`venues.categories.${value}`),
  }));
  const policies = [
    { value: 'unknown', label: t('venues.page.suggest.policyUnknown') },
    ...DOG_FACT_VALUES.policy.map((value) => ({ value, label: claimOf('policy', value) })),
  ];
  return (
    <>
      <ListGroup>
        <TextField
          control={control}
          name="name"
          label={t('venues.page.suggest.name')}
          placeholder={t('venues.page.suggest.nameExample')}
          autoCapitalize="words"
          autoComplete="off"
        />
        <SelectField
          control={control}
          name="category"
          label={t('venues.page.suggest.category')}
          options={categories}
        />
        <TextField
          control={control}
          name="address"
          label={t('venues.page.suggest.address')}
          placeholder={t('venues.page.suggest.addressExample')}
          autoComplete="off"
        />
        <SelectField
          control={control}
          name="dogPolicy"
          label={t('venues.page.facts.names.policy')}
          options={policies}
        />
        <TextField
          control={control}
          name="note"
          label={t('venues.page.suggest.note')}
          placeholder={t('venues.page.suggest.noteExample')}
          countUpTo={LIMITS.reportReason}
          multiline
          numberOfLines={2}
        />
      </ListGroup>
      <PositionPicker start={start} onPick={setPosition} />
      <SubmitButton form={form} label={t('venues.page.suggest.send')} />
    </>
  );
}
