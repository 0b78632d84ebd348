-- Up Migration
CREATE TABLE purchases (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  transaction_id text NOT NULL UNIQUE,
  email_salt bytea NOT NULL,
  -- HMAC-SHA-256, keyed by email_salt, of the SHA-256 of the trimmed, lower-case email.
  email_hash bytea NOT NULL,
  restore_code text NOT NULL UNIQUE CHECK (char_length(restore_code) = 12),
  status text NOT NULL DEFAULT 'settled' CHECK (status IN ('settled', 'refunded')),
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE exchange_rate_sets (
  as_of date PRIMARY KEY,
  -- Units of each currency per one CAD, by ISO 4217 code.
  rates jsonb NOT NULL
);

-- Down Migration
DROP TABLE exchange_rate_sets;
DROP TABLE purchases;
