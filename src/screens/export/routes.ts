import type { ScreenMap } from '../../navigation/routeTypes';
import { CaseDetailsScreen } from './CaseDetailsScreen';
import { ExportScreen } from './ExportScreen';
import { NameReviewScreen } from './NameReviewScreen';
import { ReportEntriesScreen } from './ReportEntriesScreen';
import { ReportOptionsScreen } from './ReportOptionsScreen';
import { ReportScreen } from './ReportScreen';

/** These screens share their choices through `useExportStore`. */
export type ExportRoutes = Record<
  'Export' | 'ReportOptions' | 'ReportEntries' | 'CaseDetails' | 'NameReview' | 'Report',
  undefined
>;

export const EXPORT_SCREENS: ScreenMap<ExportRoutes> = {
  Export: ExportScreen,
  ReportOptions: ReportOptionsScreen,
  ReportEntries: ReportEntriesScreen,
  CaseDetails: CaseDetailsScreen,
  NameReview: NameReviewScreen,
  Report: ReportScreen,
};
