import { z } from 'zod';

import type { DateRange } from '../dates';
import type { FigureTopic } from '../figures/calculateFigures';
import { INCIDENT_CATEGORIES } from '../options/incidentCategories';
import { collapseWhitespace } from '../text';
import { textSchema } from '../validation';
import { REPORT_ENTITY_TYPES, type ReportEntityType } from './reportEntry';

export type ReportType = 'summary' | 'incidents' | 'exchanges' | 'communications' | 'deviations' | 'finances';

type ReportDefinition = {
  label: string;
  /** ASCII only: it is stamped on PDF pages with a standard font. */
  title: string;
  description: string;
  entityTypes: readonly ReportEntityType[];
  figureTopics: FigureTopic[];
  /** What `ReportOptions.category` selects. Absent where the report has no such filter. */
  categoryLabel?: string;
};

export const REPORT_DEFINITIONS: Record<ReportType, ReportDefinition> = {
  summary: {
    label: 'Full summary',
    title: 'Full summary',
    description: 'Everything in one timeline, including your notes and court dates.',
    entityTypes: REPORT_ENTITY_TYPES,
    figureTopics: ['exchanges', 'schedule', 'incidents', 'communications', 'money'],
  },
  incidents: {
    label: 'Incidents',
    title: 'Incident report',
    description: 'Each incident, with counts by category and severity.',
    entityTypes: ['incident'],
    figureTopics: ['incidents'],
    categoryLabel: 'Category',
  },
  exchanges: {
    label: 'Exchanges',
    title: 'Exchange report',
    description: 'Drop-offs and pickups, with lateness and no-shows by parent.',
    entityTypes: ['exchange'],
    figureTopics: ['exchanges'],
  },
  communications: {
    label: 'Communications',
    title: 'Communication report',
    description: 'Calls, talks and messages, with response times and red flags.',
    entityTypes: ['communication'],
    figureTopics: ['communications'],
    categoryLabel: 'Topic',
  },
  deviations: {
    label: 'Schedule deviations',
    title: 'Schedule deviation report',
    description: 'Days that didn’t go as planned, with planned and actual overnights.',
    entityTypes: ['dayRecord'],
    figureTopics: ['schedule'],
  },
  finances: {
    label: 'Finances',
    title: 'Financial report',
    description: 'Expenses, payments and child support, with a running balance.',
    entityTypes: ['supportOrder', 'expense', 'payment'],
    figureTopics: ['money'],
    categoryLabel: 'Category',
  },
};

export const REPORT_TYPES = Object.keys(REPORT_DEFINITIONS) as ReportType[];

/** A null member matches every entry. */
export type ReportFilter = {
  reportType: ReportType;
  dateRange: DateRange | null;
  /** Applies to incidents, which are the only records that name children. */
  childId: string | null;
  /** An incident category key, a communication topic or an expense category, according to `reportType`. */
  category: string | null;
};

export type ReportOptions = ReportFilter & {
  /** Ids of the records that the user left out one by one. */
  excludedIds: string[];
  usesInitials: boolean;
  /** Keys of the name occurrences that stay as typed although `usesInitials` is set. */
  keptNameKeys: string[];
  includesPriorVersions: boolean;
  includesCourtNotes: boolean;
};

export const DEFAULT_REPORT_OPTIONS: ReportOptions = {
  reportType: 'summary',
  dateRange: null,
  childId: null,
  category: null,
  excludedIds: [],
  usesInitials: false,
  keptNameKeys: [],
  includesPriorVersions: false,
  includesCourtNotes: false,
};

export function formatCategory(reportType: ReportType, category: string): string {
  return reportType === 'incidents'
    ? INCIDENT_CATEGORIES[category as keyof typeof INCIDENT_CATEGORIES].label
    : category;
}

const caseTextSchema = textSchema.overwrite(collapseWhitespace).max(120, 'Use 120 characters or fewer.');

export const caseDetailsSchema = z.object({ caseName: caseTextSchema, caseNumber: caseTextSchema });
