CREATE TABLE "rate_limit_counters" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "support_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"company_id" uuid,
	"topic" text NOT NULL,
	"message" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_id" text NOT NULL,
	"name" text DEFAULT '' NOT NULL,
	"role" text DEFAULT 'resident' NOT NULL,
	"company_id" uuid,
	"is_admin" boolean DEFAULT false NOT NULL,
	"language" text DEFAULT 'ru' NOT NULL,
	"notification_settings" jsonb DEFAULT '{"email":true,"sms":true,"notices":true,"requests":true,"bills":true,"readings":true}'::jsonb NOT NULL,
	"push_tokens" text[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_auth_id" UNIQUE("auth_id"),
	CONSTRAINT "users_team_has_company" CHECK ((role = 'resident') = (company_id is null)),
	CONSTRAINT "users_admin_is_staff" CHECK (not is_admin or role = 'staff')
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"contact_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "charge_lines" (
	"period_id" uuid PRIMARY KEY NOT NULL,
	"lines" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "charge_periods" (
	"id" uuid PRIMARY KEY DEFAULT (lpad(to_hex((date_part('epoch', clock_timestamp()) * 1000)::bigint), 12, '0') || '7' || right(gen_random_uuid()::text, 21))::uuid NOT NULL,
	"apartment_id" uuid NOT NULL,
	"period" text NOT NULL,
	"charged" bigint NOT NULL,
	"penalties" bigint NOT NULL,
	"carried_debt" bigint DEFAULT 0 NOT NULL,
	"total" bigint DEFAULT 0 NOT NULL,
	"paid" bigint DEFAULT 0 NOT NULL,
	"status" text DEFAULT 'unpaid' NOT NULL,
	"import_id" uuid,
	"published_at" timestamp (3) with time zone NOT NULL,
	"revised_at" timestamp (3) with time zone,
	CONSTRAINT "charge_periods_one_per_month" UNIQUE("apartment_id","period"),
	CONSTRAINT "charge_periods_paid_not_negative" CHECK (paid >= 0)
);
--> statement-breakpoint
CREATE TABLE "chat_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"thread_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	"client_key" text NOT NULL,
	"side" text NOT NULL,
	"sender_id" uuid,
	"text" text NOT NULL,
	"photo_url" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "chat_messages_sequence" UNIQUE("thread_id","sequence"),
	CONSTRAINT "chat_messages_client_key" UNIQUE("thread_id","client_key")
);
--> statement-breakpoint
CREATE TABLE "chat_threads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"apartment_id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"last_sequence" integer DEFAULT 0 NOT NULL,
	"resident_read_sequence" integer DEFAULT 0 NOT NULL,
	"staff_read_sequence" integer DEFAULT 0 NOT NULL,
	"is_unread_by_staff" boolean GENERATED ALWAYS AS (last_sequence > staff_read_sequence) STORED NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "chat_threads_one_per_apartment" UNIQUE("apartment_id")
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"support_email" text NOT NULL,
	"phone" text,
	"emergency_phone" text,
	"time_zone" text DEFAULT 'Europe/Moscow' NOT NULL,
	"window_start_day" integer DEFAULT 15 NOT NULL,
	"window_end_day" integer DEFAULT 25 NOT NULL,
	"due_day" integer DEFAULT 15 NOT NULL,
	"bank_details" jsonb
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"contact" text NOT NULL,
	"team_role" text NOT NULL,
	CONSTRAINT "invitations_company_contact" UNIQUE("company_id","contact")
);
--> statement-breakpoint
CREATE TABLE "file_imports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"actor_id" uuid,
	"kind" text NOT NULL,
	"file_name" text NOT NULL,
	"encoding" text NOT NULL,
	"month" text,
	"status" text NOT NULL,
	"progress_percent" integer DEFAULT 0 NOT NULL,
	"preview" jsonb,
	"confirmations" text[] DEFAULT '{}' NOT NULL,
	"changed_count" integer,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "import_problems" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "import_problems_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"import_id" uuid NOT NULL,
	"is_warning" boolean NOT NULL,
	"row" integer NOT NULL,
	"field" text,
	"fault" text NOT NULL,
	"account" text,
	"value" text,
	"hint" text
);
--> statement-breakpoint
CREATE TABLE "staged_rows" (
	"import_id" uuid NOT NULL,
	"group_key" text NOT NULL,
	"first_row" integer NOT NULL,
	"rows_json" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "apartment_links" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"apartment_id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "apartment_links_user_apartment" UNIQUE("user_id","apartment_id")
);
--> statement-breakpoint
CREATE TABLE "meters" (
	"id" uuid PRIMARY KEY DEFAULT (lpad(to_hex((date_part('epoch', clock_timestamp()) * 1000)::bigint), 12, '0') || '7' || right(gen_random_uuid()::text, 21))::uuid NOT NULL,
	"apartment_id" uuid NOT NULL,
	"type" text NOT NULL,
	"serial" text NOT NULL,
	"verified_until" date,
	"retired_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "readings" (
	"id" uuid PRIMARY KEY DEFAULT (lpad(to_hex((date_part('epoch', clock_timestamp()) * 1000)::bigint), 12, '0') || '7' || right(gen_random_uuid()::text, 21))::uuid NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "readings_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"meter_id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"month" text NOT NULL,
	"value" numeric NOT NULL,
	"consumption" numeric,
	"status" text NOT NULL,
	"source" text NOT NULL,
	"dial_change" jsonb,
	"replaced_device" jsonb,
	"is_spike" boolean DEFAULT false NOT NULL,
	"needs_review" boolean DEFAULT false NOT NULL,
	"original_value" numeric,
	"review_reason" text,
	"reviewed_by" uuid,
	"photo_url" text,
	"client_key" text,
	"submitted_by" uuid,
	"submitted_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "readings_not_negative" CHECK (value >= 0 and consumption >= 0)
);
--> statement-breakpoint
CREATE TABLE "notice_buildings" (
	"building_id" uuid NOT NULL,
	"notice_id" uuid NOT NULL,
	CONSTRAINT "notice_buildings_building_id_notice_id_pk" PRIMARY KEY("building_id","notice_id")
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"client_key" text,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"starts_at" timestamp (3) with time zone,
	"ends_at" timestamp (3) with time zone,
	"published_at" timestamp (3) with time zone NOT NULL,
	"corrected_at" timestamp (3) with time zone,
	CONSTRAINT "notices_client_key" UNIQUE("company_id","client_key")
);
--> statement-breakpoint
CREATE TABLE "payment_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "payment_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"payment_id" uuid NOT NULL,
	"actor_id" uuid,
	"action" text NOT NULL,
	"detail" text,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY DEFAULT (lpad(to_hex((date_part('epoch', clock_timestamp()) * 1000)::bigint), 12, '0') || '7' || right(gen_random_uuid()::text, 21))::uuid NOT NULL,
	"number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "payments_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 100001 CACHE 1),
	"kind" text NOT NULL,
	"company_id" uuid NOT NULL,
	"apartment_id" uuid,
	"period_id" uuid,
	"user_id" uuid,
	"amount" bigint NOT NULL,
	"status" text NOT NULL,
	"failure_reason" text,
	"payee" jsonb,
	"purpose" text,
	"payer_account_number" text,
	"supplier_payload" text,
	"supplier_code_hash" text,
	"idempotency_key" text,
	"request_hash" text,
	"sheet_token" text,
	"form_url" text,
	"provider_ref" text,
	"provider_amount" bigint,
	"card_last4" text,
	"bank_reference" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"paid_at" timestamp (3) with time zone,
	"voided_at" timestamp (3) with time zone,
	"void_reason" text,
	CONSTRAINT "payments_amount_positive" CHECK (amount > 0),
	CONSTRAINT "payments_succeeded_has_time" CHECK ((status = 'succeeded') = (paid_at is not null)),
	CONSTRAINT "payments_supplier_has_no_apartment" CHECK (kind <> 'supplier' or (apartment_id is null and period_id is null))
);
--> statement-breakpoint
CREATE TABLE "apartments" (
	"id" uuid PRIMARY KEY DEFAULT (lpad(to_hex((date_part('epoch', clock_timestamp()) * 1000)::bigint), 12, '0') || '7' || right(gen_random_uuid()::text, 21))::uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"building_id" uuid NOT NULL,
	"number" text NOT NULL,
	"account_number" text NOT NULL,
	"opening_balance" bigint DEFAULT 0 NOT NULL,
	"occupancy_started_at" timestamp (3) with time zone,
	"search_text" text NOT NULL,
	"search_vector" "tsvector" GENERATED ALWAYS AS (array_to_tsvector(string_to_array(search_text, ' '))) STORED,
	CONSTRAINT "apartments_company_account" UNIQUE("company_id","account_number")
);
--> statement-breakpoint
CREATE TABLE "buildings" (
	"id" uuid PRIMARY KEY DEFAULT (lpad(to_hex((date_part('epoch', clock_timestamp()) * 1000)::bigint), 12, '0') || '7' || right(gen_random_uuid()::text, 21))::uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"address_text" text NOT NULL,
	"search_text" text NOT NULL,
	"search_vector" "tsvector" GENERATED ALWAYS AS (array_to_tsvector(string_to_array(search_text, ' '))) STORED,
	CONSTRAINT "buildings_company_address" UNIQUE("company_id","search_text")
);
--> statement-breakpoint
CREATE TABLE "request_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "request_events_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"request_id" uuid NOT NULL,
	"actor_id" uuid,
	"kind" text NOT NULL,
	"to_status" text,
	"text" text,
	"photo_url" text,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" integer GENERATED ALWAYS AS IDENTITY (sequence name "requests_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1001 CACHE 1),
	"version" integer DEFAULT 1 NOT NULL,
	"company_id" uuid NOT NULL,
	"apartment_id" uuid NOT NULL,
	"created_by" uuid,
	"client_key" text NOT NULL,
	"type" text NOT NULL,
	"category" text NOT NULL,
	"description" text NOT NULL,
	"contact_phone" text,
	"photo_urls" text[] DEFAULT '{}' NOT NULL,
	"preferred_from" timestamp (3) with time zone,
	"preferred_to" timestamp (3) with time zone,
	"status" text NOT NULL,
	"assignee_id" uuid,
	"rating" integer,
	"rating_comment" text,
	"search_text" text NOT NULL,
	"search_vector" "tsvector" GENERATED ALWAYS AS (array_to_tsvector(string_to_array(search_text, ' '))) STORED,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "requests_client_key" UNIQUE("created_by","client_key"),
	CONSTRAINT "requests_company_number" UNIQUE("company_id","number"),
	CONSTRAINT "requests_rating_range" CHECK (rating between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid,
	"apartment_id" uuid,
	"request_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "support_messages" ADD CONSTRAINT "support_messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "support_messages" ADD CONSTRAINT "support_messages_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charge_lines" ADD CONSTRAINT "charge_lines_period_id_charge_periods_id_fk" FOREIGN KEY ("period_id") REFERENCES "public"."charge_periods"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charge_periods" ADD CONSTRAINT "charge_periods_apartment_id_apartments_id_fk" FOREIGN KEY ("apartment_id") REFERENCES "public"."apartments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charge_periods" ADD CONSTRAINT "charge_periods_import_id_file_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."file_imports"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_thread_id_chat_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."chat_threads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_threads" ADD CONSTRAINT "chat_threads_apartment_id_apartments_id_fk" FOREIGN KEY ("apartment_id") REFERENCES "public"."apartments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_threads" ADD CONSTRAINT "chat_threads_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "file_imports" ADD CONSTRAINT "file_imports_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "file_imports" ADD CONSTRAINT "file_imports_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "apartment_links" ADD CONSTRAINT "apartment_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "apartment_links" ADD CONSTRAINT "apartment_links_apartment_id_apartments_id_fk" FOREIGN KEY ("apartment_id") REFERENCES "public"."apartments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "apartment_links" ADD CONSTRAINT "apartment_links_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meters" ADD CONSTRAINT "meters_apartment_id_apartments_id_fk" FOREIGN KEY ("apartment_id") REFERENCES "public"."apartments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "readings" ADD CONSTRAINT "readings_meter_id_meters_id_fk" FOREIGN KEY ("meter_id") REFERENCES "public"."meters"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "readings" ADD CONSTRAINT "readings_reviewed_by_users_id_fk" FOREIGN KEY ("reviewed_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "readings" ADD CONSTRAINT "readings_submitted_by_users_id_fk" FOREIGN KEY ("submitted_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_buildings" ADD CONSTRAINT "notice_buildings_building_id_buildings_id_fk" FOREIGN KEY ("building_id") REFERENCES "public"."buildings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_buildings" ADD CONSTRAINT "notice_buildings_notice_id_notices_id_fk" FOREIGN KEY ("notice_id") REFERENCES "public"."notices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_events" ADD CONSTRAINT "payment_events_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_events" ADD CONSTRAINT "payment_events_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_apartment_id_apartments_id_fk" FOREIGN KEY ("apartment_id") REFERENCES "public"."apartments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_period_id_charge_periods_id_fk" FOREIGN KEY ("period_id") REFERENCES "public"."charge_periods"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "apartments" ADD CONSTRAINT "apartments_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "apartments" ADD CONSTRAINT "apartments_building_id_buildings_id_fk" FOREIGN KEY ("building_id") REFERENCES "public"."buildings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "buildings" ADD CONSTRAINT "buildings_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "request_events" ADD CONSTRAINT "request_events_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "request_events" ADD CONSTRAINT "request_events_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_apartment_id_apartments_id_fk" FOREIGN KEY ("apartment_id") REFERENCES "public"."apartments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_assignee_id_users_id_fk" FOREIGN KEY ("assignee_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_apartment_id_apartments_id_fk" FOREIGN KEY ("apartment_id") REFERENCES "public"."apartments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "support_messages_user_id_index" ON "support_messages" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_company_id_name_id_index" ON "users" USING btree ("company_id","name","id") WHERE company_id is not null;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "charge_periods_import_id_index" ON "charge_periods" USING btree ("import_id");--> statement-breakpoint
CREATE INDEX "chat_messages_sender_id_index" ON "chat_messages" USING btree ("sender_id");--> statement-breakpoint
CREATE INDEX "chat_threads_staff_order" ON "chat_threads" USING btree ("company_id","is_unread_by_staff","updated_at","id") WHERE last_sequence > 0;--> statement-breakpoint
CREATE INDEX "invitations_contact_index" ON "invitations" USING btree ("contact");--> statement-breakpoint
CREATE INDEX "file_imports_company_id_kind_created_at_id_index" ON "file_imports" USING btree ("company_id","kind","created_at","id");--> statement-breakpoint
CREATE INDEX "import_problems_import_id_is_warning_row_id_index" ON "import_problems" USING btree ("import_id","is_warning","row","id");--> statement-breakpoint
CREATE INDEX "staged_rows_import_id_index" ON "staged_rows" USING btree ("import_id");--> statement-breakpoint
CREATE INDEX "apartment_links_apartment_id_index" ON "apartment_links" USING btree ("apartment_id");--> statement-breakpoint
CREATE INDEX "apartment_links_pending" ON "apartment_links" USING btree ("company_id","created_at","id") WHERE status = 'pending';--> statement-breakpoint
CREATE UNIQUE INDEX "meters_apartment_type_serial" ON "meters" USING btree ("apartment_id","type","serial");--> statement-breakpoint
CREATE INDEX "readings_meter_id_month_sequence_index" ON "readings" USING btree ("meter_id","month","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "readings_client_key" ON "readings" USING btree ("meter_id","client_key") WHERE client_key is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "readings_one_pending_per_meter" ON "readings" USING btree ("meter_id") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "readings_inbox" ON "readings" USING btree ("company_id","needs_review","sequence") WHERE source = 'resident';--> statement-breakpoint
CREATE INDEX "readings_submitted_by_index" ON "readings" USING btree ("submitted_by") WHERE submitted_by is not null;--> statement-breakpoint
CREATE INDEX "readings_reviewed_by_index" ON "readings" USING btree ("reviewed_by") WHERE reviewed_by is not null;--> statement-breakpoint
CREATE INDEX "notice_buildings_notice_id_index" ON "notice_buildings" USING btree ("notice_id");--> statement-breakpoint
CREATE INDEX "notices_company_id_published_at_id_index" ON "notices" USING btree ("company_id","published_at","id");--> statement-breakpoint
CREATE INDEX "payment_events_payment_id_index" ON "payment_events" USING btree ("payment_id");--> statement-breakpoint
CREATE INDEX "payment_events_actor_id_index" ON "payment_events" USING btree ("actor_id");--> statement-breakpoint
CREATE UNIQUE INDEX "payments_idempotency_key" ON "payments" USING btree ("user_id","idempotency_key") WHERE idempotency_key is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "payments_one_open_per_apartment" ON "payments" USING btree ("apartment_id") WHERE status in ('created', 'processing');--> statement-breakpoint
CREATE UNIQUE INDEX "payments_one_open_per_supplier_code" ON "payments" USING btree ("user_id","supplier_code_hash") WHERE status in ('created', 'processing');--> statement-breakpoint
CREATE UNIQUE INDEX "payments_bank_reference" ON "payments" USING btree ("company_id","bank_reference") WHERE bank_reference is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "payments_sheet_token" ON "payments" USING btree ("sheet_token") WHERE sheet_token is not null;--> statement-breakpoint
CREATE INDEX "payments_apartment_id_number_index" ON "payments" USING btree ("apartment_id","number");--> statement-breakpoint
CREATE INDEX "payments_period_id_index" ON "payments" USING btree ("period_id");--> statement-breakpoint
CREATE INDEX "payments_user_id_number_index" ON "payments" USING btree ("user_id","number") WHERE user_id is not null;--> statement-breakpoint
CREATE INDEX "payments_company_id_number_index" ON "payments" USING btree ("company_id","number");--> statement-breakpoint
CREATE INDEX "payments_company_id_kind_number_index" ON "payments" USING btree ("company_id","kind","number");--> statement-breakpoint
CREATE INDEX "payments_company_id_paid_at_index" ON "payments" USING btree ("company_id","paid_at");--> statement-breakpoint
CREATE INDEX "payments_unresolved" ON "payments" USING btree ("company_id","number") WHERE status in ('created', 'processing') or (kind = 'bank' and apartment_id is null);--> statement-breakpoint
CREATE INDEX "apartments_building_id_account_number_index" ON "apartments" USING btree ("building_id","account_number");--> statement-breakpoint
CREATE INDEX "apartments_search_vector_index" ON "apartments" USING gin ("search_vector");--> statement-breakpoint
CREATE INDEX "buildings_address_text_id_index" ON "buildings" USING btree ("address_text","id");--> statement-breakpoint
CREATE INDEX "buildings_search_vector_index" ON "buildings" USING gin ("search_vector");--> statement-breakpoint
CREATE INDEX "request_events_request_id_sequence_index" ON "request_events" USING btree ("request_id","sequence");--> statement-breakpoint
CREATE INDEX "request_events_actor_id_index" ON "request_events" USING btree ("actor_id");--> statement-breakpoint
CREATE INDEX "requests_apartment_id_number_index" ON "requests" USING btree ("apartment_id","number");--> statement-breakpoint
CREATE INDEX "requests_company_active" ON "requests" USING btree ("company_id","number") WHERE status in ('new', 'assigned', 'in_progress');--> statement-breakpoint
CREATE INDEX "requests_assignee_active" ON "requests" USING btree ("assignee_id","number") WHERE status in ('new', 'assigned', 'in_progress');--> statement-breakpoint
CREATE INDEX "requests_company_id_status_number_index" ON "requests" USING btree ("company_id","status","number");--> statement-breakpoint
CREATE INDEX "requests_assignee_id_status_number_index" ON "requests" USING btree ("assignee_id","status","number");--> statement-breakpoint
CREATE INDEX "requests_done" ON "requests" USING btree ("updated_at") WHERE status = 'done';--> statement-breakpoint
CREATE INDEX "requests_search_vector_index" ON "requests" USING gin ("search_vector");--> statement-breakpoint
CREATE INDEX "photos_owner_id_index" ON "photos" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "photos_unattached" ON "photos" USING btree ("created_at") WHERE apartment_id is null;