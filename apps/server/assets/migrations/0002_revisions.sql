ALTER TABLE "legal_articles" ADD COLUMN "revision" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "meal_plans" ADD COLUMN "revision" integer DEFAULT 1 NOT NULL;