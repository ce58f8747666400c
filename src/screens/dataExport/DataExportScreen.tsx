import { useState, type ReactElement } from 'react';

import { AppText, Button, ChipGroup, FormCard, ListRow, Screen, Sheet, type Choice } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import { useServices } from '../../context/ServicesContext';
import { formatCount } from '../../domain/text';
import { exportCsv, type CsvRequest } from '../../services/dataExport/exportCsv';
import type { ExportedFile } from '../../services/dataExport/exportFiles';
import { exportIcs, type IcsRequest } from '../../services/dataExport/exportIcs';
import { FileActions } from '../export/FileActions';
import { CsvOptions } from './CsvOptions';
import { getUpcomingRange, IcsOptions } from './IcsOptions';
import { useExportedFile } from './useExportedFile';

type Format = ExportedFile['format'];

const FORMAT_CHOICES: Choice<Format>[] = [
  { value: 'csv', label: 'Spreadsheet' },
  { value: 'ics', label: 'Calendar' },
];

const FORMAT_DETAILS = {
  csv: { icon: 'grid', itemNoun: 'row', description: 'A CSV file for Excel, Numbers or Google Sheets.' },
  ics: { icon: 'calendar', itemNoun: 'event', description: 'An ICS file to import into a calendar app.' },
} as const;

export function DataExportScreen(): ReactElement {
  const services = useServices();
  const { today } = useProfile();
  const { file, trackExport, dismissFile } = useExportedFile();
  const [format, setFormat] = useState<Format>('csv');
  const [csvRequest, setCsvRequest] = useState<CsvRequest>({ entityType: 'incident', dateRange: null });
  const [icsRequest, setIcsRequest] = useState<IcsRequest>({
    contents: ['dayRecord', 'courtEvent'],
    dateRange: getUpcomingRange(today, 12),
  });

  const createFile = (): Promise<void> =>
    trackExport(format === 'csv' ? exportCsv(services, csvRequest) : exportIcs(services, icsRequest));

  return (
    <Screen
      title="Export data"
      footer={<Button variant="save" icon="document-text" label="Create file" onPress={createFile} />}
    >
      <FormCard heading={{ overline: 'Format', title: 'What do you need?' }}>
        <ChipGroup label="Format" choices={FORMAT_CHOICES} value={format} onChange={setFormat} />
        <AppText variant="supporting" color="onSurfaceVariant">
          {FORMAT_DETAILS[format].description}
        </AppText>
      </FormCard>
      {format === 'csv' ? (
        <CsvOptions request={csvRequest} onChange={setCsvRequest} />
      ) : (
        <IcsOptions request={icsRequest} onChange={setIcsRequest} />
      )}
      {file && (
        <Sheet title="Your file is ready" onClose={dismissFile}>
          <ListRow
            icon={FORMAT_DETAILS[file.format].icon}
            tone="positive"
            title={file.fileName}
            subtitle={formatCount(file.itemCount, FORMAT_DETAILS[file.format].itemNoun)}
          />
          <FileActions file={file} />
        </Sheet>
      )}
    </Screen>
  );
}
