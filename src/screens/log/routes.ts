import type { AttachmentFile } from '../../domain/attachments';
import type { EntryType } from '../../domain/entries/logEntry';
import type { SlotOutcome } from '../../domain/entries/scheduledExchange';
import type { EntityType } from '../../domain/records';
import type { ScreenMap } from '../../navigation/routeTypes';
import { AttachmentViewerScreen } from './AttachmentViewerScreen';
import { EntryDetailScreen } from './EntryDetailScreen';
import { EntryFormScreen } from './EntryFormScreen';
import { PriorVersionScreen } from './PriorVersionScreen';

export type LogRoutes = {
  /** Without `recordId` the form creates an entry, which `slotOutcome` fills in. The parameters are the draft's key. */
  EntryForm: { entryType: EntryType; recordId?: string; slotOutcome?: SlotOutcome };
  EntryDetail: { entryType: EntryType; recordId: string };
  PriorVersion: { entityType: EntityType; recordId: string; versionId: string };
  AttachmentViewer: { file: AttachmentFile };
};

export const LOG_SCREENS: ScreenMap<LogRoutes> = {
  EntryForm: EntryFormScreen,
  EntryDetail: EntryDetailScreen,
  PriorVersion: PriorVersionScreen,
  AttachmentViewer: AttachmentViewerScreen,
};
