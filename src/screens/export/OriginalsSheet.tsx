import { useState, type ReactElement } from 'react';

import { AppText, Button, ErrorText, Notice, ProgressBar, Sheet } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { getUserMessage } from '../../domain/errors';
import { hasIntactOriginal } from '../../domain/reports/exhibitOutcome';
import { formatCount } from '../../domain/text';
import { useCancelableTask } from '../../hooks/useCancelableTask';
import type { SharedFile } from '../../platform/ShareSheet';
import { createEvidenceZip, type GeneratedReport } from '../../services/reports/reportFiles';
import { FileActions } from './FileActions';

export function OriginalsSheet({ report, onClose }: { report: GeneratedReport; onClose(): void }): ReactElement {
  const services = useServices();
  const { progress, runTask, cancelTask } = useCancelableTask();
  const [zipFile, setZipFile] = useState<SharedFile>();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const fileCount = formatCount(report.exhibits.filter(hasIntactOriginal).length, 'original file');

  function startZip(): void {
    setErrorMessage(null);
    runTask('Making the ZIP', (control) => createEvidenceZip(services, report, control)).then(
      setZipFile,
      (error: unknown) => setErrorMessage(getUserMessage(error)),
    );
  }

  return (
    <Sheet title="ZIP with originals" onClose={onClose}>
      <AppText variant="supporting" color="onSurfaceVariant">
        {`One file with this report, its ${fileCount} and a list of fingerprints (SHA256SUMS) for checking them.`}
      </AppText>
      <Notice
        icon="location"
        tone="caution"
        title="Originals can reveal a location"
        message="A photo can record where it was taken, such as your home. The PDF leaves that out. The ZIP doesn’t."
      />
      {errorMessage && <ErrorText message={errorMessage} />}
      {progress && (
        <>
          <ProgressBar {...progress} />
          <Button variant="secondary" label="Cancel" onPress={cancelTask} />
        </>
      )}
      {!progress &&
        (zipFile ? <FileActions file={zipFile} /> : <Button icon="archive" label="Make the ZIP" onPress={startZip} />)}
    </Sheet>
  );
}
