CREATE TABLE `attachments` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`parentType` text NOT NULL,
	`parentId` text NOT NULL,
	`kind` text NOT NULL,
	`fileUri` text NOT NULL,
	`thumbnailUri` text,
	`fileName` text NOT NULL,
	`mime` text NOT NULL,
	`bytes` integer NOT NULL,
	`sha256` text NOT NULL,
	`width` integer,
	`height` integer,
	`erasedAt` text
);
--> statement-breakpoint
CREATE INDEX `attachmentsByParent` ON `attachments` (`parentId`);--> statement-breakpoint
CREATE TABLE `auditEvents` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`entityType` text NOT NULL,
	`entityId` text NOT NULL,
	`action` text NOT NULL,
	`recordedAt` text NOT NULL,
	`schemaVersion` integer NOT NULL,
	`payload` text NOT NULL,
	`chainDigest` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `customOptions` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`list` text NOT NULL,
	`parentKey` text,
	`label` text NOT NULL,
	`hidden` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `drafts` (
	`key` text PRIMARY KEY NOT NULL,
	`recordId` text NOT NULL,
	`title` text NOT NULL,
	`route` text NOT NULL,
	`formValues` text NOT NULL,
	`updatedAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `editHistory` (
	`auditSequence` integer PRIMARY KEY NOT NULL,
	`entityType` text NOT NULL,
	`entityId` text NOT NULL,
	`schemaVersion` integer NOT NULL,
	`snapshot` text NOT NULL,
	`editedAt` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `editHistoryByEntity` ON `editHistory` (`entityId`);--> statement-breakpoint
CREATE TABLE `people` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`name` text NOT NULL,
	`role` text NOT NULL,
	`birthYear` integer
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `courtEvents` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`type` text NOT NULL,
	`title` text NOT NULL,
	`startsAt` text NOT NULL,
	`location` text NOT NULL,
	`notes` text NOT NULL,
	`reminderOffsetsMin` text NOT NULL,
	`notificationIds` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `courtEventsByDate` ON `courtEvents` (`startsAt`);--> statement-breakpoint
CREATE INDEX `courtEventsByEpoch` ON `courtEvents` (unixepoch("startsAt"),`id`);--> statement-breakpoint
CREATE TABLE `communications` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`channel` text NOT NULL,
	`topic` text NOT NULL,
	`tone` text NOT NULL,
	`redFlags` text NOT NULL,
	`sentAt` text NOT NULL,
	`repliedAt` text,
	`responseMinutes` integer,
	`summary` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `communicationsByDate` ON `communications` (`sentAt`);--> statement-breakpoint
CREATE TABLE `exchanges` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`kind` text NOT NULL,
	`scheduledAt` text NOT NULL,
	`actualAt` text,
	`noShow` integer NOT NULL,
	`lateMinutes` integer NOT NULL,
	`responsibleParent` text,
	`location` text NOT NULL,
	`childCondition` text NOT NULL,
	`statements` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `exchangesByDate` ON `exchanges` (`scheduledAt`);--> statement-breakpoint
CREATE TABLE `incidents` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`occurredAt` text NOT NULL,
	`category` text NOT NULL,
	`scenario` text NOT NULL,
	`severity` integer NOT NULL,
	`childIds` text NOT NULL,
	`description` text NOT NULL,
	`witnesses` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `incidentsByDate` ON `incidents` (`occurredAt`);--> statement-breakpoint
CREATE TABLE `logIndex` (
	`sortKey` integer PRIMARY KEY NOT NULL,
	`entryId` text NOT NULL,
	`entryType` text NOT NULL,
	`date` text NOT NULL,
	`childIds` text NOT NULL,
	`searchText` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `logIndex_entryId_unique` ON `logIndex` (`entryId`);--> statement-breakpoint
CREATE INDEX `logIndexByType` ON `logIndex` (`entryType`);--> statement-breakpoint
CREATE TABLE `notes` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`title` text NOT NULL,
	`body` text NOT NULL,
	`occurredAt` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `notesByDate` ON `notes` (`occurredAt`);--> statement-breakpoint
CREATE TABLE `expenses` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`date` text NOT NULL,
	`amountMinor` integer NOT NULL,
	`currency` text NOT NULL,
	`category` text NOT NULL,
	`description` text NOT NULL,
	`paidBy` text NOT NULL,
	`mySharePct` integer NOT NULL,
	`status` text NOT NULL,
	`requestedAt` text,
	`paidAt` text,
	`recurringMonthly` integer NOT NULL,
	`seriesId` text,
	`seriesDayOfMonth` integer
);
--> statement-breakpoint
CREATE INDEX `expensesByDate` ON `expenses` (`date`);--> statement-breakpoint
CREATE INDEX `expensesByStatus` ON `expenses` (`status`,`date`);--> statement-breakpoint
CREATE INDEX `expensesByCategory` ON `expenses` (`category`,`date`);--> statement-breakpoint
CREATE INDEX `expensesBySeries` ON `expenses` (`seriesId`,`date`);--> statement-breakpoint
CREATE TABLE `payments` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`expenseId` text,
	`supportOrderId` text,
	`transferId` text,
	`payer` text NOT NULL,
	`currency` text NOT NULL,
	`date` text NOT NULL,
	`amountMinor` integer NOT NULL,
	`method` text NOT NULL,
	`note` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `paymentsByDate` ON `payments` (`date`);--> statement-breakpoint
CREATE INDEX `paymentsByExpense` ON `payments` (`expenseId`);--> statement-breakpoint
CREATE INDEX `paymentsBySupportOrder` ON `payments` (`supportOrderId`,`date`);--> statement-breakpoint
CREATE INDEX `paymentsByTransfer` ON `payments` (`transferId`);--> statement-breakpoint
CREATE TABLE `supportOrders` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`payer` text NOT NULL,
	`amountMinor` integer NOT NULL,
	`currency` text NOT NULL,
	`frequency` text NOT NULL,
	`firstDueDate` text NOT NULL,
	`secondDayOfMonth` integer,
	`endDate` text,
	`amountChanges` text NOT NULL,
	`note` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `dayRecords` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`date` text NOT NULL,
	`reassignedTo` text,
	`status` text NOT NULL,
	`plannedParent` text,
	`confirmedAt` text,
	`deviationType` text,
	`actualParent` text,
	`reason` text NOT NULL,
	`linkedEntryId` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `dayRecords_date_unique` ON `dayRecords` (`date`);--> statement-breakpoint
CREATE INDEX `unconfirmedDayRecords` ON `dayRecords` (`date`) WHERE ("status" = 'unconfirmed' or "deletedAt" is not null);--> statement-breakpoint
CREATE TABLE `holidayRules` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`name` text NOT NULL,
	`parent` text NOT NULL,
	`start` text NOT NULL,
	`end` text NOT NULL,
	`yearParity` text NOT NULL,
	`effectiveFrom` text,
	`effectiveTo` text
);
--> statement-breakpoint
CREATE TABLE `overrides` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`cycleDays` integer NOT NULL,
	`anchorDate` text NOT NULL,
	`assignments` text NOT NULL,
	`exchangeTime` text NOT NULL,
	`periods` text NOT NULL,
	`name` text NOT NULL,
	`startDate` text NOT NULL,
	`endDate` text NOT NULL,
	`startTime` text,
	`endTime` text
);
--> statement-breakpoint
CREATE TABLE `patterns` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`cycleDays` integer NOT NULL,
	`anchorDate` text NOT NULL,
	`assignments` text NOT NULL,
	`exchangeTime` text NOT NULL,
	`periods` text NOT NULL,
	`effectiveFrom` text
);
