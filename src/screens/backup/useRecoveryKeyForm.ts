import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';

import { recoveryKeySchema } from '../../domain/backup/recoveryKey';
import { getUserMessage } from '../../domain/errors';
import { useAsyncAction } from '../../hooks/useAsyncAction';

const formSchema = z.object({ recoveryKey: recoveryKeySchema });

export type RecoveryKeyForm = { control: Control<z.input<typeof formSchema>>; submitForm(): void; clearErrors(): void };

/**
 * `onSubmit` receives the canonical key, and its rejection is shown below the field. useRecordForm is not used
 * because it would write the key to the database as a draft.
 */
export function useRecoveryKeyForm(onSubmit: (recoveryKey: string) => Promise<void>): RecoveryKeyForm {
  const { control, handleSubmit, setError, clearErrors } = useForm({
    defaultValues: { recoveryKey: '' },
    resolver: zodResolver(formSchema),
  });
  const { runAction: submitForm } = useAsyncAction(() =>
    handleSubmit(({ recoveryKey }) =>
      onSubmit(recoveryKey).catch((error: unknown) => setError('recoveryKey', { message: getUserMessage(error) })),
    )(),
  );
  return { control, submitForm, clearErrors };
}
