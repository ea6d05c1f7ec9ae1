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
ALTER TABLE "posters" ADD CONSTRAINT "posters_link_id_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "links_unerased_expires_at" ON "links" USING btree ("expires_at") WHERE "links"."content" is not null;