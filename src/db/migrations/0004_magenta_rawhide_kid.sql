ALTER TABLE `payments` ADD `payer` text NOT NULL;--> statement-breakpoint
ALTER TABLE `payments` ADD `currency` text NOT NULL;