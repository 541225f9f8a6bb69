import type { EditableFields } from '@pet-friends/contracts/venue-edits';
import { CATEGORY_OF_KIND, DOG_FACT_VALUES, VENUE_KINDS } from '@pet-friends/core/venue-kinds';
import { DOG_FACTS } from '@pet-friends/core/votes';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ui/ListGroup';
import { SelectField } from '@/components/ui/SelectField';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { TextField } from '@/components/ui/TextField';
import { useHoursPreview } from '@/hooks/reports/use-venue-editing';
import { useCheckedForm } from '@/hooks/use-checked-form';
import {
  fieldOfFact,
  venueChanges,
  venueForm,
  readPosition,
  toVenueForm,
} from '@/lib/reports/venue-form';
import { claimOf } from '@/lib/venues/describe-fact';
import { DuplicateWarning } from './DuplicateWarning';
import { WeekPreview } from './WeekPreview';

interface VenueEditorProps {
  venue: EditableFields;
  /** It is about to be added, so it may repeat one that is there. */
  isNew?: boolean;
  save: (changes: Partial<EditableFields>) => Promise<void>;
  /** Rendered with the form's state, for a screen that guards its way out. */
  children?: (hasUnsavedInput: boolean) => ReactNode;
}

export function VenueEditor({ venue: given, isNew, save, children }: VenueEditorProps): ReactNode {
  const { t } = useTranslation();
  // What others change meanwhile must not pass for this moderator's change.
  const [venue] = useState(given);
  const form = useCheckedForm(venueForm, toVenueForm(venue), (edited) =>
    save(venueChanges(venue, edited)),
  );
  const { control } = form;
  const [name, kind, position, openingHours] = useWatch({
    control,
    name: ['name', 'kind', 'position', 'openingHours'],
  });
  const { lat, lon } = readPosition(position) ?? venue;
  const category = CATEGORY_OF_KIND[kind];
  const week = useHoursPreview(openingHours.trim(), { lat, lon });
  return (
    <>
      {isNew && <DuplicateWarning venue={{ name, category, lat, lon }} />}
      <ListGroup>
        <TextField control={control} name="name" label={t('reports.venue.name')} />
        <SelectField
          control={control}
          name="kind"
          label={t('reports.venue.kind')}
          options={VENUE_KINDS.map((value) => ({
            value,
            label: t(`venues.kinds.${value}`),
          }))}
        />
        {['cafe', 'restaurant'].includes(category) && (
          <TextField control={control} name="cuisine" label={t('reports.venue.cuisine')} />
        )}
        <TextField control={control} name="address" label={t('reports.venue.address')} />
        <TextField
          control={control}
          name="position"
          label={t('reports.venue.position')}
          keyboardType="numbers-and-punctuation"
        />
        <TextField
          control={control}
          name="phone"
          label={t('reports.venue.phone')}
          keyboardType="phone-pad"
          autoComplete="off"
        />
        <TextField
          control={control}
          name="website"
          label={t('reports.venue.website')}
          placeholder="https://"
          keyboardType="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </ListGroup>
      {category === 'vet' && (
        <ListGroup>
          <SelectField
            control={control}
            name="takesEmergencies"
            label={t('reports.venue.takesEmergencies')}
            options={(['no', 'yes'] as const).map((value) => ({
              value,
              label: t(`reports.venue.${value}`),
            }))}
          />
          <TextField
            control={control}
            name="emergencyPhone"
            label={t('reports.venue.emergencyPhone')}
            keyboardType="phone-pad"
            autoComplete="off"
          />
        </ListGroup>
      )}
      <ListGroup>
        {DOG_FACTS.map((fact) => (
          <SelectField
            key={fact}
            control={control}
            name={fieldOfFact(fact)}
            label={t(`venues.page.facts.names.${fact}`)}
            options={[
              { value: 'unknown', label: t('reports.venue.unknown') },
              ...DOG_FACT_VALUES[fact].map((value) => ({ value, label: claimOf(fact, value) })),
            ]}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <TextField
          control={control}
          name="openingHours"
          label={t('reports.venue.hours')}
          placeholder={t('reports.venue.hoursExample')}
          autoCorrect={false}
        />
        {openingHours.trim() !== '' && <WeekPreview preview={week.preview} error={week.error} />}
      </ListGroup>
      <SubmitButton form={form} label={t('common.save')} isDisabled={week.isAwaited} />
      {children?.(form.isDirty && !form.isSubmitting)}
    </>
  );
}
