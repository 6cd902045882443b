CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"password_hash" text,
	"display_name" text DEFAULT 'New owner' NOT NULL,
	"avatar_url" text,
	"home_lat" double precision,
	"home_lng" double precision,
	"home_name" text,
	"alert_radius_km" integer DEFAULT 10 NOT NULL,
	"hide_activity" boolean DEFAULT false NOT NULL,
	"audience" text,
	"muted_kinds" text[] DEFAULT '{}' NOT NULL,
	"premium_since" timestamp (3) with time zone,
	"premium_until" timestamp (3) with time zone,
	"founder_no" integer,
	"charter" boolean DEFAULT false NOT NULL,
	"is_admin" boolean DEFAULT false NOT NULL,
	"is_sample" boolean DEFAULT false NOT NULL,
	"last_active_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"suspended_at" timestamp (3) with time zone,
	"closed_at" timestamp (3) with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_founder_no_unique" UNIQUE("founder_no")
);
--> statement-breakpoint
CREATE TABLE "admin_actions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"admin_id" uuid,
	"action" text NOT NULL,
	"target_type" text NOT NULL,
	"target_id" text,
	"detail" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "kept_parks" (
	"place_id" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "listing_claims" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"client_id" uuid NOT NULL,
	"place_id" text NOT NULL,
	"contact_name" text NOT NULL,
	"email" text NOT NULL,
	"phone" text NOT NULL,
	"evidence" text NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reset_links" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"token_hash" text NOT NULL,
	"replaces" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reset_links_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "assistant_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "assistant_messages_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"dog_id" uuid,
	"client_id" uuid,
	"role" text NOT NULL,
	"text" text NOT NULL,
	"source" text,
	"vets" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "assistant_usage" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"used" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "booking_slots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"booking_id" uuid NOT NULL,
	"provider_id" uuid,
	"lane" text NOT NULL,
	"start" timestamp (3) with time zone NOT NULL,
	"end" timestamp (3) with time zone NOT NULL,
	"reserved" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"client_id" uuid NOT NULL,
	"owner_id" uuid,
	"provider_id" uuid,
	"dog_id" uuid,
	"dog_name" text,
	"notes" text NOT NULL,
	"service" text NOT NULL,
	"start" timestamp (3) with time zone NOT NULL,
	"end" timestamp (3) with time zone NOT NULL,
	"time_zone" text NOT NULL,
	"nights" integer,
	"sessions" integer,
	"priority" boolean NOT NULL,
	"state" text NOT NULL,
	"ended_by" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"accepted_at" timestamp (3) with time zone,
	"completed_at" timestamp (3) with time zone,
	"settled_at" timestamp (3) with time zone,
	"due_at" timestamp (3) with time zone,
	"amount_cents" integer NOT NULL,
	"fee_cents" integer NOT NULL,
	"charged_cents" integer DEFAULT 0 NOT NULL,
	"refund_cents" integer NOT NULL,
	"kept_fee_cents" integer NOT NULL,
	"provider_cents" integer NOT NULL,
	"funds" text NOT NULL,
	"payment_ref" text DEFAULT '' NOT NULL,
	"payout_account_id" text,
	"refunded_at" timestamp (3) with time zone,
	"paid_out_at" timestamp (3) with time zone,
	"payment_step" integer DEFAULT 0 NOT NULL,
	"payment_failures" integer DEFAULT 0 NOT NULL,
	"payment_due_at" timestamp (3) with time zone,
	"disputed_at" timestamp (3) with time zone,
	"dispute_reason" text DEFAULT '' NOT NULL,
	"dispute_outcome" text,
	"dispute_note" text DEFAULT '' NOT NULL,
	"resolved_at" timestamp (3) with time zone,
	CONSTRAINT "bookings_split_check" CHECK (least(refund_cents, kept_fee_cents, provider_cents) >= 0
        and (charged_cents = 0 or refund_cents + kept_fee_cents + provider_cents = charged_cents))
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"booking_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"cents" integer NOT NULL,
	"ref" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ledger_entries_booking_id_kind_pk" PRIMARY KEY("booking_id","kind"),
	CONSTRAINT "ledger_entries_cents_check" CHECK (cents > 0)
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"booking_id" uuid PRIMARY KEY NOT NULL,
	"author_id" uuid NOT NULL,
	"provider_id" uuid NOT NULL,
	"stars" integer NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"thread_id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"version" integer NOT NULL,
	"body" text,
	"photo_url" text,
	"flagged_contact" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"edited_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "thread_members" (
	"thread_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"peer_id" uuid NOT NULL,
	"read_seq" integer DEFAULT 0 NOT NULL,
	"unread_count" integer DEFAULT 0 NOT NULL,
	"listed_at" timestamp (3) with time zone,
	CONSTRAINT "thread_members_pkey" PRIMARY KEY("thread_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "threads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"low_id" uuid NOT NULL,
	"high_id" uuid NOT NULL,
	"last_seq" integer DEFAULT 0 NOT NULL,
	"version" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "threads_pair_check" CHECK (low_id < high_id)
);
--> statement-breakpoint
CREATE TABLE "dogs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"client_id" uuid,
	"name" text NOT NULL,
	"breed" text NOT NULL,
	"birth_date" date,
	"photo_url" text,
	"notes" text DEFAULT '' NOT NULL,
	"size" text,
	"temperament" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"used" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "place_cells" (
	"level" smallint NOT NULL,
	"kind" text NOT NULL,
	"x" integer NOT NULL,
	"y" integer NOT NULL,
	"fenced" boolean NOT NULL,
	"water" boolean NOT NULL,
	"places" integer NOT NULL,
	"lat_sum" bigint NOT NULL,
	"lng_sum" bigint NOT NULL,
	CONSTRAINT "place_cells_pkey" PRIMARY KEY("level","kind","x","y","fenced","water")
);
--> statement-breakpoint
CREATE TABLE "signing_keys" (
	"name" text PRIMARY KEY NOT NULL,
	"secret" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid,
	"type" text NOT NULL,
	"state" text NOT NULL,
	"bytes" integer NOT NULL,
	"duration_s" integer,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"has_thumb" boolean NOT NULL,
	"delete_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"actor_id" uuid,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"target" jsonb NOT NULL,
	"once_key" text,
	"read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "check_ins" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"dog_id" uuid NOT NULL,
	"place_id" text NOT NULL,
	"client_id" uuid NOT NULL,
	"audience" text NOT NULL,
	"visit_id" uuid NOT NULL,
	"arrived_at" timestamp (3) with time zone NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone,
	"renewed" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "park_states" (
	"place_id" text PRIMARY KEY NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"count" integer NOT NULL,
	"version" integer NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "saved_parks" (
	"user_id" uuid NOT NULL,
	"place_id" text NOT NULL,
	"favourite" boolean DEFAULT false NOT NULL,
	"alert_when_quiet" boolean DEFAULT false NOT NULL,
	"alert_on_friend" boolean DEFAULT false NOT NULL,
	CONSTRAINT "saved_parks_pkey" PRIMARY KEY("user_id","place_id")
);
--> statement-breakpoint
CREATE TABLE "usual_weeks" (
	"place_id" text PRIMARY KEY NOT NULL,
	"days" jsonb,
	"computed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_pkey" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "follows" (
	"follower_id" uuid NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"dog_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "follows_pkey" PRIMARY KEY("follower_id","target_id")
);
--> statement-breakpoint
CREATE TABLE "loaded_cities" (
	"digest" text PRIMARY KEY NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "place_words" (
	"word" text PRIMARY KEY NOT NULL,
	"uses" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "places" (
	"id" text PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"name" text NOT NULL,
	"address" text DEFAULT '' NOT NULL,
	"city" text DEFAULT '' NOT NULL,
	"state" text DEFAULT '' NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"outline" jsonb,
	"rating" real,
	"hours_json" jsonb,
	"fenced" boolean,
	"water" boolean,
	"claimed" boolean DEFAULT false NOT NULL,
	"added_by" uuid,
	"added_at" timestamp (3) with time zone,
	"cached_at" timestamp (3) with time zone NOT NULL,
	"time_zone" text NOT NULL,
	"name_key" text NOT NULL,
	"words" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "comments_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"post_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"body" text NOT NULL,
	"edited" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "likes" (
	"post_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "likes_pkey" PRIMARY KEY("post_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "posts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "posts_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"author_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"dog_id" uuid,
	"place_id" text,
	"visit_status" text,
	"audience" text,
	"check_in_id" uuid,
	"caption" text NOT NULL,
	"media" jsonb NOT NULL,
	"edited" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stories" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "stories_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"author_id" uuid NOT NULL,
	"dog_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"media" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "story_views" (
	"story_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "story_views_pkey" PRIMARY KEY("story_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "founder_counter" (
	"single" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"issued" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"period_end" timestamp (3) with time zone NOT NULL,
	"renews" boolean NOT NULL,
	"founder_no" integer
);
--> statement-breakpoint
CREATE TABLE "support_tickets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"subject" text NOT NULL,
	"message" text NOT NULL,
	"priority" boolean NOT NULL,
	"state" text DEFAULT 'open' NOT NULL,
	"reply" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"resolved_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "provider_profiles" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"services" text[] NOT NULL,
	"rates" jsonb NOT NULL,
	"packages" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"specialties" text[] DEFAULT '{}' NOT NULL,
	"about" text DEFAULT '' NOT NULL,
	"radius_km" integer NOT NULL,
	"documents" text[] DEFAULT '{}' NOT NULL,
	"verification" text DEFAULT 'draft' NOT NULL,
	"verified" boolean GENERATED ALWAYS AS (verification = 'verified') STORED NOT NULL,
	"rejection_reason" text,
	"verification_changed_at" timestamp (3) with time zone NOT NULL,
	"payout_account_id" text
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"excerpt" text NOT NULL,
	"photo_url" text,
	"state" text DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"resolved_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "lost_reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"poster_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"type" text NOT NULL,
	"dog_name" text,
	"breed" text NOT NULL,
	"description" text NOT NULL,
	"photos" text[] NOT NULL,
	"last_seen_lat" double precision NOT NULL,
	"last_seen_lng" double precision NOT NULL,
	"last_seen_at" timestamp (3) with time zone NOT NULL,
	"state" text DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"closes_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "admin_actions" ADD CONSTRAINT "admin_actions_admin_id_users_id_fk" FOREIGN KEY ("admin_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kept_parks" ADD CONSTRAINT "kept_parks_place_id_places_id_fk" FOREIGN KEY ("place_id") REFERENCES "public"."places"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listing_claims" ADD CONSTRAINT "listing_claims_place_id_places_id_fk" FOREIGN KEY ("place_id") REFERENCES "public"."places"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reset_links" ADD CONSTRAINT "reset_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assistant_messages" ADD CONSTRAINT "assistant_messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assistant_messages" ADD CONSTRAINT "assistant_messages_dog_id_dogs_id_fk" FOREIGN KEY ("dog_id") REFERENCES "public"."dogs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assistant_usage" ADD CONSTRAINT "assistant_usage_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_slots" ADD CONSTRAINT "booking_slots_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_slots" ADD CONSTRAINT "booking_slots_provider_id_users_id_fk" FOREIGN KEY ("provider_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_provider_id_users_id_fk" FOREIGN KEY ("provider_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_dog_id_dogs_id_fk" FOREIGN KEY ("dog_id") REFERENCES "public"."dogs"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_provider_id_users_id_fk" FOREIGN KEY ("provider_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_members" ADD CONSTRAINT "thread_members_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_low_id_users_id_fk" FOREIGN KEY ("low_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_high_id_users_id_fk" FOREIGN KEY ("high_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dogs" ADD CONSTRAINT "dogs_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_ins" ADD CONSTRAINT "check_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_ins" ADD CONSTRAINT "check_ins_dog_id_dogs_id_fk" FOREIGN KEY ("dog_id") REFERENCES "public"."dogs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_ins" ADD CONSTRAINT "check_ins_place_id_places_id_fk" FOREIGN KEY ("place_id") REFERENCES "public"."places"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "park_states" ADD CONSTRAINT "park_states_place_id_places_id_fk" FOREIGN KEY ("place_id") REFERENCES "public"."places"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_parks" ADD CONSTRAINT "saved_parks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_parks" ADD CONSTRAINT "saved_parks_place_id_places_id_fk" FOREIGN KEY ("place_id") REFERENCES "public"."places"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "usual_weeks" ADD CONSTRAINT "usual_weeks_place_id_places_id_fk" FOREIGN KEY ("place_id") REFERENCES "public"."places"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_follower_id_users_id_fk" FOREIGN KEY ("follower_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_dog_id_dogs_id_fk" FOREIGN KEY ("dog_id") REFERENCES "public"."dogs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "places" ADD CONSTRAINT "places_added_by_users_id_fk" FOREIGN KEY ("added_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "likes" ADD CONSTRAINT "likes_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "likes" ADD CONSTRAINT "likes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_dog_id_dogs_id_fk" FOREIGN KEY ("dog_id") REFERENCES "public"."dogs"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_place_id_places_id_fk" FOREIGN KEY ("place_id") REFERENCES "public"."places"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_check_in_id_check_ins_id_fk" FOREIGN KEY ("check_in_id") REFERENCES "public"."check_ins"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stories" ADD CONSTRAINT "stories_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stories" ADD CONSTRAINT "stories_dog_id_dogs_id_fk" FOREIGN KEY ("dog_id") REFERENCES "public"."dogs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "story_views" ADD CONSTRAINT "story_views_story_id_stories_id_fk" FOREIGN KEY ("story_id") REFERENCES "public"."stories"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "story_views" ADD CONSTRAINT "story_views_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "support_tickets" ADD CONSTRAINT "support_tickets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "provider_profiles" ADD CONSTRAINT "provider_profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lost_reports" ADD CONSTRAINT "lost_reports_poster_id_users_id_fk" FOREIGN KEY ("poster_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_home_index" ON "users" USING btree ("home_lat","home_lng","id");--> statement-breakpoint
CREATE INDEX "users_created_index" ON "users" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "users_name_index" ON "users" USING gin ("display_name" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "users_closed_index" ON "users" USING btree ("closed_at") WHERE closed_at is not null;--> statement-breakpoint
CREATE INDEX "admin_actions_time_index" ON "admin_actions" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "admin_actions_admin_index" ON "admin_actions" USING btree ("admin_id");--> statement-breakpoint
CREATE INDEX "admin_actions_target_index" ON "admin_actions" USING btree ("target_id");--> statement-breakpoint
CREATE UNIQUE INDEX "listing_claims_client_index" ON "listing_claims" USING btree ("place_id","client_id");--> statement-breakpoint
CREATE UNIQUE INDEX "listing_claims_approved_index" ON "listing_claims" USING btree ("place_id") WHERE status = 'approved';--> statement-breakpoint
CREATE INDEX "listing_claims_status_index" ON "listing_claims" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "assistant_messages_user_index" ON "assistant_messages" USING btree ("user_id","seq");--> statement-breakpoint
CREATE INDEX "assistant_messages_dog_index" ON "assistant_messages" USING btree ("dog_id");--> statement-breakpoint
CREATE UNIQUE INDEX "assistant_messages_client_index" ON "assistant_messages" USING btree ("user_id","client_id");--> statement-breakpoint
CREATE INDEX "booking_slots_booking_index" ON "booking_slots" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "booking_slots_provider_index" ON "booking_slots" USING btree ("provider_id");--> statement-breakpoint
CREATE UNIQUE INDEX "bookings_client_index" ON "bookings" USING btree ("owner_id","client_id");--> statement-breakpoint
CREATE INDEX "bookings_owner_index" ON "bookings" USING btree ("owner_id","state","start");--> statement-breakpoint
CREATE INDEX "bookings_provider_index" ON "bookings" USING btree ("provider_id","state","start");--> statement-breakpoint
CREATE INDEX "bookings_dog_index" ON "bookings" USING btree ("dog_id");--> statement-breakpoint
CREATE INDEX "bookings_due_index" ON "bookings" USING btree ("due_at") WHERE due_at is not null;--> statement-breakpoint
CREATE INDEX "bookings_payment_due_index" ON "bookings" USING btree ("payment_due_at") WHERE payment_due_at is not null;--> statement-breakpoint
CREATE INDEX "bookings_dispute_index" ON "bookings" USING btree ("disputed_at","id") WHERE disputed_at is not null;--> statement-breakpoint
CREATE INDEX "reviews_provider_index" ON "reviews" USING btree ("provider_id","created_at","booking_id");--> statement-breakpoint
CREATE INDEX "reviews_author_index" ON "reviews" USING btree ("author_id");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_seq_index" ON "messages" USING btree ("thread_id","seq");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_client_index" ON "messages" USING btree ("sender_id","client_id");--> statement-breakpoint
CREATE INDEX "messages_deleted_photo_index" ON "messages" USING btree ("id") WHERE deleted_at is not null and photo_url is not null;--> statement-breakpoint
CREATE INDEX "thread_members_inbox_index" ON "thread_members" USING btree ("user_id","listed_at","thread_id");--> statement-breakpoint
CREATE UNIQUE INDEX "threads_pair_index" ON "threads" USING btree ("low_id","high_id");--> statement-breakpoint
CREATE INDEX "threads_high_index" ON "threads" USING btree ("high_id");--> statement-breakpoint
CREATE UNIQUE INDEX "dogs_owner_client_index" ON "dogs" USING btree ("owner_id","client_id");--> statement-breakpoint
CREATE INDEX "dogs_name_index" ON "dogs" USING gin ("name" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "dogs_breed_index" ON "dogs" USING gin ("breed" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "uploads_owner_index" ON "uploads" USING btree ("owner_id","state");--> statement-breakpoint
CREATE INDEX "uploads_delete_index" ON "uploads" USING btree ("delete_at") WHERE "uploads"."delete_at" is not null;--> statement-breakpoint
CREATE INDEX "notifications_user_index" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_actor_index" ON "notifications" USING btree ("actor_id");--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_once_index" ON "notifications" USING btree ("once_key","user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "check_ins_one_active_index" ON "check_ins" USING btree ("dog_id") WHERE ended_at is null;--> statement-breakpoint
CREATE UNIQUE INDEX "check_ins_client_index" ON "check_ins" USING btree ("user_id","client_id","dog_id");--> statement-breakpoint
CREATE INDEX "check_ins_due_index" ON "check_ins" USING btree ("ends_at") WHERE ended_at is null;--> statement-breakpoint
CREATE INDEX "check_ins_roster_index" ON "check_ins" USING btree ("place_id") WHERE ended_at is null;--> statement-breakpoint
CREATE INDEX "check_ins_place_index" ON "check_ins" USING btree ("place_id","started_at");--> statement-breakpoint
CREATE INDEX "check_ins_visit_index" ON "check_ins" USING btree ("visit_id");--> statement-breakpoint
CREATE INDEX "check_ins_dog_index" ON "check_ins" USING btree ("dog_id","started_at");--> statement-breakpoint
CREATE INDEX "park_states_position_index" ON "park_states" USING btree ("lat","lng");--> statement-breakpoint
CREATE INDEX "saved_parks_place_index" ON "saved_parks" USING btree ("place_id");--> statement-breakpoint
CREATE INDEX "saved_parks_waiting_index" ON "saved_parks" USING btree ("place_id") WHERE alert_when_quiet;--> statement-breakpoint
CREATE INDEX "blocks_blocked_index" ON "blocks" USING btree ("blocked_id","blocker_id");--> statement-breakpoint
CREATE INDEX "follows_owner_index" ON "follows" USING btree ("owner_id","follower_id");--> statement-breakpoint
CREATE INDEX "follows_target_index" ON "follows" USING btree ("target_id","created_at");--> statement-breakpoint
CREATE INDEX "follows_dog_index" ON "follows" USING btree ("dog_id");--> statement-breakpoint
CREATE INDEX "place_words_prefix_index" ON "place_words" USING btree ("word" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "places_nearest_index" ON "places" USING gist (globe_point(lat, lng),"kind");--> statement-breakpoint
CREATE INDEX "places_fenced_index" ON "places" USING gist (globe_point(lat, lng)) WHERE fenced;--> statement-breakpoint
CREATE INDEX "places_water_index" ON "places" USING gist (globe_point(lat, lng)) WHERE water;--> statement-breakpoint
CREATE INDEX "places_area_index" ON "places" USING btree ("kind","lat","lng");--> statement-breakpoint
CREATE INDEX "places_namesake_index" ON "places" USING btree ("name_key","lat","lng");--> statement-breakpoint
CREATE INDEX "places_words_index" ON "places" USING gin ("words") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "places_added_by_index" ON "places" USING btree ("added_by") WHERE added_by is not null;--> statement-breakpoint
CREATE INDEX "places_added_at_index" ON "places" USING btree ("added_at","id") WHERE added_at is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "comments_client_index" ON "comments" USING btree ("author_id","client_id");--> statement-breakpoint
CREATE INDEX "comments_post_index" ON "comments" USING btree ("post_id","seq");--> statement-breakpoint
CREATE INDEX "likes_user_index" ON "likes" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "posts_client_index" ON "posts" USING btree ("client_id","author_id");--> statement-breakpoint
CREATE INDEX "posts_author_index" ON "posts" USING btree ("author_id","seq");--> statement-breakpoint
CREATE INDEX "posts_dog_index" ON "posts" USING btree ("dog_id","seq");--> statement-breakpoint
CREATE INDEX "posts_place_index" ON "posts" USING btree ("place_id","created_at") WHERE place_id is not null;--> statement-breakpoint
CREATE INDEX "posts_check_in_index" ON "posts" USING btree ("check_in_id") WHERE check_in_id is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "stories_client_index" ON "stories" USING btree ("author_id","client_id");--> statement-breakpoint
CREATE INDEX "stories_dog_index" ON "stories" USING btree ("dog_id");--> statement-breakpoint
CREATE INDEX "stories_expiry_index" ON "stories" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "story_views_user_index" ON "story_views" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscriptions_due_index" ON "subscriptions" USING btree ("period_end") WHERE renews;--> statement-breakpoint
CREATE UNIQUE INDEX "support_tickets_client_index" ON "support_tickets" USING btree ("user_id","client_id");--> statement-breakpoint
CREATE INDEX "support_tickets_state_index" ON "support_tickets" USING btree ("state","created_at","id");--> statement-breakpoint
CREATE INDEX "provider_profiles_verification_index" ON "provider_profiles" USING btree ("verification","verification_changed_at","user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_open_index" ON "reports" USING btree ("target_id","reporter_id") WHERE state = 'open';--> statement-breakpoint
CREATE INDEX "reports_state_index" ON "reports" USING btree ("state","created_at","id");--> statement-breakpoint
CREATE INDEX "reports_reporter_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_author_index" ON "reports" USING btree ("author_id");--> statement-breakpoint
CREATE UNIQUE INDEX "lost_reports_client_index" ON "lost_reports" USING btree ("poster_id","client_id");--> statement-breakpoint
CREATE INDEX "lost_reports_board_index" ON "lost_reports" USING btree ("last_seen_lat","last_seen_lng") WHERE state = 'open';--> statement-breakpoint
CREATE INDEX "lost_reports_due_index" ON "lost_reports" USING btree ("closes_at") WHERE state = 'open';