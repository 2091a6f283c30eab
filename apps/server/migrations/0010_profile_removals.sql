CREATE TABLE "profile_removals" (
	"person_id" uuid NOT NULL,
	"hash" text NOT NULL,
	"kept_until" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "profile_removals_person_id_hash_pk" PRIMARY KEY("person_id","hash")
);
