CREATE TABLE log_entries (
  -- SHA-256 of the installation's bearer token, in hexadecimal.
  installation_hash text NOT NULL,
  id uuid NOT NULL,
  -- The phone's clock, which can be wrong. Retention uses received_at.
  logged_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL DEFAULT now(),
  level text NOT NULL,
  event_name text NOT NULL,
  app_version text,
  device_model text,
  os text,
  fields jsonb NOT NULL,
  PRIMARY KEY (installation_hash, id)
);

CREATE INDEX log_entries_received_at ON log_entries (received_at);
