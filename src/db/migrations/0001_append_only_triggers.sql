CREATE TRIGGER `auditEventsRejectUpdate` BEFORE UPDATE ON `auditEvents` BEGIN SELECT RAISE(ABORT, 'auditEvents is append-only'); END;
--> statement-breakpoint
CREATE TRIGGER `auditEventsRejectDelete` BEFORE DELETE ON `auditEvents` BEGIN SELECT RAISE(ABORT, 'auditEvents is append-only'); END;
--> statement-breakpoint
CREATE TRIGGER `editHistoryRejectUpdate` BEFORE UPDATE ON `editHistory` BEGIN SELECT RAISE(ABORT, 'editHistory is append-only'); END;
--> statement-breakpoint
CREATE TRIGGER `editHistoryRejectDelete` BEFORE DELETE ON `editHistory` BEGIN SELECT RAISE(ABORT, 'editHistory is append-only'); END;
