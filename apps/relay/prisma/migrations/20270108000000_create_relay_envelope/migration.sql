CREATE TABLE "RelayEnvelope" (
    "groupId" UUID NOT NULL,
    "seq" BIGINT NOT NULL,
    "deviceId" UUID NOT NULL,
    "nonce" TEXT NOT NULL,
    "ciphertext" TEXT NOT NULL,
    "createdAt" TIMESTAMPTZ(3) NOT NULL DEFAULT CURRENT_TIMESTAMP,

    CONSTRAINT "RelayEnvelope_pkey" PRIMARY KEY ("groupId","seq")
);

-- PostgreSQL cannot compress ciphertext, so it should not try.
ALTER TABLE "RelayEnvelope" ALTER COLUMN "ciphertext" SET STORAGE EXTERNAL;

-- Serializes a group's writes until the transaction ends. Without it, an append that races a
-- delete leaves a row behind.
CREATE FUNCTION lock_group(group_id UUID) RETURNS VOID LANGUAGE sql AS $$
    SELECT pg_advisory_xact_lock(uuid_hash_extended(group_id, 0));
$$;

-- Locks, checks and inserts in one round trip. The head is read from a snapshot taken after the
-- lock, which a single SQL statement cannot do.
CREATE FUNCTION append_envelope(
    group_id UUID, new_seq BIGINT, device_id UUID, new_nonce TEXT, new_ciphertext TEXT,
    event_channel TEXT, event_payload TEXT
) RETURNS TEXT LANGUAGE plpgsql AS $$
DECLARE
    next_seq BIGINT;
BEGIN
    PERFORM lock_group(group_id);

    SELECT coalesce(max("seq"), 0) + 1 INTO next_seq FROM "RelayEnvelope" WHERE "groupId" = group_id;
    IF new_seq < next_seq THEN RETURN 'seqConflict'; END IF;
    IF new_seq > next_seq THEN RETURN 'cursorBeyondHead'; END IF;

    INSERT INTO "RelayEnvelope" ("groupId", "seq", "deviceId", "nonce", "ciphertext")
    VALUES (group_id, new_seq, device_id, new_nonce, new_ciphertext);
    PERFORM pg_notify(event_channel, event_payload);
    RETURN 'appended';
END;
$$;
