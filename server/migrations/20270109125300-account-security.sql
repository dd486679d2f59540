-- two_step_counter is the time step of the last accepted code, so that a code works once.
ALTER TABLE users
  ADD encrypted_two_step_secret text,
  ADD two_step_counter integer,
  ADD recovery_code_hashes text[] NOT NULL DEFAULT '{}';

-- A row replaces the user's two-step columns when a code from its secret confirms it.
CREATE TABLE two_step_setups (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  encrypted_secret text NOT NULL,
  recovery_code_hashes text[] NOT NULL,
  expires_at timestamptz(3) NOT NULL
);

ALTER TABLE workspaces ADD requires_two_step boolean NOT NULL DEFAULT false;

ALTER TABLE sessions ADD device_name text;

-- The address that a change_email code was sent to.
ALTER TABLE verification_codes ADD email text;

-- Codes that anyone can request for an address.
CREATE TABLE public_codes (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  purpose text NOT NULL,
  encrypted_code text NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, purpose)
);

-- Keyed hashes of the devices and networks from which a user has signed in.
CREATE TABLE known_clients (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  client_hash text NOT NULL,
  signed_in_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, client_hash)
);
