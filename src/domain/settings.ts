import type { Instant } from './dates';

export type Settings = {
  disclaimerAcceptedAt: Instant | null;
  /** Set when first run ends. The tabs are unreachable while it is null. */
  setupCompletedAt: Instant | null;
  lockEnabled: boolean;
  currency: string;
  themePreference: 'system' | 'light' | 'dark';
  /** The `mySharePct` that a new expense starts with. */
  lastSharePct: number;
  caseName: string;
  caseNumber: string;
  /** `auditSequence` is the last audit event that the backup contains. */
  lastBackup: { createdAt: Instant; auditSequence: number } | null;
  /** True from the commit of Delete all until its files, secrets, notifications and free pages are gone too. */
  isDeleteAllPending: boolean;
};

export const DEFAULT_SETTINGS: Settings = {
  disclaimerAcceptedAt: null,
  setupCompletedAt: null,
  lockEnabled: false,
  currency: 'USD',
  themePreference: 'system',
  lastSharePct: 50,
  caseName: '',
  caseNumber: '',
  lastBackup: null,
  isDeleteAllPending: false,
};
