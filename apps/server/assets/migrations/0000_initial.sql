CREATE TABLE "installation" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"demo" boolean NOT NULL,
	"secret" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "attempts" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mailed_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"email_proved_at" timestamp (3) with time zone,
	"password_hash" text,
	"display_name" text NOT NULL,
	"avatar_id" uuid,
	"bio" text,
	"roles" text[] DEFAULT '{"member"}' NOT NULL,
	"suspended" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "calc_results" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"day" date NOT NULL,
	"sex" text NOT NULL,
	"age" integer NOT NULL,
	"height_cm" double precision NOT NULL,
	"weight_kg" double precision NOT NULL,
	"activity" double precision NOT NULL,
	"goal" text NOT NULL,
	"bmr" integer NOT NULL,
	"tdee" integer NOT NULL,
	"target_kcal" integer NOT NULL,
	"protein_g" integer NOT NULL,
	"fat_g" integer NOT NULL,
	"carbs_g" integer NOT NULL,
	CONSTRAINT "calc_results_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "coach_questions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"text" text NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"answer" text,
	"public" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"thread_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"sender_id" uuid NOT NULL,
	"text" text NOT NULL,
	"image_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"removed" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "read_marks" (
	"user_id" uuid NOT NULL,
	"thread_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	CONSTRAINT "read_marks_user_id_thread_id_pk" PRIMARY KEY("user_id","thread_id")
);
--> statement-breakpoint
CREATE TABLE "rooms" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"description" text NOT NULL,
	"order" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "threads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"first_id" uuid,
	"second_id" uuid,
	"last_seq" integer DEFAULT 0 NOT NULL,
	"last_message_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "content_files" (
	"content_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"upload_id" uuid NOT NULL,
	CONSTRAINT "content_files_content_id_position_pk" PRIMARY KEY("content_id","position")
);
--> statement-breakpoint
CREATE TABLE "content_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"category" text NOT NULL,
	"status" text NOT NULL,
	"title" text NOT NULL,
	"folded_title" text NOT NULL,
	"fragments" text[] NOT NULL,
	"sort_key" text NOT NULL,
	"body" text NOT NULL,
	"members_only" boolean NOT NULL,
	"video_id" uuid,
	"muscles" text[] NOT NULL,
	"equipment" text[] NOT NULL,
	"level" text,
	"load" text NOT NULL,
	"cues" text[] NOT NULL,
	"mistakes" text[] NOT NULL,
	"easier_ids" uuid[] NOT NULL,
	"harder_ids" uuid[] NOT NULL,
	"listed_at" timestamp (3) with time zone NOT NULL,
	"ever_published" boolean NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "favourites" (
	"user_id" uuid NOT NULL,
	"content_id" uuid NOT NULL,
	CONSTRAINT "favourites_user_id_content_id_pk" PRIMARY KEY("user_id","content_id")
);
--> statement-breakpoint
CREATE TABLE "member_imports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"state" text NOT NULL,
	"members" jsonb NOT NULL,
	"total" integer NOT NULL,
	"done" integer DEFAULT 0 NOT NULL,
	"counts" jsonb,
	"touched_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "legal_answers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"question_id" uuid NOT NULL,
	"position" integer GENERATED ALWAYS AS IDENTITY (sequence name "legal_answers_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"lawyer_id" uuid,
	"body" text NOT NULL,
	"answered_on" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "legal_articles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"lawyer_id" uuid,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"status" text NOT NULL,
	"published_at" timestamp (3) with time zone,
	"listed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "legal_attachments" (
	"question_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"upload_id" uuid NOT NULL,
	CONSTRAINT "legal_attachments_question_id_position_pk" PRIMARY KEY("question_id","position"),
	CONSTRAINT "legal_attachments_uploadId_unique" UNIQUE("upload_id")
);
--> statement-breakpoint
CREATE TABLE "legal_questions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"author_id" uuid,
	"request_key" text,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"asked_on" date NOT NULL,
	CONSTRAINT "legal_questions_requestKey_unique" UNIQUE("request_key")
);
--> statement-breakpoint
CREATE TABLE "meal_plans" (
	"id" uuid PRIMARY KEY NOT NULL,
	"title" text NOT NULL,
	"days" jsonb NOT NULL,
	"day_count" integer NOT NULL,
	"kcal" integer NOT NULL,
	"protein_g" integer NOT NULL,
	"carbs_g" integer NOT NULL,
	"fat_g" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "local_store_keys" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"private_key" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "local_store_orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"customer_id" uuid NOT NULL,
	"account_id" uuid,
	"started_at" timestamp (3) with time zone NOT NULL,
	"months_paid" integer NOT NULL,
	"renews_at" timestamp (3) with time zone,
	"events" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "local_store_outcomes" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"next_purchase" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "closed_accounts" (
	"account_key" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "expiry_reminders" (
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"days_before" integer NOT NULL,
	CONSTRAINT "expiry_reminders_user_id_expires_at_days_before_pk" PRIMARY KEY("user_id","expires_at","days_before")
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"subscription_id" text NOT NULL,
	"fingerprint" text NOT NULL,
	"kind" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"plan" text,
	"status" text,
	"expires_at" timestamp (3) with time zone,
	"auto_renew" boolean,
	"payment_id" text,
	"amount_cents" integer,
	"currency" text,
	"reason" text,
	"admin_id" uuid,
	CONSTRAINT "ledger_entries_subscription_id_fingerprint_pk" PRIMARY KEY("subscription_id","fingerprint")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"source" text NOT NULL,
	"plan" text,
	"status" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"auto_renew" boolean NOT NULL,
	"renews_elsewhere" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"subscription_id" text NOT NULL,
	"reference" text NOT NULL,
	"plan" text,
	"amount_cents" integer NOT NULL,
	"currency" text NOT NULL,
	"paid_at" timestamp (3) with time zone NOT NULL,
	"period_end" timestamp (3) with time zone NOT NULL,
	"refunded" boolean NOT NULL,
	CONSTRAINT "payments_subscriptionId_reference_unique" UNIQUE("subscription_id","reference")
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"id" text PRIMARY KEY NOT NULL,
	"origin" text NOT NULL,
	"user_id" uuid,
	"address_key" text,
	"plan" text,
	"status" text,
	"expires_at" timestamp (3) with time zone,
	"auto_renew" boolean
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"note" text,
	"status" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"reported_id" uuid NOT NULL,
	"text" text NOT NULL,
	"image_id" uuid,
	"room_name" text
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"text" text NOT NULL,
	"path" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "training_plans" (
	"id" uuid PRIMARY KEY NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"level" text NOT NULL,
	"weeks" integer NOT NULL,
	"days" jsonb NOT NULL,
	"days_per_week" integer NOT NULL,
	"content_ids" uuid[] NOT NULL,
	"status" text NOT NULL,
	"version" integer NOT NULL,
	"published_at" timestamp (3) with time zone,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "commissions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"partner_user_id" uuid NOT NULL,
	"payment_id" uuid NOT NULL,
	"amount_cents" integer NOT NULL,
	"earned_at" timestamp (3) with time zone NOT NULL,
	"withdrawn" boolean DEFAULT false NOT NULL,
	"payout_id" uuid,
	CONSTRAINT "commissions_paymentId_unique" UNIQUE("payment_id")
);
--> statement-breakpoint
CREATE TABLE "partners" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"full_name" text NOT NULL,
	"iban" text NOT NULL,
	"country" text NOT NULL,
	"tax_id" text,
	"code" text NOT NULL,
	"status" text NOT NULL,
	"payout_account_id" text,
	"clicks" integer DEFAULT 0 NOT NULL,
	"signups" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "partners_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "payouts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"partner_user_id" uuid,
	"amount_cents" integer NOT NULL,
	"paid_at" timestamp (3) with time zone NOT NULL,
	"reference" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "referrals" (
	"referred_user_id" uuid PRIMARY KEY NOT NULL,
	"partner_user_id" uuid NOT NULL,
	"signed_up_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "plan_runs" (
	"user_id" uuid NOT NULL,
	"plan_id" uuid NOT NULL,
	"run" integer NOT NULL,
	"following" boolean NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "plan_runs_pk" PRIMARY KEY("user_id","plan_id")
);
--> statement-breakpoint
CREATE TABLE "workout_logs" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"plan_id" uuid NOT NULL,
	"run" integer NOT NULL,
	"week" integer NOT NULL,
	"day" integer NOT NULL,
	"day_id" uuid NOT NULL,
	"plan_title" text NOT NULL,
	"day_title" text NOT NULL,
	"status" text NOT NULL,
	"done_at" timestamp (3) with time zone NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL,
	"sets" jsonb NOT NULL,
	"saved_at" timestamp (3) with time zone NOT NULL,
	"revision" integer NOT NULL,
	CONSTRAINT "workout_logs_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid,
	"purpose" text NOT NULL,
	"mime" text NOT NULL,
	"size_bytes" bigint NOT NULL,
	"name" text,
	"width" integer,
	"height" integer,
	"duration_seconds" double precision,
	"poster_id" uuid,
	"state" text DEFAULT 'ready' NOT NULL,
	"failure" text,
	"progress" double precision DEFAULT 0 NOT NULL,
	"work_due_at" timestamp (3) with time zone,
	"attempts" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_avatar_id_uploads_id_fk" FOREIGN KEY ("avatar_id") REFERENCES "public"."uploads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calc_results" ADD CONSTRAINT "calc_results_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_questions" ADD CONSTRAINT "coach_questions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_image_id_uploads_id_fk" FOREIGN KEY ("image_id") REFERENCES "public"."uploads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "read_marks" ADD CONSTRAINT "read_marks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "read_marks" ADD CONSTRAINT "read_marks_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rooms" ADD CONSTRAINT "rooms_id_threads_id_fk" FOREIGN KEY ("id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_first_id_users_id_fk" FOREIGN KEY ("first_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_second_id_users_id_fk" FOREIGN KEY ("second_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "content_files" ADD CONSTRAINT "content_files_content_id_content_items_id_fk" FOREIGN KEY ("content_id") REFERENCES "public"."content_items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "content_files" ADD CONSTRAINT "content_files_upload_id_uploads_id_fk" FOREIGN KEY ("upload_id") REFERENCES "public"."uploads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "content_items" ADD CONSTRAINT "content_items_video_id_uploads_id_fk" FOREIGN KEY ("video_id") REFERENCES "public"."uploads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_content_id_content_items_id_fk" FOREIGN KEY ("content_id") REFERENCES "public"."content_items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "legal_answers" ADD CONSTRAINT "legal_answers_question_id_legal_questions_id_fk" FOREIGN KEY ("question_id") REFERENCES "public"."legal_questions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "legal_answers" ADD CONSTRAINT "legal_answers_lawyer_id_users_id_fk" FOREIGN KEY ("lawyer_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "legal_articles" ADD CONSTRAINT "legal_articles_lawyer_id_users_id_fk" FOREIGN KEY ("lawyer_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "legal_attachments" ADD CONSTRAINT "legal_attachments_question_id_legal_questions_id_fk" FOREIGN KEY ("question_id") REFERENCES "public"."legal_questions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "legal_attachments" ADD CONSTRAINT "legal_attachments_upload_id_uploads_id_fk" FOREIGN KEY ("upload_id") REFERENCES "public"."uploads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "legal_questions" ADD CONSTRAINT "legal_questions_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "local_store_orders" ADD CONSTRAINT "local_store_orders_account_id_users_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "local_store_outcomes" ADD CONSTRAINT "local_store_outcomes_account_id_users_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expiry_reminders" ADD CONSTRAINT "expiry_reminders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_subscription_id_subscriptions_id_fk" FOREIGN KEY ("subscription_id") REFERENCES "public"."subscriptions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_admin_id_users_id_fk" FOREIGN KEY ("admin_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_subscription_id_subscriptions_id_fk" FOREIGN KEY ("subscription_id") REFERENCES "public"."subscriptions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reported_id_users_id_fk" FOREIGN KEY ("reported_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_image_id_uploads_id_fk" FOREIGN KEY ("image_id") REFERENCES "public"."uploads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "commissions" ADD CONSTRAINT "commissions_partner_user_id_partners_user_id_fk" FOREIGN KEY ("partner_user_id") REFERENCES "public"."partners"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "commissions" ADD CONSTRAINT "commissions_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "commissions" ADD CONSTRAINT "commissions_payout_id_payouts_id_fk" FOREIGN KEY ("payout_id") REFERENCES "public"."payouts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "partners" ADD CONSTRAINT "partners_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_partner_user_id_users_id_fk" FOREIGN KEY ("partner_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "referrals" ADD CONSTRAINT "referrals_referred_user_id_users_id_fk" FOREIGN KEY ("referred_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "referrals" ADD CONSTRAINT "referrals_partner_user_id_partners_user_id_fk" FOREIGN KEY ("partner_user_id") REFERENCES "public"."partners"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_runs" ADD CONSTRAINT "plan_runs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workout_logs" ADD CONSTRAINT "workout_logs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_poster_id_uploads_id_fk" FOREIGN KEY ("poster_id") REFERENCES "public"."uploads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "mailed_links_email_index" ON "mailed_links" USING btree ("email");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_avatar_id_index" ON "users" USING btree ("avatar_id");--> statement-breakpoint
CREATE INDEX "users_suspended_index" ON "users" USING btree ("display_name","id") WHERE "users"."suspended";--> statement-breakpoint
CREATE INDEX "calc_results_user_id_day_created_at_id_index" ON "calc_results" USING btree ("user_id","day","created_at","id");--> statement-breakpoint
CREATE INDEX "coach_questions_user_id_created_at_id_index" ON "coach_questions" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "coach_questions_queue" ON "coach_questions" USING btree ("created_at","id") WHERE "coach_questions"."status" = 'open';--> statement-breakpoint
CREATE INDEX "coach_questions_feed" ON "coach_questions" USING btree ("created_at","id") WHERE "coach_questions"."status" = 'answered' and "coach_questions"."public";--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_index" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_thread_id_seq_index" ON "messages" USING btree ("thread_id","seq");--> statement-breakpoint
CREATE INDEX "messages_sender_id_index" ON "messages" USING btree ("sender_id");--> statement-breakpoint
CREATE INDEX "messages_image_id_index" ON "messages" USING btree ("image_id") WHERE "messages"."image_id" is not null;--> statement-breakpoint
CREATE INDEX "read_marks_thread_id_index" ON "read_marks" USING btree ("thread_id");--> statement-breakpoint
CREATE INDEX "rooms_order_id_index" ON "rooms" USING btree ("order","id");--> statement-breakpoint
CREATE UNIQUE INDEX "threads_first_id_second_id_index" ON "threads" USING btree ("first_id","second_id");--> statement-breakpoint
CREATE INDEX "threads_second_id_index" ON "threads" USING btree ("second_id");--> statement-breakpoint
CREATE INDEX "content_files_upload_id_index" ON "content_files" USING btree ("upload_id");--> statement-breakpoint
CREATE INDEX "content_items_listed_at_id_index" ON "content_items" USING btree ("listed_at","id");--> statement-breakpoint
CREATE INDEX "content_items_category_listed_at_id_index" ON "content_items" USING btree ("category","listed_at","id");--> statement-breakpoint
CREATE INDEX "content_items_category_sort_key_id_index" ON "content_items" USING btree ("category","sort_key","id");--> statement-breakpoint
CREATE INDEX "content_items_articles_index" ON "content_items" USING btree ("listed_at","id") WHERE "content_items"."category" <> 'exercise';--> statement-breakpoint
CREATE INDEX "content_items_status_index" ON "content_items" USING btree ("status");--> statement-breakpoint
CREATE INDEX "content_items_fragments_muscles_equipment_index" ON "content_items" USING gin ("fragments","muscles","equipment") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "content_items_folded_title_index" ON "content_items" USING btree ("folded_title");--> statement-breakpoint
CREATE INDEX "content_items_video_id_index" ON "content_items" USING btree ("video_id");--> statement-breakpoint
CREATE INDEX "favourites_content_id_index" ON "favourites" USING btree ("content_id");--> statement-breakpoint
CREATE INDEX "legal_answers_question_id_position_index" ON "legal_answers" USING btree ("question_id","position");--> statement-breakpoint
CREATE INDEX "legal_answers_lawyer_id_index" ON "legal_answers" USING btree ("lawyer_id");--> statement-breakpoint
CREATE INDEX "legal_articles_listed_at_id_index" ON "legal_articles" USING btree ("listed_at","id");--> statement-breakpoint
CREATE INDEX "legal_articles_lawyer_id_index" ON "legal_articles" USING btree ("lawyer_id");--> statement-breakpoint
CREATE INDEX "legal_questions_asked_on_id_index" ON "legal_questions" USING btree ("asked_on","id");--> statement-breakpoint
CREATE INDEX "legal_questions_author_id_asked_on_id_index" ON "legal_questions" USING btree ("author_id","asked_on","id");--> statement-breakpoint
CREATE INDEX "legal_questions_queue" ON "legal_questions" USING btree ("asked_on","id") WHERE "legal_questions"."status" = 'open';--> statement-breakpoint
CREATE INDEX "meal_plans_kcal_id_index" ON "meal_plans" USING btree ("kcal","id");--> statement-breakpoint
CREATE INDEX "local_store_orders_customer_id_index" ON "local_store_orders" USING btree ("customer_id");--> statement-breakpoint
CREATE INDEX "local_store_orders_account_id_index" ON "local_store_orders" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "local_store_orders_renews_at_index" ON "local_store_orders" USING btree ("renews_at");--> statement-breakpoint
CREATE INDEX "ledger_entries_admin_id_index" ON "ledger_entries" USING btree ("admin_id");--> statement-breakpoint
CREATE INDEX "memberships_expires_at_index" ON "memberships" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "subscriptions_user_id_index" ON "subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscriptions_address_key_index" ON "subscriptions" USING btree ("address_key");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_reporter_id_target_type_target_id_index" ON "reports" USING btree ("reporter_id","target_type","target_id");--> statement-breakpoint
CREATE INDEX "reports_status_created_at_id_index" ON "reports" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "reports_target_id_index" ON "reports" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "reports_reported_id_index" ON "reports" USING btree ("reported_id");--> statement-breakpoint
CREATE INDEX "reports_image_id_index" ON "reports" USING btree ("image_id");--> statement-breakpoint
CREATE INDEX "notifications_user_id_created_at_id_index" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "training_plans_status_published_at_id_index" ON "training_plans" USING btree ("status","published_at","id");--> statement-breakpoint
CREATE INDEX "training_plans_updated_at_id_index" ON "training_plans" USING btree ("updated_at","id");--> statement-breakpoint
CREATE INDEX "commissions_partner_user_id_earned_at_id_index" ON "commissions" USING btree ("partner_user_id","earned_at","id");--> statement-breakpoint
CREATE INDEX "partners_status_created_at_user_id_index" ON "partners" USING btree ("status","created_at","user_id");--> statement-breakpoint
CREATE INDEX "payouts_partner_user_id_paid_at_id_index" ON "payouts" USING btree ("partner_user_id","paid_at","id");--> statement-breakpoint
CREATE INDEX "referrals_partner_user_id_index" ON "referrals" USING btree ("partner_user_id");--> statement-breakpoint
CREATE INDEX "plan_runs_plan_id_index" ON "plan_runs" USING btree ("plan_id");--> statement-breakpoint
CREATE UNIQUE INDEX "workout_logs_slot" ON "workout_logs" USING btree ("plan_id","user_id","run","week","day_id");--> statement-breakpoint
CREATE INDEX "workout_logs_user_id_done_at_id_index" ON "workout_logs" USING btree ("user_id","done_at","id");--> statement-breakpoint
CREATE INDEX "workout_logs_user_id_saved_at_id_index" ON "workout_logs" USING btree ("user_id","saved_at","id");--> statement-breakpoint
CREATE INDEX "uploads_owner_id_index" ON "uploads" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "uploads_poster_id_index" ON "uploads" USING btree ("poster_id");--> statement-breakpoint
CREATE INDEX "uploads_work_due_at_index" ON "uploads" USING btree ("work_due_at") WHERE "uploads"."work_due_at" is not null;