CREATE TABLE "plan_figures" (
	"plan_id" uuid PRIMARY KEY NOT NULL,
	"figures" jsonb NOT NULL,
	"counted_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "partners" ADD COLUMN "most_owed_cents" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "plan_figures" ADD CONSTRAINT "plan_figures_plan_id_training_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."training_plans"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "partners_may_be_due" ON "partners" USING btree ("created_at","user_id") WHERE "partners"."most_owed_cents" >= 2000;--> statement-breakpoint
UPDATE "partners" SET "most_owed_cents" =
	(SELECT coalesce(sum("amount_cents"), 0) FROM "commissions" WHERE "partner_user_id" = "partners"."user_id" AND NOT "withdrawn")
	- (SELECT coalesce(sum("amount_cents"), 0) FROM "payouts" WHERE "partner_user_id" = "partners"."user_id");
