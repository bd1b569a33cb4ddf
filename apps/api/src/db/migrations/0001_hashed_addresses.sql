CREATE TABLE "address_key" (
	"key" text PRIMARY KEY NOT NULL,
	"outer_check" text
);
--> statement-breakpoint
ALTER TABLE "codes" RENAME COLUMN "email" TO "address_hash";--> statement-breakpoint
ALTER TABLE "users" RENAME COLUMN "email" TO "address_hash";
