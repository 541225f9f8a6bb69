import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm,
  useFormState,
  type Control,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { CallFailure, describeFailure } from '@/lib/failure';
import { noteRefusal } from '@/stores/refusal-store';
import { useSheetGuard } from './use-discard-guard';

export interface CheckedForm<Values extends FieldValues> {
  control: Control<Values>;
  setValue: UseFormReturn<Values>['setValue'];
  submit: () => void;
  isSubmitting: boolean;
  isDirty: boolean;
  /** A failure that belongs to no field. */
  problem: string | undefined;
}

/** A form held to the server's own schema. The server's refusals appear beside their fields. */
export function useCheckedForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  initial: Values,
  save: (values: Values) => Promise<unknown>,
): CheckedForm<Values> {
  const { control, handleSubmit, setError, setValue } = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues: initial as DefaultValues<Values>,
  });
  const { isSubmitting, isDirty, errors } = useFormState({ control });
  useSheetGuard(isDirty);

  function show(error: unknown): void {
    const problems = Object.entries(error instanceof CallFailure ? error.fields : {}).filter(
      ([field]) => field in initial,
    );
    for (const [field, message] of problems) setError(field as Path<Values>, { message });
    if (problems.length === 0) setError('root', { message: describeFailure(error) });
  }

  const submit = (): void => {
    if (!isSubmitting) void handleSubmit((values) => save(values).catch(show), noteRefusal)();
  };
  return { control, setValue, submit, isSubmitting, isDirty, problem: errors.root?.message };
}
