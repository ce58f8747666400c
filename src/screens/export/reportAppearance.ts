import { ENTRY_APPEARANCE, type IconName } from '../../components';
import type { ReportEntityType } from '../../domain/reports/reportEntry';
import type { ReportType } from '../../domain/reports/reportOptions';
import type { Tone } from '../../theme';

type Appearance = { icon: IconName; tone: Tone };

export const REPORT_ENTRY_APPEARANCE: Record<ReportEntityType, Appearance> = {
  ...ENTRY_APPEARANCE,
  courtEvent: { icon: 'business', tone: 'brand' },
  dayRecord: { icon: 'calendar', tone: 'critical' },
  supportOrder: { icon: 'repeat', tone: 'secondary' },
  expense: { icon: 'wallet', tone: 'positive' },
  payment: { icon: 'cash', tone: 'positive' },
};

export const REPORT_APPEARANCE: Record<ReportType, Appearance> = {
  summary: { icon: 'albums', tone: 'brand' },
  incidents: REPORT_ENTRY_APPEARANCE.incident,
  exchanges: REPORT_ENTRY_APPEARANCE.exchange,
  communications: REPORT_ENTRY_APPEARANCE.communication,
  deviations: REPORT_ENTRY_APPEARANCE.dayRecord,
  finances: REPORT_ENTRY_APPEARANCE.expense,
};
