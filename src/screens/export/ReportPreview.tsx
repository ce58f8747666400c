import { useState, type ReactElement } from 'react';

import { AppText, Button, ChipGroup, QueryContent, Row, Screen } from '../../components';
import { useAppTheme } from '../../context/AppThemeContext';
import { countPages } from '../../domain/reports/parts';
import { formatByteCount, formatCount, joinDetails } from '../../domain/text';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { openRangeReader, type GeneratedReport, type ReportPart } from '../../services/reports/reportFiles';
import { FileActions } from './FileActions';
import { OriginalsSheet } from './OriginalsSheet';
import PdfViewer from './pdfViewer/PdfViewer';

// The viewer scrolls its own content, so the web view around it must not move.
const WEB_VIEW_PROPS = { bounces: false, contentInsetAdjustmentBehavior: 'never', style: { flex: 1 } } as const;

export function ReportPreview({ title, report }: { title: string; report: GeneratedReport }): ReactElement {
  const { parts, exhibits, layout } = report;
  const { page, surface, outline, onSurface } = useAppTheme();
  const [partIndex, setPartIndex] = useState(0);
  const [isOriginalsSheetOpen, setIsOriginalsSheetOpen] = useState(false);
  const part = parts[partIndex] as ReportPart;
  const query = useServiceQuery((services) => openRangeReader(services, part), { key: part.path, topics: [] });
  const omittedCount = exhibits.filter(({ omissionReason }) => omissionReason !== null).length;

  const footer = (
    <>
      {parts.length > 1 && (
        <>
          <AppText variant="caption">{`This report has ${parts.length} parts. Save or share each one.`}</AppText>
          <ChipGroup
            scrollable
            label="Part"
            choices={parts.map((_, index) => ({ value: index, label: `Part ${index + 1}` }))}
            value={partIndex}
            onChange={setPartIndex}
          />
        </>
      )}
      {omittedCount > 0 && (
        <AppText variant="caption" color="caution">
          {`${formatCount(omittedCount, 'attachment')} can’t be shown. The index of exhibits says why.`}
        </AppText>
      )}
      <Row wrap justify={exhibits.length > 0 ? 'space-between' : 'center'}>
        <AppText variant="caption" color="onSurfaceVariant">
          {joinDetails(formatCount(part.pageCount, 'page'), formatByteCount(part.byteCount))}
        </AppText>
        {exhibits.length > 0 && (
          <Button
            variant="link"
            icon="archive-outline"
            label="ZIP with originals"
            onPress={() => setIsOriginalsSheetOpen(true)}
          />
        )}
      </Row>
      <FileActions file={part} />
    </>
  );

  return (
    <Screen title={title} footer={footer} scrollable={false}>
      <QueryContent query={query} placeholderCount={0}>
        {(readRange) => (
          <PdfViewer
            key={part.path}
            dom={WEB_VIEW_PROPS}
            byteCount={part.byteCount}
            readRange={readRange}
            pageRatio={layout.height / layout.width}
            firstPageNumber={part.firstPageNumber}
            totalPageCount={countPages(parts)}
            colors={{ page, surface, outline, onSurface }}
          />
        )}
      </QueryContent>
      {isOriginalsSheetOpen && <OriginalsSheet report={report} onClose={() => setIsOriginalsSheetOpen(false)} />}
    </Screen>
  );
}
