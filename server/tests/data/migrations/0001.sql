INSERT INTO facilities (id, name, type, time_zone, last_revision)
VALUES (md5('facility')::uuid, 'PMB Melati', 'pmb', 'Asia/Jakarta', 0),
       (md5('former facility')::uuid, 'PMB Mawar', 'pmb', 'Asia/Jakarta', 0);

INSERT INTO users (id, role, name, email, language, facility_id, can_manage_facility, is_active)
VALUES (md5('midwife')::uuid, 'midwife', 'Ayu Lestari', 'ayu@example.com', 'id',
        md5('facility')::uuid, true, true);

INSERT INTO former_memberships (facility_id, user_id, name, role)
VALUES (md5('former facility')::uuid, md5('midwife')::uuid, 'Ayu', 'midwife');

INSERT INTO refresh_tokens (token_hash, sign_in_id, user_id, token_version, expires_at)
VALUES (encode(sha256('stored-token'), 'hex'), gen_random_uuid(), md5('midwife')::uuid, 0,
        now() + '90 days');

INSERT INTO verifications (id, purpose, destination, attempt_count, expires_at)
VALUES (gen_random_uuid(), 'password_reset', 'ayu@example.com', 0, now());

INSERT INTO rate_limit_events (id, key, expires_at) VALUES (gen_random_uuid(), 'key', now());

INSERT INTO invitations (id, created_by, facility_id, role, destination, expires_at)
VALUES (gen_random_uuid(), md5('midwife')::uuid, md5('facility')::uuid, 'admin',
        'ratna@example.com', now());

INSERT INTO outbox_messages (id, destination, subject, text, expires_at)
VALUES (gen_random_uuid(), 'ayu@example.com', 'Kabar', 'Ada jawaban', now());

INSERT INTO audit_events (action, user_id) VALUES ('auth.sign_in', md5('midwife')::uuid);
