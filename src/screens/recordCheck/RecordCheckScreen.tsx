import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Button, DetailHeader, FormCard, ProgressBar, Screen, TextField } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { recordCheckFormSchema } from '../../domain/recordCheck/checkCode';
import { useCancelableTask } from '../../hooks/useCancelableTask';
import { checkRecords, type RecordCheckResult } from '../../services/recordCheck/checkRecords';
import { CheckLimitsNotice } from './CheckLimitsNotice';
import { CheckResultList } from './CheckResultList';

const TITLE = 'Check my records';

export function RecordCheckScreen(): ReactElement {
  const services = useServices();
  const { progress, runTask, cancelTask } = useCancelableTask();
  const [result, setResult] = useState<RecordCheckResult>();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(recordCheckFormSchema, undefined, { raw: true }),
    defaultValues: { earlierCode: '' },
  });

  const startCheck = handleSubmit(async (values) => {
    Keyboard.dismiss();
    const { earlierCode } = recordCheckFormSchema.parse(values);
    setResult(await runTask('Starting…', (taskControl) => checkRecords(services, taskControl, earlierCode)));
  });

  if (result) {
    const footer = <Button variant="secondary" label="Check again" onPress={() => setResult(undefined)} />;
    return (
      <Screen title={TITLE} scrollable={false} footer={footer}>
        <CheckResultList result={result} />
      </Screen>
    );
  }

  const footer = progress ? (
    <>
      <ProgressBar {...progress} />
      <Button variant="secondary" label="Cancel" onPress={cancelTask} />
    </>
  ) : (
    <Button variant="save" icon="shield-checkmark" label="Start check" onPress={startCheck} />
  );
  return (
    <Screen title={TITLE} footer={footer}>
      <DetailHeader
        icon="shield-checkmark"
        tone="brand"
        title="Is everything as you saved it?"
        subtitle="Each save is also written to a change log. This check compares your records, their earlier versions and their attachments with that log."
      />
      <FormCard>
        <TextField
          control={control}
          name="earlierCode"
          label="Check code from a report"
          placeholder="Optional"
          hint="Enter it to see whether the history up to that report is unchanged."
          autoCapitalize="characters"
          autoCorrect={false}
          spellCheck={false}
          readOnly={progress !== null}
        />
      </FormCard>
      <CheckLimitsNotice />
    </Screen>
  );
}
