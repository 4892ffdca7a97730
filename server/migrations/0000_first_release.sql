CREATE TABLE "account_days" (
	"business_id" uuid NOT NULL,
	"date" date NOT NULL,
	"account_id" uuid NOT NULL,
	"branch_id" uuid,
	"debit" numeric NOT NULL,
	"credit" numeric NOT NULL,
	CONSTRAINT "account_days_key" UNIQUE NULLS NOT DISTINCT("business_id","date","account_id","branch_id")
);
--> statement-breakpoint
ALTER TABLE "account_days" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "accounts" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"code" text NOT NULL,
	"name" text NOT NULL,
	"type" text NOT NULL,
	"parent_id" uuid,
	"purpose" text,
	CONSTRAINT "accounts_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "accounts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "cost_centers" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"project_id" uuid,
	CONSTRAINT "cost_centers_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "cost_centers" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "activities" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"action" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"subject" text NOT NULL,
	"branch_id" uuid,
	"details" jsonb NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"by" uuid NOT NULL,
	CONSTRAINT "activities_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "activities" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "job_runs" (
	"business_id" uuid NOT NULL,
	"name" text NOT NULL,
	"day" date NOT NULL,
	CONSTRAINT "job_runs_business_id_name_pk" PRIMARY KEY("business_id","name")
);
--> statement-breakpoint
ALTER TABLE "job_runs" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "requests" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"fingerprint" text NOT NULL,
	"reply" text NOT NULL,
	"by" uuid NOT NULL,
	CONSTRAINT "requests_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "requests" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "alert_events" (
	"business_id" uuid NOT NULL,
	"alert_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"kind" text NOT NULL,
	"cause" text,
	"qty" numeric,
	"reorder_level" numeric,
	"until" date,
	"note" text,
	"at" timestamp with time zone NOT NULL,
	"by" uuid,
	CONSTRAINT "alert_events_business_id_alert_id_id_pk" PRIMARY KEY("business_id","alert_id","id")
);
--> statement-breakpoint
ALTER TABLE "alert_events" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "alerts" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"status" text NOT NULL,
	"severity" text NOT NULL,
	"until" date,
	"raised_at" timestamp with time zone NOT NULL,
	"resolved_at" timestamp with time zone,
	"out_since" timestamp with time zone,
	"seconds_out" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "alerts_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "alerts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "forecasts" (
	"business_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"basis" text NOT NULL,
	"history_days" integer NOT NULL,
	"daily_demand" numeric,
	"suggested_level" numeric,
	CONSTRAINT "forecasts_business_id_item_id_branch_id_pk" PRIMARY KEY("business_id","item_id","branch_id")
);
--> statement-breakpoint
ALTER TABLE "forecasts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "transfer_requests" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"alert_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"from_branch_id" uuid NOT NULL,
	"to_branch_id" uuid NOT NULL,
	"qty" numeric NOT NULL,
	"status" text NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"by" uuid NOT NULL,
	CONSTRAINT "transfer_requests_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "transfer_requests" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "attempt_counts" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"resets_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"current_business_id" uuid,
	"device" text,
	"token_hash" text NOT NULL,
	"refresh_hash" text NOT NULL,
	"previous_refresh_hash" text,
	"rotation_salt" text,
	"created_at" timestamp with time zone NOT NULL,
	"refreshed_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash"),
	CONSTRAINT "sessions_refresh_hash_unique" UNIQUE("refresh_hash"),
	CONSTRAINT "sessions_previous_refresh_hash_unique" UNIQUE("previous_refresh_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"wrong_tries" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "user_businesses" (
	"user_id" uuid NOT NULL,
	"member_of" uuid NOT NULL,
	CONSTRAINT "user_businesses_user_id_member_of_pk" PRIMARY KEY("user_id","member_of")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"last_business_id" uuid,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "backup_schedules" (
	"name" text PRIMARY KEY NOT NULL,
	"due_at" timestamp with time zone NOT NULL,
	"succeeded_at" timestamp with time zone,
	"failed_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "branches" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"position" integer NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "branches_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "branches" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "businesses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"currency" text NOT NULL,
	"decimals" integer NOT NULL,
	"time_zone" text NOT NULL,
	"prices_include_tax" boolean DEFAULT false NOT NULL,
	"reminder_lead_days" integer DEFAULT 3 NOT NULL,
	"service_level" integer DEFAULT 95 NOT NULL,
	"working_days" integer DEFAULT 30 NOT NULL,
	"address" text,
	"phone" text,
	"tax_number" text,
	"receipt_footer" text,
	"scale_labels" jsonb,
	"owner_id" uuid NOT NULL,
	"deletion_requested_at" timestamp with time zone,
	"purging" boolean DEFAULT false NOT NULL,
	"access_stamp" uuid NOT NULL
);
--> statement-breakpoint
ALTER TABLE "businesses" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "customers" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"phone" text,
	"search_text" text NOT NULL,
	"changed_at" timestamp with time zone NOT NULL,
	CONSTRAINT "customers_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "customers" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "debt_allocations" (
	"business_id" uuid NOT NULL,
	"payment_id" uuid NOT NULL,
	"sale_id" uuid NOT NULL,
	"amount" numeric NOT NULL,
	CONSTRAINT "debt_allocations_business_id_payment_id_sale_id_pk" PRIMARY KEY("business_id","payment_id","sale_id")
);
--> statement-breakpoint
ALTER TABLE "debt_allocations" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "debt_payments" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"sale_id" uuid,
	"branch_id" uuid NOT NULL,
	"shift_id" uuid,
	"method" text NOT NULL,
	"amount" numeric NOT NULL,
	"reason" text,
	"at" timestamp with time zone NOT NULL,
	"date" date NOT NULL,
	"by" uuid NOT NULL,
	"reversed_at" timestamp with time zone,
	"reversed_by" uuid,
	"reversal_reason" text,
	CONSTRAINT "debt_payments_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "debt_payments" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "reminders" (
	"business_id" uuid NOT NULL,
	"sale_id" uuid NOT NULL,
	"stage" text NOT NULL,
	"due_date" date NOT NULL,
	"sent_at" timestamp with time zone NOT NULL,
	CONSTRAINT "reminders_business_id_sale_id_stage_pk" PRIMARY KEY("business_id","sale_id","stage")
);
--> statement-breakpoint
ALTER TABLE "reminders" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "attendance" (
	"business_id" uuid NOT NULL,
	"employee_id" uuid NOT NULL,
	"date" date NOT NULL,
	"branch_id" uuid NOT NULL,
	"status" text NOT NULL,
	CONSTRAINT "attendance_business_id_employee_id_date_pk" PRIMARY KEY("business_id","employee_id","date")
);
--> statement-breakpoint
ALTER TABLE "attendance" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "bonuses" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"employee_id" uuid NOT NULL,
	"month" text NOT NULL,
	"amount" numeric NOT NULL,
	"reason" text,
	"at" timestamp with time zone NOT NULL,
	"by" uuid NOT NULL,
	CONSTRAINT "bonuses_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "bonuses" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "employees" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"name" text NOT NULL,
	"user_id" uuid,
	"job_title" text,
	"manager_id" uuid,
	"hire_date" date,
	"leave_date" date,
	"active" boolean DEFAULT true NOT NULL,
	"search_text" text NOT NULL,
	CONSTRAINT "employees_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "employees" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "salaries" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"employee_id" uuid NOT NULL,
	"month" text NOT NULL,
	"position" integer NOT NULL,
	"salary" numeric NOT NULL,
	"reason" text,
	"at" timestamp with time zone NOT NULL,
	"by" uuid NOT NULL,
	CONSTRAINT "salaries_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "salaries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "imports" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"status" text NOT NULL,
	"done" integer DEFAULT 0 NOT NULL,
	"total" integer DEFAULT 0 NOT NULL,
	"report" json,
	"changed_at" timestamp with time zone NOT NULL,
	"by" uuid NOT NULL,
	CONSTRAINT "imports_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "imports" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "deleted_items" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"at" timestamp with time zone NOT NULL,
	CONSTRAINT "deleted_items_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "deleted_items" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "items" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"sku" text NOT NULL,
	"sku_key" text NOT NULL,
	"barcode" text,
	"barcode_key" text,
	"search_text" text NOT NULL,
	"category" text,
	"price" numeric NOT NULL,
	"price_at_till" boolean DEFAULT false NOT NULL,
	"cost" numeric DEFAULT '0' NOT NULL,
	"tax_rate" numeric DEFAULT '0' NOT NULL,
	"unit" text DEFAULT 'pcs' NOT NULL,
	"reorder_level" numeric DEFAULT '0',
	"target_level" numeric,
	"supplier" text,
	"lead_time_days" integer DEFAULT 7 NOT NULL,
	"pack_size" numeric DEFAULT '1' NOT NULL,
	"is_raw" boolean DEFAULT false NOT NULL,
	"tracked" boolean DEFAULT true NOT NULL,
	"incomplete" boolean DEFAULT false NOT NULL,
	"photo_url" text,
	"archived" boolean DEFAULT false NOT NULL,
	"changed_at" timestamp with time zone NOT NULL,
	CONSTRAINT "items_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "items" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "draft_lines" (
	"business_id" uuid NOT NULL,
	"journal_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"account_id" uuid NOT NULL,
	"branch_id" uuid,
	"cost_center_id" uuid,
	"debit" numeric NOT NULL,
	"credit" numeric NOT NULL,
	CONSTRAINT "draft_lines_business_id_journal_id_position_pk" PRIMARY KEY("business_id","journal_id","position")
);
--> statement-breakpoint
ALTER TABLE "draft_lines" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "journal_lines" (
	"business_id" uuid NOT NULL,
	"journal_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"date" date NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"account_id" uuid NOT NULL,
	"branch_id" uuid,
	"cost_center_id" uuid,
	"debit" numeric NOT NULL,
	"credit" numeric NOT NULL,
	CONSTRAINT "journal_lines_business_id_journal_id_position_pk" PRIMARY KEY("business_id","journal_id","position")
);
--> statement-breakpoint
ALTER TABLE "journal_lines" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "journals" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"date" date NOT NULL,
	"memo" text NOT NULL,
	"source" text NOT NULL,
	"source_id" uuid,
	"status" text NOT NULL,
	"reversal_of" uuid,
	"at" timestamp with time zone NOT NULL,
	"by" uuid NOT NULL,
	CONSTRAINT "journals_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "journals" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "media" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"bytes" "bytea" NOT NULL,
	"at" timestamp with time zone NOT NULL,
	CONSTRAINT "media_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "media" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "loan_entries" (
	"business_id" uuid NOT NULL,
	"loan_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"id" uuid NOT NULL,
	"kind" text NOT NULL,
	"date" date NOT NULL,
	"month" text,
	"amount" numeric,
	"principal" numeric NOT NULL,
	"interest_charged" numeric NOT NULL,
	"interest_cleared" numeric NOT NULL,
	"written_off" numeric NOT NULL,
	"shortfall" numeric NOT NULL,
	"owed_after" numeric NOT NULL,
	"terms_before" jsonb,
	"reason" text,
	"override_reason" text,
	"journal_id" uuid,
	"reversal_of" uuid,
	"at" timestamp with time zone NOT NULL,
	"by" uuid NOT NULL,
	CONSTRAINT "loan_entries_business_id_loan_id_position_pk" PRIMARY KEY("business_id","loan_id","position")
);
--> statement-breakpoint
ALTER TABLE "loan_entries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "loan_kinds" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"position" integer NOT NULL,
	"annual_rate" numeric DEFAULT '0' NOT NULL,
	"method" text DEFAULT 'reducing' NOT NULL,
	"max_salary_months" numeric,
	"max_months" integer,
	"min_service_months" integer,
	"max_open_loans" integer,
	"max_pay_share" numeric,
	"archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "loan_kinds_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "loan_kinds" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "loans" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"number" integer NOT NULL,
	"employee_id" uuid NOT NULL,
	"kind_id" uuid NOT NULL,
	"status" text NOT NULL,
	"purpose" text,
	"paid_out_on" date,
	"amount" numeric NOT NULL,
	"monthly_deduction" numeric NOT NULL,
	"final_payment" numeric NOT NULL,
	"annual_rate" numeric NOT NULL,
	"method" text NOT NULL,
	"flat_interest" numeric NOT NULL,
	"flat_interest_left" numeric NOT NULL,
	"start_month" text NOT NULL,
	"skipped_months" jsonb NOT NULL,
	"settlement" jsonb,
	"remaining" numeric NOT NULL,
	"interest_due" numeric NOT NULL,
	"written_off" numeric NOT NULL,
	"behind" numeric NOT NULL,
	"entry_count" integer NOT NULL,
	CONSTRAINT "loans_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "loans" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "members" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"email" text NOT NULL,
	"name" text NOT NULL,
	"role_id" uuid NOT NULL,
	"branch_ids" uuid[] NOT NULL,
	"status" text NOT NULL,
	"joined_at" timestamp with time zone,
	CONSTRAINT "members_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "members" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "roles" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"permissions" text[] NOT NULL,
	"is_owner" boolean DEFAULT false NOT NULL,
	CONSTRAINT "roles_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "roles" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "digests" (
	"business_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"sent_on" date,
	"sent_at" timestamp with time zone,
	"retry_at" timestamp with time zone,
	CONSTRAINT "digests_business_id_user_id_pk" PRIMARY KEY("business_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "digests" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "inbox_preferences" (
	"business_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"muted_branch_ids" uuid[] NOT NULL,
	"phone" boolean NOT NULL,
	"digest_hour" integer,
	"quiet_hours" jsonb,
	"language" text NOT NULL,
	CONSTRAINT "inbox_preferences_business_id_user_id_pk" PRIMARY KEY("business_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "inbox_preferences" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "notifications" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"values" jsonb NOT NULL,
	"link" text NOT NULL,
	"branch_id" uuid,
	"any_of" text[],
	"at" timestamp with time zone NOT NULL,
	"read_at" timestamp with time zone,
	CONSTRAINT "notifications_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "notifications" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "order_lines" (
	"business_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"qty" numeric NOT NULL,
	"received_qty" numeric NOT NULL,
	CONSTRAINT "order_lines_business_id_order_id_item_id_pk" PRIMARY KEY("business_id","order_id","item_id")
);
--> statement-breakpoint
ALTER TABLE "order_lines" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "orders" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"number" integer NOT NULL,
	"branch_id" uuid NOT NULL,
	"supplier" text,
	"status" text NOT NULL,
	"expected_date" date,
	"missed_date" date,
	"note" text,
	"at" timestamp with time zone NOT NULL,
	"by" uuid NOT NULL,
	CONSTRAINT "orders_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "orders" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "payroll_runs" (
	"business_id" uuid NOT NULL,
	"month" text NOT NULL,
	"id" uuid NOT NULL,
	"status" text NOT NULL,
	"working_days" integer NOT NULL,
	"chosen_days" integer,
	"digest" text NOT NULL,
	"version" integer NOT NULL,
	"approval_id" uuid,
	"date" date,
	"paid_on" date,
	CONSTRAINT "payroll_runs_business_id_month_pk" PRIMARY KEY("business_id","month")
);
--> statement-breakpoint
ALTER TABLE "payroll_runs" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "payslips" (
	"business_id" uuid NOT NULL,
	"month" text NOT NULL,
	"employee_id" uuid NOT NULL,
	"name" text NOT NULL,
	"job_title" text,
	"search_text" text NOT NULL,
	"branch_id" uuid NOT NULL,
	"salary" numeric NOT NULL,
	"days_employed" integer NOT NULL,
	"absent_days" integer NOT NULL,
	"bonus" numeric NOT NULL,
	"gross" numeric NOT NULL,
	"absence_deduction" numeric NOT NULL,
	"loan_deduction" numeric NOT NULL,
	"net" numeric NOT NULL,
	"loans" jsonb NOT NULL,
	CONSTRAINT "payslips_business_id_month_employee_id_pk" PRIMARY KEY("business_id","month","employee_id")
);
--> statement-breakpoint
ALTER TABLE "payslips" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "goals" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"employee_id" uuid NOT NULL,
	"plan_id" uuid,
	"title" text NOT NULL,
	"measure" text,
	"target" numeric NOT NULL,
	"current" numeric DEFAULT '0' NOT NULL,
	"start_date" date NOT NULL,
	"due_date" date NOT NULL,
	"dropped" boolean DEFAULT false NOT NULL,
	CONSTRAINT "goals_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "goals" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "improvement_plans" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"review_id" uuid NOT NULL,
	"employee_id" uuid NOT NULL,
	"summary" text NOT NULL,
	"check_ins" jsonb NOT NULL,
	"reminded_on" date NOT NULL,
	"result" text,
	"closing_note" text,
	"at" timestamp with time zone NOT NULL,
	"by" uuid NOT NULL,
	CONSTRAINT "improvement_plans_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "improvement_plans" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "review_awards" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"review_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"month" text NOT NULL,
	"percent" numeric,
	"amount" numeric,
	"note" text,
	"status" text NOT NULL,
	"proposed_at" timestamp with time zone NOT NULL,
	"proposed_by" uuid NOT NULL,
	"decided_by" uuid,
	"decline_reason" text,
	CONSTRAINT "review_awards_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "review_awards" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "staff_notes" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"employee_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"text" text NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"by" uuid NOT NULL,
	CONSTRAINT "staff_notes_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "staff_notes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "count_lines" (
	"business_id" uuid NOT NULL,
	"reconciliation_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"name" text NOT NULL,
	"system_qty" numeric NOT NULL,
	"counted_qty" numeric NOT NULL,
	"explained_qty" numeric NOT NULL,
	"reason" text,
	"cost" numeric NOT NULL,
	"counted_at" timestamp with time zone NOT NULL,
	"posted_at" timestamp with time zone NOT NULL,
	CONSTRAINT "count_lines_business_id_reconciliation_id_item_id_pk" PRIMARY KEY("business_id","reconciliation_id","item_id")
);
--> statement-breakpoint
ALTER TABLE "count_lines" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "reconciliations" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"note" text,
	"line_count" integer NOT NULL,
	"loss" numeric NOT NULL,
	"gain" numeric NOT NULL,
	"journal_id" uuid,
	"at" timestamp with time zone NOT NULL,
	"date" date NOT NULL,
	"by" uuid NOT NULL,
	CONSTRAINT "reconciliations_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "reconciliations" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "returns" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"kind" text NOT NULL,
	"sale_id" uuid NOT NULL,
	"sale_number" integer,
	"branch_id" uuid NOT NULL,
	"shift_id" uuid,
	"lines" jsonb NOT NULL,
	"amount" numeric NOT NULL,
	"tax" numeric NOT NULL,
	"debt_cancelled" numeric NOT NULL,
	"write_off_cancelled" numeric NOT NULL,
	"cash_amount" numeric NOT NULL,
	"card_amount" numeric NOT NULL,
	"reason" text,
	"reversal_reason" text,
	"at" timestamp with time zone NOT NULL,
	"date" date NOT NULL,
	"by" uuid NOT NULL,
	CONSTRAINT "returns_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "returns" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "review_cycles" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"period" text NOT NULL,
	"branch_ids" uuid[] NOT NULL,
	"template_id" uuid NOT NULL,
	"match_jobs" boolean NOT NULL,
	"self_review" boolean NOT NULL,
	"hr_shares" boolean NOT NULL,
	"opened_on" date NOT NULL,
	"due_date" date NOT NULL,
	"reminded_on" date NOT NULL,
	"next_period" text,
	"closed_at" timestamp with time zone,
	"by" uuid NOT NULL,
	CONSTRAINT "review_cycles_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "review_cycles" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "review_feedback" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"review_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"question" text,
	"asked_at" timestamp with time zone NOT NULL,
	"answer" text,
	"answered_at" timestamp with time zone,
	CONSTRAINT "review_feedback_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "review_feedback" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "review_templates" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"job_title" text,
	"criteria" jsonb NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "review_templates_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "review_templates" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "review_versions" (
	"business_id" uuid NOT NULL,
	"review_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"ratings" jsonb NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"private_note" text DEFAULT '' NOT NULL,
	"adjustments" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"facts" jsonb,
	"shared_at" timestamp with time zone,
	"acknowledged_at" timestamp with time zone,
	"reply" text,
	"disagreed" boolean DEFAULT false NOT NULL,
	"weighted_score" numeric NOT NULL,
	"reason" text NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"by" uuid NOT NULL,
	CONSTRAINT "review_versions_business_id_review_id_id_pk" PRIMARY KEY("business_id","review_id","id")
);
--> statement-breakpoint
ALTER TABLE "review_versions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "reviews" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"employee_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"period" text NOT NULL,
	"period_end" date NOT NULL,
	"cycle_id" uuid,
	"status" text DEFAULT 'draft' NOT NULL,
	"skip_reason" text,
	"reviewer_id" uuid,
	"reviewer_chosen" boolean DEFAULT false NOT NULL,
	"hr_shares" boolean DEFAULT false NOT NULL,
	"template_name" text,
	"criteria" jsonb NOT NULL,
	"ratings" jsonb NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"private_note" text DEFAULT '' NOT NULL,
	"adjustments" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"facts" jsonb,
	"shared_at" timestamp with time zone,
	"acknowledged_at" timestamp with time zone,
	"reply" text,
	"disagreed" boolean DEFAULT false NOT NULL,
	"rated_score" numeric,
	"weighted_score" numeric,
	"revision" integer DEFAULT 0 NOT NULL,
	"edited_by" uuid,
	"self_review" boolean NOT NULL,
	"self_ratings" jsonb NOT NULL,
	"self_note" text DEFAULT '' NOT NULL,
	"self_revision" integer DEFAULT 0 NOT NULL,
	"self_score" numeric,
	"self_submitted_at" timestamp with time zone,
	"ever_shared" boolean DEFAULT false NOT NULL,
	CONSTRAINT "reviews_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "reviews" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sale_exceptions" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"kind" text NOT NULL,
	"sale_id" uuid NOT NULL,
	"sale_number" integer,
	"branch_id" uuid NOT NULL,
	"item_id" uuid,
	"item_name" text,
	"qty" numeric,
	"value" numeric NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"by" uuid NOT NULL,
	"seen_at" timestamp with time zone,
	CONSTRAINT "sale_exceptions_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "sale_exceptions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sale_lines" (
	"business_id" uuid NOT NULL,
	"sale_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"name" text NOT NULL,
	"qty" numeric NOT NULL,
	"price" numeric NOT NULL,
	"discount" numeric NOT NULL,
	"tax_rate" numeric NOT NULL,
	"tax" numeric NOT NULL,
	"total" numeric NOT NULL,
	"cost" numeric NOT NULL,
	"tracked" boolean NOT NULL,
	"returned_qty" numeric NOT NULL,
	"refunded" numeric NOT NULL,
	"refunded_tax" numeric NOT NULL,
	CONSTRAINT "sale_lines_business_id_sale_id_id_pk" PRIMARY KEY("business_id","sale_id","id")
);
--> statement-breakpoint
ALTER TABLE "sale_lines" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sales" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"number" integer,
	"reference" text NOT NULL,
	"customer_id" uuid,
	"seller_id" uuid,
	"shift_id" uuid,
	"prices_include_tax" boolean NOT NULL,
	"discount" numeric NOT NULL,
	"tax" numeric NOT NULL,
	"total" numeric NOT NULL,
	"payment" text NOT NULL,
	"cash_amount" numeric NOT NULL,
	"card_amount" numeric NOT NULL,
	"card_refunded" numeric DEFAULT '0' NOT NULL,
	"tendered" numeric,
	"due_date" date,
	"paid_amount" numeric NOT NULL,
	"written_off" numeric NOT NULL,
	"status" text NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"date" date NOT NULL,
	"queued_at" timestamp with time zone,
	"void_reason" text,
	CONSTRAINT "sales_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "sales" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "seller_days" (
	"business_id" uuid NOT NULL,
	"date" date NOT NULL,
	"branch_id" uuid NOT NULL,
	"seller_id" uuid NOT NULL,
	"sale_count" integer DEFAULT 0 NOT NULL,
	"sold" numeric DEFAULT '0' NOT NULL,
	"sold_tax" numeric DEFAULT '0' NOT NULL,
	"discount" numeric DEFAULT '0' NOT NULL,
	"return_count" integer DEFAULT 0 NOT NULL,
	"returned" numeric DEFAULT '0' NOT NULL,
	"returned_tax" numeric DEFAULT '0' NOT NULL,
	"void_count" integer DEFAULT 0 NOT NULL,
	"voided" numeric DEFAULT '0' NOT NULL,
	"voided_tax" numeric DEFAULT '0' NOT NULL,
	CONSTRAINT "seller_days_business_id_date_branch_id_seller_id_pk" PRIMARY KEY("business_id","date","branch_id","seller_id")
);
--> statement-breakpoint
ALTER TABLE "seller_days" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "drawer_moves" (
	"business_id" uuid NOT NULL,
	"shift_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"reason" text NOT NULL,
	"amount" numeric NOT NULL,
	"note" text,
	"at" timestamp with time zone NOT NULL,
	"by" uuid NOT NULL,
	CONSTRAINT "drawer_moves_business_id_shift_id_id_pk" PRIMARY KEY("business_id","shift_id","id")
);
--> statement-breakpoint
ALTER TABLE "drawer_moves" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "shifts" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"opening_float" numeric NOT NULL,
	"opened_at" timestamp with time zone NOT NULL,
	"opened_by" uuid NOT NULL,
	"closed_at" timestamp with time zone,
	"closed_on" date,
	"closed_by" uuid,
	"counted" numeric,
	"difference" numeric,
	"note" text,
	CONSTRAINT "shifts_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "shifts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "stock_levels" (
	"business_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"qty" numeric NOT NULL,
	"low_alerted" boolean DEFAULT false NOT NULL,
	"reorder_level" numeric,
	"target_level" numeric,
	"alerts_off" boolean DEFAULT false NOT NULL,
	"follows_suggestion" boolean DEFAULT false NOT NULL,
	"version" integer NOT NULL,
	"backdated_moves" integer DEFAULT 0 NOT NULL,
	"changed_at" timestamp with time zone NOT NULL,
	CONSTRAINT "stock_levels_business_id_item_id_branch_id_pk" PRIMARY KEY("business_id","item_id","branch_id")
);
--> statement-breakpoint
ALTER TABLE "stock_levels" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "stock_moves" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"qty" numeric NOT NULL,
	"qty_after" numeric NOT NULL,
	"type" text NOT NULL,
	"ref_id" uuid NOT NULL,
	"reason" text,
	"at" timestamp with time zone NOT NULL,
	"by" uuid NOT NULL,
	CONSTRAINT "stock_moves_business_id_at_id_pk" PRIMARY KEY("business_id","at","id")
);
--> statement-breakpoint
ALTER TABLE "stock_moves" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "stock_receipt_lines" (
	"business_id" uuid NOT NULL,
	"receipt_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"name" text NOT NULL,
	"qty" numeric NOT NULL,
	"cost" numeric NOT NULL,
	"cost_before" numeric NOT NULL,
	"reversed_qty" numeric NOT NULL,
	CONSTRAINT "stock_receipt_lines_business_id_receipt_id_id_pk" PRIMARY KEY("business_id","receipt_id","id")
);
--> statement-breakpoint
ALTER TABLE "stock_receipt_lines" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "stock_receipts" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"paid_from" text NOT NULL,
	"value" numeric NOT NULL,
	"tax" numeric NOT NULL,
	"note" text,
	"at" timestamp with time zone NOT NULL,
	"by" uuid NOT NULL,
	CONSTRAINT "stock_receipts_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "stock_receipts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "transfers" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"from_branch_id" uuid NOT NULL,
	"to_branch_id" uuid NOT NULL,
	"lines" jsonb NOT NULL,
	"value" numeric NOT NULL,
	"note" text,
	"at" timestamp with time zone NOT NULL,
	"by" uuid NOT NULL,
	CONSTRAINT "transfers_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "transfers" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "boq_lines" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"description" text NOT NULL,
	"unit" text NOT NULL,
	"qty" numeric NOT NULL,
	"rate" numeric NOT NULL,
	"certified_percent" numeric NOT NULL,
	CONSTRAINT "boq_lines_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "boq_lines" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "certificates" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"status" text NOT NULL,
	"lines" jsonb NOT NULL,
	"previous" numeric NOT NULL,
	"amount" numeric NOT NULL,
	"to_date" numeric NOT NULL,
	"issued_on" date,
	"paid_on" date,
	CONSTRAINT "certificates_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "certificates" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "projects" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"client_name" text NOT NULL,
	"search_text" text NOT NULL,
	"cost_center_id" uuid NOT NULL,
	"status" text NOT NULL,
	CONSTRAINT "projects_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "projects" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "subcontract_payments" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"subcontract_id" uuid NOT NULL,
	"amount" numeric NOT NULL,
	"method" text NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"reversal_reason" text,
	CONSTRAINT "subcontract_payments_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "subcontract_payments" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "subcontracts" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"party_name" text NOT NULL,
	"scope" text NOT NULL,
	"value" numeric NOT NULL,
	"paid" numeric NOT NULL,
	CONSTRAINT "subcontracts_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "subcontracts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "bom_lines" (
	"business_id" uuid NOT NULL,
	"finished_item_id" uuid NOT NULL,
	"raw_item_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"qty_per" numeric NOT NULL,
	CONSTRAINT "bom_lines_business_id_finished_item_id_raw_item_id_pk" PRIMARY KEY("business_id","finished_item_id","raw_item_id")
);
--> statement-breakpoint
ALTER TABLE "bom_lines" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "work_order_lines" (
	"business_id" uuid NOT NULL,
	"work_order_id" uuid NOT NULL,
	"raw_item_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"qty_per" numeric NOT NULL,
	CONSTRAINT "work_order_lines_business_id_work_order_id_raw_item_id_pk" PRIMARY KEY("business_id","work_order_id","raw_item_id")
);
--> statement-breakpoint
ALTER TABLE "work_order_lines" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "work_orders" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"number" integer NOT NULL,
	"branch_id" uuid NOT NULL,
	"finished_item_id" uuid NOT NULL,
	"qty" numeric NOT NULL,
	"status" text NOT NULL,
	"labour_cost" numeric NOT NULL,
	"overhead_cost" numeric NOT NULL,
	"material_cost" numeric NOT NULL,
	"unit_cost" numeric NOT NULL,
	"completed_at" timestamp with time zone,
	CONSTRAINT "work_orders_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "work_orders" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "account_days" ADD CONSTRAINT "account_days_business_id_account_id_accounts_business_id_id_fk" FOREIGN KEY ("business_id","account_id") REFERENCES "public"."accounts"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "accounts" ADD CONSTRAINT "accounts_business_id_parent_id_accounts_business_id_id_fk" FOREIGN KEY ("business_id","parent_id") REFERENCES "public"."accounts"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_events" ADD CONSTRAINT "alert_events_business_id_alert_id_alerts_business_id_id_fk" FOREIGN KEY ("business_id","alert_id") REFERENCES "public"."alerts"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_business_id_item_id_items_business_id_id_fk" FOREIGN KEY ("business_id","item_id") REFERENCES "public"."items"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_business_id_branch_id_branches_business_id_id_fk" FOREIGN KEY ("business_id","branch_id") REFERENCES "public"."branches"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfer_requests" ADD CONSTRAINT "transfer_requests_business_id_alert_id_alerts_business_id_id_fk" FOREIGN KEY ("business_id","alert_id") REFERENCES "public"."alerts"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfer_requests" ADD CONSTRAINT "transfer_requests_business_id_from_branch_id_branches_business_id_id_fk" FOREIGN KEY ("business_id","from_branch_id") REFERENCES "public"."branches"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_current_business_id_businesses_id_fk" FOREIGN KEY ("current_business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_businesses" ADD CONSTRAINT "user_businesses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_businesses" ADD CONSTRAINT "user_businesses_member_of_businesses_id_fk" FOREIGN KEY ("member_of") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_last_business_id_businesses_id_fk" FOREIGN KEY ("last_business_id") REFERENCES "public"."businesses"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "branches" ADD CONSTRAINT "branches_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "debt_allocations" ADD CONSTRAINT "debt_allocations_business_id_payment_id_debt_payments_business_id_id_fk" FOREIGN KEY ("business_id","payment_id") REFERENCES "public"."debt_payments"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "debt_allocations" ADD CONSTRAINT "debt_allocations_business_id_sale_id_sales_business_id_id_fk" FOREIGN KEY ("business_id","sale_id") REFERENCES "public"."sales"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "debt_payments" ADD CONSTRAINT "debt_payments_business_id_customer_id_customers_business_id_id_fk" FOREIGN KEY ("business_id","customer_id") REFERENCES "public"."customers"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "debt_payments" ADD CONSTRAINT "debt_payments_business_id_branch_id_branches_business_id_id_fk" FOREIGN KEY ("business_id","branch_id") REFERENCES "public"."branches"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_business_id_sale_id_sales_business_id_id_fk" FOREIGN KEY ("business_id","sale_id") REFERENCES "public"."sales"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance" ADD CONSTRAINT "attendance_business_id_employee_id_employees_business_id_id_fk" FOREIGN KEY ("business_id","employee_id") REFERENCES "public"."employees"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bonuses" ADD CONSTRAINT "bonuses_business_id_employee_id_employees_business_id_id_fk" FOREIGN KEY ("business_id","employee_id") REFERENCES "public"."employees"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "employees" ADD CONSTRAINT "employees_business_id_branch_id_branches_business_id_id_fk" FOREIGN KEY ("business_id","branch_id") REFERENCES "public"."branches"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "salaries" ADD CONSTRAINT "salaries_business_id_employee_id_employees_business_id_id_fk" FOREIGN KEY ("business_id","employee_id") REFERENCES "public"."employees"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "draft_lines" ADD CONSTRAINT "draft_lines_business_id_journal_id_journals_business_id_id_fk" FOREIGN KEY ("business_id","journal_id") REFERENCES "public"."journals"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "draft_lines" ADD CONSTRAINT "draft_lines_business_id_account_id_accounts_business_id_id_fk" FOREIGN KEY ("business_id","account_id") REFERENCES "public"."accounts"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "draft_lines" ADD CONSTRAINT "draft_lines_business_id_cost_center_id_cost_centers_business_id_id_fk" FOREIGN KEY ("business_id","cost_center_id") REFERENCES "public"."cost_centers"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "journal_lines" ADD CONSTRAINT "journal_lines_business_id_journal_id_journals_business_id_id_fk" FOREIGN KEY ("business_id","journal_id") REFERENCES "public"."journals"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "loan_entries" ADD CONSTRAINT "loan_entries_business_id_loan_id_loans_business_id_id_fk" FOREIGN KEY ("business_id","loan_id") REFERENCES "public"."loans"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "loans" ADD CONSTRAINT "loans_business_id_employee_id_employees_business_id_id_fk" FOREIGN KEY ("business_id","employee_id") REFERENCES "public"."employees"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "loans" ADD CONSTRAINT "loans_business_id_kind_id_loan_kinds_business_id_id_fk" FOREIGN KEY ("business_id","kind_id") REFERENCES "public"."loan_kinds"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_business_id_role_id_roles_business_id_id_fk" FOREIGN KEY ("business_id","role_id") REFERENCES "public"."roles"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_business_id_order_id_orders_business_id_id_fk" FOREIGN KEY ("business_id","order_id") REFERENCES "public"."orders"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_business_id_item_id_items_business_id_id_fk" FOREIGN KEY ("business_id","item_id") REFERENCES "public"."items"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_business_id_branch_id_branches_business_id_id_fk" FOREIGN KEY ("business_id","branch_id") REFERENCES "public"."branches"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payslips" ADD CONSTRAINT "payslips_business_id_employee_id_employees_business_id_id_fk" FOREIGN KEY ("business_id","employee_id") REFERENCES "public"."employees"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goals" ADD CONSTRAINT "goals_business_id_employee_id_employees_business_id_id_fk" FOREIGN KEY ("business_id","employee_id") REFERENCES "public"."employees"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goals" ADD CONSTRAINT "goals_business_id_plan_id_improvement_plans_business_id_id_fk" FOREIGN KEY ("business_id","plan_id") REFERENCES "public"."improvement_plans"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "improvement_plans" ADD CONSTRAINT "improvement_plans_business_id_review_id_reviews_business_id_id_fk" FOREIGN KEY ("business_id","review_id") REFERENCES "public"."reviews"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "improvement_plans" ADD CONSTRAINT "improvement_plans_business_id_employee_id_employees_business_id_id_fk" FOREIGN KEY ("business_id","employee_id") REFERENCES "public"."employees"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_awards" ADD CONSTRAINT "review_awards_business_id_review_id_reviews_business_id_id_fk" FOREIGN KEY ("business_id","review_id") REFERENCES "public"."reviews"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_notes" ADD CONSTRAINT "staff_notes_business_id_employee_id_employees_business_id_id_fk" FOREIGN KEY ("business_id","employee_id") REFERENCES "public"."employees"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "count_lines" ADD CONSTRAINT "count_lines_business_id_reconciliation_id_reconciliations_business_id_id_fk" FOREIGN KEY ("business_id","reconciliation_id") REFERENCES "public"."reconciliations"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "count_lines" ADD CONSTRAINT "count_lines_business_id_item_id_items_business_id_id_fk" FOREIGN KEY ("business_id","item_id") REFERENCES "public"."items"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reconciliations" ADD CONSTRAINT "reconciliations_business_id_branch_id_branches_business_id_id_fk" FOREIGN KEY ("business_id","branch_id") REFERENCES "public"."branches"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "returns" ADD CONSTRAINT "returns_business_id_sale_id_sales_business_id_id_fk" FOREIGN KEY ("business_id","sale_id") REFERENCES "public"."sales"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "returns" ADD CONSTRAINT "returns_business_id_branch_id_branches_business_id_id_fk" FOREIGN KEY ("business_id","branch_id") REFERENCES "public"."branches"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "returns" ADD CONSTRAINT "returns_business_id_shift_id_shifts_business_id_id_fk" FOREIGN KEY ("business_id","shift_id") REFERENCES "public"."shifts"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_cycles" ADD CONSTRAINT "review_cycles_business_id_template_id_review_templates_business_id_id_fk" FOREIGN KEY ("business_id","template_id") REFERENCES "public"."review_templates"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_feedback" ADD CONSTRAINT "review_feedback_business_id_review_id_reviews_business_id_id_fk" FOREIGN KEY ("business_id","review_id") REFERENCES "public"."reviews"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_versions" ADD CONSTRAINT "review_versions_business_id_review_id_reviews_business_id_id_fk" FOREIGN KEY ("business_id","review_id") REFERENCES "public"."reviews"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_business_id_employee_id_employees_business_id_id_fk" FOREIGN KEY ("business_id","employee_id") REFERENCES "public"."employees"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_business_id_branch_id_branches_business_id_id_fk" FOREIGN KEY ("business_id","branch_id") REFERENCES "public"."branches"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_business_id_cycle_id_review_cycles_business_id_id_fk" FOREIGN KEY ("business_id","cycle_id") REFERENCES "public"."review_cycles"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sale_exceptions" ADD CONSTRAINT "sale_exceptions_business_id_sale_id_sales_business_id_id_fk" FOREIGN KEY ("business_id","sale_id") REFERENCES "public"."sales"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sale_lines" ADD CONSTRAINT "sale_lines_business_id_sale_id_sales_business_id_id_fk" FOREIGN KEY ("business_id","sale_id") REFERENCES "public"."sales"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sale_lines" ADD CONSTRAINT "sale_lines_business_id_item_id_items_business_id_id_fk" FOREIGN KEY ("business_id","item_id") REFERENCES "public"."items"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sales" ADD CONSTRAINT "sales_business_id_branch_id_branches_business_id_id_fk" FOREIGN KEY ("business_id","branch_id") REFERENCES "public"."branches"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sales" ADD CONSTRAINT "sales_business_id_customer_id_customers_business_id_id_fk" FOREIGN KEY ("business_id","customer_id") REFERENCES "public"."customers"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drawer_moves" ADD CONSTRAINT "drawer_moves_business_id_shift_id_shifts_business_id_id_fk" FOREIGN KEY ("business_id","shift_id") REFERENCES "public"."shifts"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_business_id_branch_id_branches_business_id_id_fk" FOREIGN KEY ("business_id","branch_id") REFERENCES "public"."branches"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_levels" ADD CONSTRAINT "stock_levels_business_id_item_id_items_business_id_id_fk" FOREIGN KEY ("business_id","item_id") REFERENCES "public"."items"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_levels" ADD CONSTRAINT "stock_levels_business_id_branch_id_branches_business_id_id_fk" FOREIGN KEY ("business_id","branch_id") REFERENCES "public"."branches"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_moves" ADD CONSTRAINT "stock_moves_business_id_item_id_items_business_id_id_fk" FOREIGN KEY ("business_id","item_id") REFERENCES "public"."items"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_receipt_lines" ADD CONSTRAINT "stock_receipt_lines_business_id_receipt_id_stock_receipts_business_id_id_fk" FOREIGN KEY ("business_id","receipt_id") REFERENCES "public"."stock_receipts"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_receipts" ADD CONSTRAINT "stock_receipts_business_id_branch_id_branches_business_id_id_fk" FOREIGN KEY ("business_id","branch_id") REFERENCES "public"."branches"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_business_id_from_branch_id_branches_business_id_id_fk" FOREIGN KEY ("business_id","from_branch_id") REFERENCES "public"."branches"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_business_id_to_branch_id_branches_business_id_id_fk" FOREIGN KEY ("business_id","to_branch_id") REFERENCES "public"."branches"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "boq_lines" ADD CONSTRAINT "boq_lines_business_id_project_id_projects_business_id_id_fk" FOREIGN KEY ("business_id","project_id") REFERENCES "public"."projects"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "certificates" ADD CONSTRAINT "certificates_business_id_project_id_projects_business_id_id_fk" FOREIGN KEY ("business_id","project_id") REFERENCES "public"."projects"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "projects" ADD CONSTRAINT "projects_business_id_cost_center_id_cost_centers_business_id_id_fk" FOREIGN KEY ("business_id","cost_center_id") REFERENCES "public"."cost_centers"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subcontract_payments" ADD CONSTRAINT "subcontract_payments_business_id_subcontract_id_subcontracts_business_id_id_fk" FOREIGN KEY ("business_id","subcontract_id") REFERENCES "public"."subcontracts"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subcontracts" ADD CONSTRAINT "subcontracts_business_id_project_id_projects_business_id_id_fk" FOREIGN KEY ("business_id","project_id") REFERENCES "public"."projects"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bom_lines" ADD CONSTRAINT "bom_lines_business_id_finished_item_id_items_business_id_id_fk" FOREIGN KEY ("business_id","finished_item_id") REFERENCES "public"."items"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bom_lines" ADD CONSTRAINT "bom_lines_business_id_raw_item_id_items_business_id_id_fk" FOREIGN KEY ("business_id","raw_item_id") REFERENCES "public"."items"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_order_lines" ADD CONSTRAINT "work_order_lines_business_id_work_order_id_work_orders_business_id_id_fk" FOREIGN KEY ("business_id","work_order_id") REFERENCES "public"."work_orders"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_order_lines" ADD CONSTRAINT "work_order_lines_business_id_raw_item_id_items_business_id_id_fk" FOREIGN KEY ("business_id","raw_item_id") REFERENCES "public"."items"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_orders" ADD CONSTRAINT "work_orders_business_id_branch_id_branches_business_id_id_fk" FOREIGN KEY ("business_id","branch_id") REFERENCES "public"."branches"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_orders" ADD CONSTRAINT "work_orders_business_id_finished_item_id_items_business_id_id_fk" FOREIGN KEY ("business_id","finished_item_id") REFERENCES "public"."items"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "accounts_by_code" ON "accounts" USING btree ("business_id","code");--> statement-breakpoint
CREATE UNIQUE INDEX "alerts_unresolved" ON "alerts" USING btree ("business_id","branch_id","item_id") WHERE resolved_at is null;--> statement-breakpoint
CREATE INDEX "alerts_by_item" ON "alerts" USING btree ("business_id","item_id","branch_id");--> statement-breakpoint
CREATE INDEX "alerts_by_time" ON "alerts" USING btree ("business_id","raised_at","id");--> statement-breakpoint
CREATE INDEX "transfer_requests_by_alert" ON "transfer_requests" USING btree ("business_id","alert_id");--> statement-breakpoint
CREATE INDEX "transfer_requests_by_time" ON "transfer_requests" USING btree ("business_id","at","id");--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "customers_by_name" ON "customers" USING btree ("business_id","search_text","id");--> statement-breakpoint
CREATE INDEX "debt_payments_by_time" ON "debt_payments" USING btree ("business_id","at","id");--> statement-breakpoint
CREATE INDEX "debt_payments_by_customer" ON "debt_payments" USING btree ("business_id","customer_id","at","id");--> statement-breakpoint
CREATE INDEX "debt_payments_by_shift" ON "debt_payments" USING btree ("business_id","shift_id");--> statement-breakpoint
CREATE INDEX "attendance_by_date" ON "attendance" USING btree ("business_id","date","employee_id");--> statement-breakpoint
CREATE INDEX "bonuses_by_employee" ON "bonuses" USING btree ("business_id","employee_id","month");--> statement-breakpoint
CREATE UNIQUE INDEX "employees_by_user" ON "employees" USING btree ("business_id","user_id");--> statement-breakpoint
CREATE INDEX "employees_by_name" ON "employees" USING btree ("business_id","search_text","id");--> statement-breakpoint
CREATE INDEX "employees_by_manager" ON "employees" USING btree ("business_id","manager_id");--> statement-breakpoint
CREATE INDEX "salaries_by_employee" ON "salaries" USING btree ("business_id","employee_id","month","position");--> statement-breakpoint
CREATE UNIQUE INDEX "items_by_sku" ON "items" USING btree ("business_id","sku_key");--> statement-breakpoint
CREATE UNIQUE INDEX "items_by_barcode" ON "items" USING btree ("business_id","barcode_key") WHERE barcode_key is not null;--> statement-breakpoint
CREATE INDEX "items_by_name" ON "items" USING btree ("business_id","search_text","id");--> statement-breakpoint
CREATE INDEX "items_by_change" ON "items" USING btree ("business_id","changed_at");--> statement-breakpoint
CREATE INDEX "journal_lines_by_account" ON "journal_lines" USING btree ("business_id","account_id","date","at");--> statement-breakpoint
CREATE INDEX "journal_lines_by_cost_center" ON "journal_lines" USING btree ("business_id","cost_center_id","date") WHERE cost_center_id is not null;--> statement-breakpoint
CREATE INDEX "journals_by_date" ON "journals" USING btree ("business_id","date","at");--> statement-breakpoint
CREATE INDEX "journals_made_by_hand" ON "journals" USING btree ("business_id","date","at") WHERE source = 'manual';--> statement-breakpoint
CREATE UNIQUE INDEX "journals_reversed_once" ON "journals" USING btree ("business_id","reversal_of") WHERE reversal_of is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "loans_by_number" ON "loans" USING btree ("business_id","number");--> statement-breakpoint
CREATE INDEX "loans_by_employee" ON "loans" USING btree ("business_id","employee_id");--> statement-breakpoint
CREATE UNIQUE INDEX "members_by_user" ON "members" USING btree ("business_id","user_id");--> statement-breakpoint
CREATE INDEX "notifications_by_user" ON "notifications" USING btree ("business_id","user_id","at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread" ON "notifications" USING btree ("business_id","user_id","at","id") WHERE read_at is null;--> statement-breakpoint
CREATE INDEX "order_lines_by_item" ON "order_lines" USING btree ("business_id","item_id");--> statement-breakpoint
CREATE UNIQUE INDEX "orders_by_number" ON "orders" USING btree ("business_id","number");--> statement-breakpoint
CREATE INDEX "orders_by_status" ON "orders" USING btree ("business_id","status","number");--> statement-breakpoint
CREATE INDEX "payslips_by_employee" ON "payslips" USING btree ("business_id","employee_id","month");--> statement-breakpoint
CREATE INDEX "goals_by_employee" ON "goals" USING btree ("business_id","employee_id","due_date");--> statement-breakpoint
CREATE INDEX "improvement_plans_by_employee" ON "improvement_plans" USING btree ("business_id","employee_id");--> statement-breakpoint
CREATE INDEX "review_awards_by_review" ON "review_awards" USING btree ("business_id","review_id");--> statement-breakpoint
CREATE INDEX "review_awards_by_time" ON "review_awards" USING btree ("business_id","proposed_at","id");--> statement-breakpoint
CREATE INDEX "staff_notes_by_employee" ON "staff_notes" USING btree ("business_id","employee_id","at");--> statement-breakpoint
CREATE INDEX "count_lines_by_item" ON "count_lines" USING btree ("business_id","item_id","branch_id","counted_at");--> statement-breakpoint
CREATE INDEX "reconciliations_by_time" ON "reconciliations" USING btree ("business_id","at","id");--> statement-breakpoint
CREATE INDEX "returns_by_sale" ON "returns" USING btree ("business_id","sale_id");--> statement-breakpoint
CREATE INDEX "returns_by_time" ON "returns" USING btree ("business_id","date","at");--> statement-breakpoint
CREATE INDEX "returns_by_shift" ON "returns" USING btree ("business_id","shift_id") WHERE shift_id is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "review_feedback_by_review" ON "review_feedback" USING btree ("business_id","review_id","user_id");--> statement-breakpoint
CREATE INDEX "review_feedback_by_user" ON "review_feedback" USING btree ("business_id","user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reviews_by_employee" ON "reviews" USING btree ("business_id","employee_id","period");--> statement-breakpoint
CREATE INDEX "reviews_by_period" ON "reviews" USING btree ("business_id","period_end","id");--> statement-breakpoint
CREATE INDEX "reviews_by_cycle" ON "reviews" USING btree ("business_id","cycle_id","status");--> statement-breakpoint
CREATE INDEX "reviews_by_reviewer" ON "reviews" USING btree ("business_id","reviewer_id","status");--> statement-breakpoint
CREATE UNIQUE INDEX "sales_by_number" ON "sales" USING btree ("business_id","branch_id","number");--> statement-breakpoint
CREATE INDEX "sales_by_time" ON "sales" USING btree ("business_id","date","at","number");--> statement-breakpoint
CREATE INDEX "sales_by_reference" ON "sales" USING btree ("business_id","reference");--> statement-breakpoint
CREATE INDEX "sales_by_customer" ON "sales" USING btree ("business_id","customer_id","at") WHERE customer_id is not null;--> statement-breakpoint
CREATE INDEX "sales_by_shift" ON "sales" USING btree ("business_id","shift_id") WHERE shift_id is not null;--> statement-breakpoint
CREATE INDEX "sales_owed" ON "sales" USING btree ("business_id","customer_id","due_date") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "sales_falling_due" ON "sales" USING btree ("business_id","due_date","branch_id","total","paid_amount") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "seller_days_by_seller" ON "seller_days" USING btree ("business_id","seller_id","date");--> statement-breakpoint
CREATE INDEX "shifts_by_opening" ON "shifts" USING btree ("business_id","opened_at");--> statement-breakpoint
CREATE INDEX "shifts_by_closing" ON "shifts" USING btree ("business_id","closed_on");--> statement-breakpoint
CREATE INDEX "stock_moves_by_item" ON "stock_moves" USING btree ("business_id","item_id","at","id");--> statement-breakpoint
CREATE INDEX "stock_receipts_by_time" ON "stock_receipts" USING btree ("business_id","at","id");--> statement-breakpoint
CREATE INDEX "transfers_by_time" ON "transfers" USING btree ("business_id","at","id");--> statement-breakpoint
CREATE INDEX "boq_lines_in_order" ON "boq_lines" USING btree ("business_id","project_id","position");--> statement-breakpoint
CREATE UNIQUE INDEX "certificates_by_number" ON "certificates" USING btree ("business_id","project_id","number");--> statement-breakpoint
CREATE INDEX "subcontract_payments_by_subcontract" ON "subcontract_payments" USING btree ("business_id","subcontract_id");--> statement-breakpoint
CREATE UNIQUE INDEX "work_orders_by_number" ON "work_orders" USING btree ("business_id","number");--> statement-breakpoint
CREATE POLICY "own_business" ON "account_days" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "accounts" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "cost_centers" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "activities" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "job_runs" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "requests" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "alert_events" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "alerts" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "forecasts" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "transfer_requests" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "branches" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "businesses" AS PERMISSIVE FOR ALL TO public USING (id = coalesce(nullif(current_setting('app.business_id', true), '')::uuid, id));--> statement-breakpoint
CREATE POLICY "own_business" ON "customers" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "debt_allocations" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "debt_payments" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "reminders" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "attendance" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "bonuses" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "employees" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "salaries" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "imports" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "deleted_items" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "items" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "draft_lines" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "journal_lines" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "journals" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "media" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "loan_entries" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "loan_kinds" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "loans" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "members" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "roles" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "digests" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "inbox_preferences" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "notifications" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "order_lines" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "orders" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "payroll_runs" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "payslips" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "goals" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "improvement_plans" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "review_awards" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "staff_notes" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "count_lines" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "reconciliations" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "returns" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "review_cycles" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "review_feedback" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "review_templates" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "review_versions" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "reviews" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "sale_exceptions" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "sale_lines" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "sales" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "seller_days" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "drawer_moves" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "shifts" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "stock_levels" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "stock_moves" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "stock_receipt_lines" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "stock_receipts" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "transfers" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "boq_lines" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "certificates" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "projects" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "subcontract_payments" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "subcontracts" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "bom_lines" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "work_order_lines" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_business" ON "work_orders" AS PERMISSIVE FOR ALL TO public USING (business_id = nullif(current_setting('app.business_id', true), '')::uuid);