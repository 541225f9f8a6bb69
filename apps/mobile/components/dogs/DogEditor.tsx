import { DOG_ENERGIES, dogFields, type DogFields } from '@pet-friends/contracts/dogs';
import { DOG_SIZES } from '@pet-friends/core/venue-filters';
import { LIMITS } from '@pet-friends/core/limits';
import { useIsMutating } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ui/ListGroup';
import { SelectField } from '@/components/ui/SelectField';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { TextField } from '@/components/ui/TextField';
import { PHOTO_ADDER_KEY } from '@/hooks/media/use-photo-adder';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { BirthDateField } from './BirthDateField';
import { DogPhotosField } from './DogPhotosField';

const BLANK_DOG: DogFields = {
  name: '',
  breed: '',
  birthDate: '',
  size: 'medium',
  energy: 'medium',
  bio: '',
  photoKeys: [],
};

interface DogEditorProps {
  dog?: DogFields;
  save: (fields: DogFields, opened: DogFields) => Promise<void>;
  onSaved: () => void;
}

export function DogEditor({ dog = BLANK_DOG, save, onSaved }: DogEditorProps): ReactNode {
  const { t } = useTranslation();
  const isAddingPhotos = useIsMutating({ mutationKey: PHOTO_ADDER_KEY }) > 0;
  const [opened] = useState(dog);
  const form = useCheckedForm(dogFields, opened, async (fields) => {
    await save(fields, opened);
    onSaved();
  });
  useDiscardGuard(form.isDirty && !form.isSubmitting);
  const { control } = form;
  return (
    <>
      <DogPhotosField control={control} />
      <ListGroup footer={t('dogs.birthDateHint')}>
        <TextField
          control={control}
          name="name"
          label={t('dogs.name')}
          placeholder={t('dogs.nameExample')}
          autoCapitalize="words"
          autoComplete="off"
        />
        <TextField
          control={control}
          name="breed"
          label={t('dogs.breed')}
          placeholder={t('dogs.breedExample')}
          autoCapitalize="words"
        />
        <BirthDateField control={control} />
      </ListGroup>
      <ListGroup>
        <SelectField
          control={control}
          name="size"
          label={t('dogs.size')}
          options={DOG_SIZES.map((value) => ({ value, label: t(`dogs.sizes.${value}`) }))}
        />
        <SelectField
          control={control}
          name="energy"
          label={t('dogs.energy')}
          options={DOG_ENERGIES.map((value) => ({ value, label: t(`dogs.energies.${value}`) }))}
        />
        <TextField
          control={control}
          name="bio"
          label={t('dogs.bio')}
          placeholder={t('dogs.bioExample')}
          countUpTo={LIMITS.dogBio}
          multiline
          numberOfLines={3}
        />
      </ListGroup>
      <SubmitButton form={form} label={t('dogs.save')} isDisabled={isAddingPhotos} />
    </>
  );
}
