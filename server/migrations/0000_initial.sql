CREATE TABLE "links" (
	"id" text PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"key_hash" text NOT NULL,
	"request_hash" text,
	"content" jsonb,
	"byte_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"withdrawn_at" timestamp with time zone,
	CONSTRAINT "links_kind_key_hash" UNIQUE("kind","key_hash")
);
--> statement-breakpoint
CREATE TABLE "posters" (
	"link_id" text PRIMARY KEY NOT NULL,
	"jpeg" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "upload_counts" (
	"day" date NOT NULL,
	"client_hash" text NOT NULL,
	"count" integer NOT NULL,
	CONSTRAINT "upload_counts_day_client_hash_pk" PRIMARY KEY("day","client_hash")
);
--> statement-breakpoint
CREATE TABLE "relay_entries" (
	"key" text PRIMARY KEY NOT NULL,
	"snapshot" jsonb,
	"expires_at_ms" bigint DEFAULT 0 NOT NULL,
	"lease_end_ms" bigint NOT NULL,
	"next_attempt_ms" bigint NOT NULL,
	"delete_at_ms" bigint
);
--> statement-breakpoint
CREATE TABLE "relay_queues" (
	"service" text PRIMARY KEY NOT NULL,
	"next_slot_ms" bigint NOT NULL,
	"blocked_until_ms" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "posters" ADD CONSTRAINT "posters_link_id_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "links_unerased_expires_at" ON "links" USING btree ("expires_at") WHERE "links"."content" is not null;--> statement-breakpoint
CREATE INDEX "relay_entries_delete_at_ms" ON "relay_entries" USING btree ("delete_at_ms");