import { suggestedFields } from '@pet-friends/contracts/venue-edits';
import { suggestionFields } from '@pet-friends/contracts/reports';
import { metresBetween, type LatLon } from '@pet-friends/core/distance';
import { LIMITS } from '@pet-friends/core/limits';
import { DOG_FACT_VALUES, VENUE_CATEGORIES } from '@pet-friends/core/venue-kinds';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ProblemText } from '@/components/ui/ProblemText';
import { SelectField } from '@/components/ui/SelectField';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { TextField } from '@/components/ui/TextField';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { suggestVenue } from '@/hooks/venues/venue-actions';
import { canDrawMap } from '@/lib/map/can-draw-map';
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

/** Zooming moves a map's centre by less than this. */
const LEAST_MOVE_M = 2;

interface SuggestionFormProps {
  name: string;
  near: LatLon;
  /** `near` is where the device is now, and not a city's centre or a chosen location. */
  isHere: boolean;
  onSent: () => void;
}

interface HereChoiceProps {
  here: LatLon | undefined;
  pin: LatLon | undefined;
  onPick: (pin: LatLon | undefined) => void;
}

/** In a build with no map, the only position that a member can give is their own. */
function HereChoice({ here, pin, onPick }: HereChoiceProps): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'reports.suggest' });
  if (!here) return <Notice glyph="map-outline" message={t('needsLocation')} />;
  return (
    <ListGroup>
      <ListRow
        label={t('here')}
        detail={t('hereDetail')}
        isChosen={pin !== undefined}
        onPress={() => onPick(pin ? undefined : here)}
      />
    </ListGroup>
  );
}

export function SuggestionForm({ name, near, isHere, onSent }: SuggestionFormProps): ReactNode {
  const { t } = useTranslation();
  // One id for every attempt, so that a lost reply does not make two suggestions.
  const [id] = useState(newId);
  const [start] = useState(near);
  // The map starts where the member is, which may be their home. That is never sent unasked.
  const [pin, setPin] = useState<LatLon>();
  const [wasPinMissing, setWasPinMissing] = useState(false);
  const form = useCheckedForm(typedFields, { ...BLANK, name }, async (fields) => {
    if (!pin) return setWasPinMissing(true);
    await suggestVenue({ ...fields, id, lat: pin.lat, lon: pin.lon, openingHours: '' });
    onSent();
  });
  useDiscardGuard((form.isDirty || pin !== undefined) && !form.isSubmitting);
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
      {canDrawMap() ? (
        <PositionPicker
          start={start}
          onPick={(centre) =>
            setPin(metresBetween(start, centre) < LEAST_MOVE_M ? undefined : centre)
          }
        />
      ) : (
        <HereChoice here={pin ?? (isHere ? near : undefined)} pin={pin} onPick={setPin} />
      )}
      {wasPinMissing && !pin && (
        <ProblemText
          problem={t(canDrawMap() ? 'reports.suggest.needsPin' : 'reports.suggest.needsHere')}
        />
      )}
      <SubmitButton form={form} label={t('venues.page.suggest.send')} />
    </>
  );
}
