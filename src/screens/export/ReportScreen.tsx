import type { ReactElement } from 'react';

import { Button, Card, DetailHeader, Notice, ProgressBar, Screen } from '../../components';
import { REPORT_DEFINITIONS } from '../../domain/reports/reportOptions';
import type { ScreenProps } from '../../navigation/routeTypes';
import { useExportStore } from '../../stores/exportStore';
import { REPORT_APPEARANCE } from './reportAppearance';
import { ReportPreview } from './ReportPreview';
import { useGeneratedReport } from './useGeneratedReport';

/** Shows the progress of the generation, and then its error or its preview. */
export function ReportScreen({ navigation }: ScreenProps<'Report'>): ReactElement {
  const reportType = useExportStore((options) => options.reportType);
  const { report, errorMessage, progress, retryGeneration } = useGeneratedReport();
  const { title } = REPORT_DEFINITIONS[reportType];

  if (report) return <ReportPreview title={title} report={report} />;
  const footer = errorMessage ? (
    <Button icon="refresh" label="Try again" onPress={retryGeneration} />
  ) : (
    <Button variant="secondary" label="Cancel" onPress={() => navigation.goBack()} />
  );
  return (
    <Screen title={errorMessage ? 'PDF report' : 'Making your PDF'} footer={footer}>
      <DetailHeader
        {...REPORT_APPEARANCE[reportType]}
        title={title}
        subtitle="It stays on this phone until you share it."
      />
      {errorMessage ? (
        <Notice icon="alert-circle" tone="critical" title="The report wasn’t made" message={errorMessage} />
      ) : (
        <Card>
          <ProgressBar {...progress} />
        </Card>
      )}
    </Screen>
  );
}
