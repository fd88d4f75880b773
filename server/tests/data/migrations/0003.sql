INSERT INTO ctg_sessions (id, facility_id, midwife_id, patient_id, pregnancy_id, consultation_id,
                          is_shared_with_facility, device_serial, started_at, duration_sec,
                          signal_loss_percent, baseline_bpm, fhr, toco, baseline_series_bpm,
                          decelerations, accelerations)
VALUES (md5('ctg')::uuid, md5('facility')::uuid, md5('midwife')::uuid, md5('patient')::uuid,
        md5('pregnancy')::uuid, md5('consultation')::uuid, true, 'CTG-0001', now(), 1, 0, 140,
        '[140]', '[10]', '[140]', '[]', '[]');

INSERT INTO consultations (id, ctg_id, facility_id, patient_id, pregnancy_id, midwife_id, status,
                           question, summary, sequence_number, created_at, updated_at)
SELECT consultation_id, id, facility_id, patient_id, pregnancy_id, midwife_id, 'open',
       'Perlu dirujuk?', '{"gaDays": 290, "labour": null, "isHighRisk": false}', 1, now(), now()
FROM ctg_sessions;

INSERT INTO consultation_messages (id, consultation_id, sequence_number, sender_id, sender_role,
                                   text, sent_at)
SELECT gen_random_uuid(), id, 1, midwife_id, 'midwife', 'Ketuban utuh.', now() FROM consultations;

INSERT INTO consultation_read_marks (user_id, consultation_id, sequence_number)
SELECT midwife_id, id, 1 FROM consultations;
