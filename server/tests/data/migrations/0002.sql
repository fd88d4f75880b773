INSERT INTO records (id, record_type, revision, content, facility_id, patient_id, field_updates,
                     created_by, created_at, updated_by, updated_at)
SELECT md5(record_type)::uuid, record_type, revision, content, md5('facility')::uuid,
       md5('patient')::uuid, '{}', md5('midwife')::uuid, now(), md5('midwife')::uuid, now()
FROM (VALUES
    ('patient', 1, jsonb_build_object(
        'name', 'Siti Aminah', 'nik', '3204015005990001', 'dob', '1999-05-10', 'archived', false)),
    ('pregnancy', 2, jsonb_build_object(
        'patientId', md5('patient')::uuid, 'registeredOn', '2026-08-01', 'lmp', '2026-03-25',
        'gravida', 2, 'para', 1, 'abortus', 0, 'hasPreviousCaesarean', false))
) AS contents (record_type, revision, content);

UPDATE records SET owner_id = created_by WHERE record_type = 'patient';
UPDATE facilities SET last_revision = 2 WHERE id = md5('facility')::uuid;

INSERT INTO record_aliases (facility_id, id, target_id)
VALUES (md5('facility')::uuid, gen_random_uuid(), md5('patient')::uuid);

INSERT INTO applied_operations (facility_id, id, record_id)
VALUES (md5('facility')::uuid, gen_random_uuid(), md5('patient')::uuid);
