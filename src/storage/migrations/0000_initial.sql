CREATE TABLE `alert_rules` (
	`kind` text PRIMARY KEY NOT NULL,
	`isEnabled` integer NOT NULL,
	`lastCheckedAtMs` integer,
	`lastFiredAtMs` integer
);
--> statement-breakpoint
CREATE TABLE `andromeda_messages` (
	`id` text PRIMARY KEY NOT NULL,
	`text` text NOT NULL,
	`sentAtMs` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `fired_alerts` (
	`eventKey` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`firedAtMs` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `live_cache` (
	`key` text PRIMARY KEY NOT NULL,
	`payload` text NOT NULL,
	`fetchedAtMs` integer NOT NULL,
	`ttlSec` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `meteor_breaks` (
	`id` text PRIMARY KEY NOT NULL,
	`sessionId` text NOT NULL,
	`startedAtMs` integer NOT NULL,
	`endedAtMs` integer,
	FOREIGN KEY (`sessionId`) REFERENCES `meteor_sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `meteor_sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`showerCode` text,
	`startedAtMs` integer NOT NULL,
	`endedAtMs` integer,
	`lastActiveAtMs` integer NOT NULL,
	`limitingMagnitude` real,
	`fieldAzimuthDeg` real DEFAULT 0 NOT NULL,
	`fieldAltitudeDeg` real DEFAULT 90 NOT NULL,
	`obstructionFraction` real DEFAULT 0 NOT NULL,
	`latitudeDeg` real NOT NULL,
	`longitudeDeg` real NOT NULL,
	`elevationM` real NOT NULL,
	`townId` integer NOT NULL,
	`townName` text NOT NULL,
	`timeZone` text NOT NULL,
	`isSubmitted` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `meteors` (
	`id` text PRIMARY KEY NOT NULL,
	`sessionId` text NOT NULL,
	`timeMs` integer NOT NULL,
	`isSporadic` integer NOT NULL,
	`magnitude` integer,
	FOREIGN KEY (`sessionId`) REFERENCES `meteor_sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `meteors_session` ON `meteors` (`sessionId`);--> statement-breakpoint
CREATE INDEX `meteors_time` ON `meteors` (`timeMs`);--> statement-breakpoint
CREATE TABLE `pending_withdrawals` (
	`idempotencyKey` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `people` (
	`id` text PRIMARY KEY NOT NULL,
	`label` text NOT NULL,
	`latitudeDeg` real NOT NULL,
	`longitudeDeg` real NOT NULL,
	`elevationM` real NOT NULL,
	`townId` integer NOT NULL,
	`townName` text NOT NULL,
	`timeZone` text NOT NULL,
	`createdAtMs` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `posters` (
	`id` text PRIMARY KEY NOT NULL,
	`objectId` text,
	`savedNightId` text,
	`title` text NOT NULL,
	`factId` text NOT NULL,
	`userName` text,
	`showAppMention` integer NOT NULL,
	`language` text NOT NULL,
	`timeMs` integer NOT NULL,
	`isTimeKnown` integer DEFAULT true NOT NULL,
	`timeZone` text NOT NULL,
	`townId` integer NOT NULL,
	`townName` text NOT NULL,
	`azimuthDeg` real NOT NULL,
	`altitudeDeg` real NOT NULL,
	`imagePath` text NOT NULL,
	`createdAtMs` integer NOT NULL,
	FOREIGN KEY (`savedNightId`) REFERENCES `saved_nights`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `posters_created_at` ON `posters` (`createdAtMs`);--> statement-breakpoint
CREATE TABLE `saved_nights` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`occasion` text NOT NULL,
	`timeMs` integer NOT NULL,
	`isTimeKnown` integer NOT NULL,
	`latitudeDeg` real NOT NULL,
	`longitudeDeg` real NOT NULL,
	`elevationM` real NOT NULL,
	`townId` integer NOT NULL,
	`townName` text NOT NULL,
	`timeZone` text NOT NULL,
	`createdAtMs` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `saved_nights_created_at` ON `saved_nights` (`createdAtMs`,`id`);--> statement-breakpoint
CREATE TABLE `settings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `shared_moments` (
	`id` text PRIMARY KEY NOT NULL,
	`personId` text NOT NULL,
	`startsAtMs` integer NOT NULL,
	`townId` integer NOT NULL,
	`personLabel` text NOT NULL,
	`personTownId` integer NOT NULL,
	`language` text NOT NULL,
	`isReceived` integer NOT NULL,
	`objectId` text,
	`senderName` text,
	`deliveryState` text NOT NULL,
	`idempotencyKey` text,
	`failureCode` text,
	`remoteId` text,
	`link` text,
	`sentAtMs` integer,
	`sharedAtMs` integer,
	`expiresAtMs` integer,
	`createdAtMs` integer NOT NULL,
	FOREIGN KEY (`personId`) REFERENCES `people`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `shared_skies` (
	`id` text PRIMARY KEY NOT NULL,
	`posterId` text NOT NULL,
	`recipientLabel` text NOT NULL,
	`recipientTownId` integer,
	`message` text NOT NULL,
	`deliveryState` text NOT NULL,
	`idempotencyKey` text,
	`failureCode` text,
	`remoteId` text,
	`link` text,
	`sentAtMs` integer,
	`sharedAtMs` integer,
	`expiresAtMs` integer,
	`createdAtMs` integer NOT NULL,
	FOREIGN KEY (`posterId`) REFERENCES `posters`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `sighted_objects` (
	`year` integer NOT NULL,
	`objectId` text NOT NULL,
	`nightCount` integer NOT NULL,
	`firstNightDate` text NOT NULL,
	PRIMARY KEY(`year`, `objectId`)
);
--> statement-breakpoint
CREATE TABLE `sighting_nights` (
	`nightDate` text PRIMARY KEY NOT NULL,
	`firstTimeMs` integer NOT NULL,
	`lastTimeMs` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sightings` (
	`id` text PRIMARY KEY NOT NULL,
	`objectId` text NOT NULL,
	`timeMs` integer NOT NULL,
	`photonsPerSecond` real,
	`townName` text NOT NULL,
	`timeZone` text NOT NULL,
	`nightDate` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sightings_night` ON `sightings` (`nightDate`,`objectId`,`timeMs`);