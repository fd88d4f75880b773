export interface paths {
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Check Liveness
         * @description Succeeds while the process serves requests.
         */
        get: operations["checkLiveness"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/ready": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Check Readiness
         * @description Succeeds while the database answers.
         */
        get: operations["checkReadiness"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/register": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Register Account
         * @description Sends a code for `/auth/verify`. Field error: `invalid_invitation`.
         */
        post: operations["registerAccount"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Request Sign In Code
         * @description Sends a code for `/auth/verify`. Errors: `resend_too_soon`, `too_many_codes`.
         */
        post: operations["requestSignInCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Verify Code
         * @description Errors: `code_incorrect`, `code_expired`, `code_exhausted`, `access_removed`.
         */
        post: operations["verifyCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/login": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Sign In With Password
         * @description Errors: `invalid_credentials`, `too_many_attempts`, `access_removed`.
         */
        post: operations["signInWithPassword"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Refresh Tokens
         * @description Errors: `invalid_token`, `access_removed`.
         */
        post: operations["refreshTokens"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/logout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** End Sign In */
        post: operations["endSignIn"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password-reset": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Request Password Reset
         * @description Sends a code for `/auth/password-reset/confirm`.
         */
        post: operations["requestPasswordReset"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password-reset/confirm": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Confirm Password Reset
         * @description Ends every sign-in and starts a new one. The errors are those of `/auth/verify`.
         */
        post: operations["confirmPasswordReset"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Account */
        get: operations["getAccount"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Update Profile */
        patch: operations["updateProfile"];
        trace?: never;
    };
    "/me/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Change Password
         * @description Ends every sign-in and starts a new one. Field error: `wrong_password`.
         */
        post: operations["changePassword"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/facility": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Facility */
        get: operations["getFacility"];
        /** Update Facility */
        put: operations["updateFacility"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/facility/members": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Facility Members */
        get: operations["listFacilityMembers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/facility/members/{member_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /**
         * Remove Member
         * @description Ends the member's access and gives her patients and planned visits to `successorId`.
         *
         *     A midwife needs a successor unless she is the last one. Repeating the request for a former
         *     member transfers the patients that she still owns. Error: `cannot_remove_self`.
         */
        delete: operations["removeMember"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invitations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Invitations */
        get: operations["listInvitations"];
        put?: never;
        /**
         * Create Invitation
         * @description Sends or resends an invitation code. Errors: `already_member`, `too_many_invitations`.
         */
        post: operations["createInvitation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invitations/{invitation_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Revoke Invitation */
        delete: operations["revokeInvitation"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invitations/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Accept Invitation
         * @description Moves the caller to the inviting facility, ends every sign-in and starts a new one.
         *
         *     Error: `facility_not_empty`. Field error: `invalid_invitation`.
         */
        post: operations["acceptInvitation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download Records */
        get: operations["downloadRecords"];
        put?: never;
        /** Upload Operations */
        post: operations["uploadOperations"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/patients/search": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Search Patients
         * @description The query is in the body, because URLs are logged and must hold no patient data.
         */
        post: operations["searchPatients"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/patients": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Patient */
        post: operations["createPatient"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/patients/{patient_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Patient */
        get: operations["getPatient"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Update Patient */
        patch: operations["updatePatient"];
        trace?: never;
    };
    "/patients/{patient_id}/owner": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Update Patient Owner */
        put: operations["updatePatientOwner"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/patients/{patient_id}/pregnancies": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Pregnancies */
        get: operations["listPregnancies"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/pregnancies": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Pregnancy */
        post: operations["createPregnancy"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/pregnancies/{pregnancy_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Pregnancy */
        get: operations["getPregnancy"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Update Pregnancy */
        patch: operations["updatePregnancy"];
        trace?: never;
    };
    "/pregnancies/{pregnancy_id}/sessions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Sessions */
        get: operations["listSessions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Session */
        post: operations["createSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{session_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Session */
        get: operations["getSession"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Update Session */
        patch: operations["updateSession"];
        trace?: never;
    };
    "/risk-factors": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Risk Catalogue */
        get: operations["getRiskCatalogue"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/pregnancies/{pregnancy_id}/risks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Pregnancy Risks */
        get: operations["getPregnancyRisks"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/pregnancies/{pregnancy_id}/manual-risks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Manual Risks */
        get: operations["listManualRisks"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/manual-risks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Manual Risk */
        post: operations["createManualRisk"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/manual-risks/{manual_risk_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Update Manual Risk */
        patch: operations["updateManualRisk"];
        trace?: never;
    };
    "/pregnancies/{pregnancy_id}/visits": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Visits */
        get: operations["listVisits"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/visits": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Visit */
        post: operations["createVisit"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/visits/{visit_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Visit */
        get: operations["getVisit"];
        put?: never;
        post?: never;
        /**
         * Delete Visit
         * @description Set `deletedAt` on a planned visit. The row remains, so that the deletion syncs.
         */
        delete: operations["deleteVisit"];
        options?: never;
        head?: never;
        /** Update Visit */
        patch: operations["updateVisit"];
        trace?: never;
    };
    "/pregnancies/{pregnancy_id}/referrals": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Referrals */
        get: operations["listReferrals"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/referrals": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Referral */
        post: operations["createReferral"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/referrals/{referral_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Update Referral */
        patch: operations["updateReferral"];
        trace?: never;
    };
    "/ctg": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Ctgs */
        get: operations["listCtgs"];
        put?: never;
        /** Upload Ctg */
        post: operations["uploadCtg"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/ctg/{ctg_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Ctg */
        get: operations["getCtg"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Update Ctg Link */
        patch: operations["updateCtgLink"];
        trace?: never;
    };
    "/consultations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Consultations */
        get: operations["listConsultations"];
        put?: never;
        /** Request Consultation */
        post: operations["requestConsultation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/consultations/queue": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Queue */
        get: operations["listQueue"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/consultations/{consultation_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Consultation */
        get: operations["getConsultation"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/consultations/{consultation_id}/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Send Message */
        post: operations["sendMessage"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/consultations/{consultation_id}/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark Consultation Read */
        post: operations["markConsultationRead"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/consultations/{consultation_id}/claim": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Claim Consultation */
        post: operations["claimConsultation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/consultations/{consultation_id}/release": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Release Consultation */
        post: operations["releaseConsultation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/consultations/{consultation_id}/answer": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Answer Consultation */
        post: operations["answerConsultation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/consultations/{consultation_id}/close": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Close Consultation */
        post: operations["closeConsultation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/consultations/{consultation_id}/withdraw": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Withdraw Consultation */
        post: operations["withdrawConsultation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** Account */
        Account: {
            user: components["schemas"]["UserResponse"];
            facility: components["schemas"]["FacilityResponse"] | null;
            /** Members */
            members: components["schemas"]["Member"][];
        };
        /** ActiveRisk */
        ActiveRisk: {
            /** Code */
            code: string;
            /**
             * Source
             * @enum {string}
             */
            source: "auto" | "manual";
            /** Triggervalue */
            triggerValue: string | null;
            /**
             * Detectedat
             * Format: date-time
             */
            detectedAt: string;
        };
        /** Amendment */
        Amendment: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Authorid
             * Format: uuid
             */
            authorId: string;
            /**
             * Amendedat
             * Format: date-time
             */
            amendedAt: string;
            /** Reason */
            reason?: string | null;
            /** Changes */
            changes: components["schemas"]["FieldChange"][];
        };
        /** AncFields */
        AncFields: {
            /** Fhrbpm */
            fhrBpm?: number | null;
            /** Secondfetusfhrbpm */
            secondFetusFhrBpm?: number | null;
            /** Isfhrnotheard */
            isFhrNotHeard?: boolean | null;
            /** Presentation */
            presentation?: ("cephalic" | "breech" | "transverse") | null;
            /** Bpsys */
            bpSys?: number | null;
            /** Bpdia */
            bpDia?: number | null;
            /** Pulsebpm */
            pulseBpm?: number | null;
            /** Temperaturec */
            temperatureC?: number | null;
            /** Weightkg */
            weightKg?: number | null;
            /** Muaccm */
            muacCm?: number | null;
            /** Fundalcm */
            fundalCm?: number | null;
            /** Hbgdl */
            hbGdl?: number | null;
            /** Proteinuria */
            proteinuria?: ("negative" | "trace" | "+1" | "+2" | "+3" | "+4") | null;
            /** Oedema */
            oedema?: boolean | null;
            /** Ttstatus */
            ttStatus?: ("T0" | "T1" | "T2" | "T3" | "T4" | "T5") | null;
            /** Irontabletcount */
            ironTabletCount?: number | null;
            /** Isseenbydoctor */
            isSeenByDoctor?: boolean | null;
            /** Hivresult */
            hivResult?: ("non_reactive" | "reactive") | null;
            /** Syphilisresult */
            syphilisResult?: ("non_reactive" | "reactive") | null;
            /** Hbsagresult */
            hbsagResult?: ("non_reactive" | "reactive") | null;
            /** Dangersigns */
            dangerSigns?: ("bleeding" | "severe_headache" | "blurred_vision" | "convulsions" | "high_fever" | "severe_abdominal_pain" | "severe_vomiting" | "breathlessness" | "leaking_fluid" | "reduced_fetal_movement")[] | null;
            /** Complaints */
            complaints?: string | null;
        };
        /** AncSessionContent */
        AncSessionContent: {
            /**
             * Pregnancyid
             * Format: uuid
             */
            pregnancyId: string;
            /**
             * Date
             * Format: date-time
             * @description The clinical time; for INC, the admission time
             */
            date: string;
            /** Notes */
            notes?: string | null;
            /**
             * Voided
             * @default false
             */
            voided: boolean;
            /**
             * Type
             * @constant
             */
            type: "ANC";
            fields: components["schemas"]["AncFields"];
        };
        /** AppliedResult */
        AppliedResult: {
            /**
             * Status
             * @constant
             */
            status: "applied";
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Record */
            record: components["schemas"]["PatientRecord"] | components["schemas"]["PregnancyRecord"] | components["schemas"]["SessionRecord"] | components["schemas"]["ManualRiskRecord"] | components["schemas"]["VisitRecord"] | components["schemas"]["ReferralRecord"] | components["schemas"]["CtgConclusionRecord"];
        };
        /** Assessment */
        Assessment: {
            /** Edd */
            edd: string | null;
            /** Gadays */
            gaDays: number | null;
            /** Category */
            category: ("preterm" | "term" | "serotinus") | null;
            /**
             * Status
             * @enum {string}
             */
            status: "pregnant" | "intrapartum" | "postnatal" | "closed";
            /** Risks */
            risks: components["schemas"]["ActiveRisk"][];
            /** Ishighrisk */
            isHighRisk: boolean;
        };
        /** BlockedResult */
        BlockedResult: {
            /**
             * Status
             * @constant
             */
            status: "blocked";
            /**
             * Id
             * Format: uuid
             */
            id: string;
        };
        /** BloodPressureFinding */
        BloodPressureFinding: {
            /** Bpsys */
            bpSys: number;
            /** Bpdia */
            bpDia: number | null;
            /**
             * Measuredat
             * Format: date-time
             */
            measuredAt: string;
        };
        /** CodedFinding */
        CodedFinding: {
            /**
             * Value
             * @description A value of the session field of the same name
             */
            value: string;
            /**
             * Measuredat
             * Format: date-time
             */
            measuredAt: string;
        };
        /** ConflictResult */
        ConflictResult: {
            /**
             * Status
             * @constant
             */
            status: "conflict";
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Record */
            record: components["schemas"]["PatientRecord"] | components["schemas"]["PregnancyRecord"] | components["schemas"]["SessionRecord"] | components["schemas"]["ManualRiskRecord"] | components["schemas"]["VisitRecord"] | components["schemas"]["ReferralRecord"] | components["schemas"]["CtgConclusionRecord"];
            /** Conflicts */
            conflicts: components["schemas"]["FieldConflict"][];
        };
        /** ConsultationAnswer */
        ConsultationAnswer: {
            /**
             * Conclusion
             * @enum {string}
             */
            conclusion: "reassuring" | "suspicious" | "pathological";
            /** Advice */
            advice: string;
        };
        /** ConsultationDetail */
        ConsultationDetail: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Status
             * @enum {string}
             */
            status: "open" | "claimed" | "answered" | "closed" | "withdrawn";
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Gadays */
            gaDays: number | null;
            /** Isinlabour */
            isInLabour: boolean;
            /** Ishighrisk */
            isHighRisk: boolean;
            ctg: components["schemas"]["CtgFigures"];
            /**
             * Ctgid
             * Format: uuid
             */
            ctgId: string;
            /**
             * Patientid
             * Format: uuid
             */
            patientId: string;
            /** Patientname */
            patientName: string;
            /**
             * Pregnancyid
             * Format: uuid
             */
            pregnancyId: string;
            midwife: components["schemas"]["Participant"];
            obstetrician: components["schemas"]["Participant"] | null;
            /** Question */
            question: string;
            /** Conclusion */
            conclusion: ("reassuring" | "suspicious" | "pathological") | null;
            /** Advice */
            advice: string | null;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Claimexpiresat
             * @description When a takeover becomes possible
             */
            claimExpiresAt: string | null;
            /** Answeredat */
            answeredAt: string | null;
            /**
             * Closedat
             * @description When it was closed or withdrawn
             */
            closedAt: string | null;
            /**
             * Sequencenumber
             * @description Counts the messages and the answer
             */
            sequenceNumber: number;
            /**
             * Unreadcount
             * @description The caller's unread messages and answer
             * @default 0
             */
            unreadCount: number;
            /** @description Null once withdrawn */
            summary: components["schemas"]["ConsultationSummary"] | null;
            /** Messages */
            messages: components["schemas"]["ConsultationMessage"][];
        };
        /** ConsultationListItem */
        ConsultationListItem: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Status
             * @enum {string}
             */
            status: "open" | "claimed" | "answered" | "closed" | "withdrawn";
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Gadays */
            gaDays: number | null;
            /** Isinlabour */
            isInLabour: boolean;
            /** Ishighrisk */
            isHighRisk: boolean;
            ctg: components["schemas"]["CtgFigures"];
            /**
             * Ctgid
             * Format: uuid
             */
            ctgId: string;
            /**
             * Patientid
             * Format: uuid
             */
            patientId: string;
            /** Patientname */
            patientName: string;
            /**
             * Pregnancyid
             * Format: uuid
             */
            pregnancyId: string;
            midwife: components["schemas"]["Participant"];
            obstetrician: components["schemas"]["Participant"] | null;
            /** Question */
            question: string;
            /** Conclusion */
            conclusion: ("reassuring" | "suspicious" | "pathological") | null;
            /** Advice */
            advice: string | null;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Claimexpiresat
             * @description When a takeover becomes possible
             */
            claimExpiresAt: string | null;
            /** Answeredat */
            answeredAt: string | null;
            /**
             * Closedat
             * @description When it was closed or withdrawn
             */
            closedAt: string | null;
            /**
             * Sequencenumber
             * @description Counts the messages and the answer
             */
            sequenceNumber: number;
            /**
             * Unreadcount
             * @description The caller's unread messages and answer
             * @default 0
             */
            unreadCount: number;
        };
        /** ConsultationMessage */
        ConsultationMessage: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            sender: components["schemas"]["Participant"];
            /**
             * Senderrole
             * @enum {string}
             */
            senderRole: "midwife" | "obstetrician";
            /** Text */
            text: string;
            /**
             * Sentat
             * Format: date-time
             */
            sentAt: string;
        };
        /** ConsultationRequest */
        ConsultationRequest: {
            /**
             * Id
             * Format: uuid
             * @description Allocated by the client, so that a retry creates nothing
             */
            id: string;
            /**
             * Ctgid
             * Format: uuid
             */
            ctgId: string;
            /**
             * Pregnancyid
             * Format: uuid
             * @description The link that the midwife confirmed
             */
            pregnancyId: string;
            /** Question */
            question: string;
            /**
             * Callbackphone
             * @description Replaces the account's phone number in the summary
             */
            callbackPhone?: string | null;
        };
        /**
         * ConsultationSummary
         * @description The pregnancy's record as it stood when the consultation was requested.
         */
        ConsultationSummary: {
            /** Ageyears */
            ageYears: number;
            /** Gravida */
            gravida: number;
            /** Para */
            para: number;
            /** Abortus */
            abortus: number;
            /**
             * Gadays
             * @description At the start of the trace
             */
            gaDays: number | null;
            /** @description Null unless she was admitted in labour */
            labour: components["schemas"]["LabourState"] | null;
            /** Ishighrisk */
            isHighRisk: boolean;
            /** Risks */
            risks: components["schemas"]["ActiveRisk"][];
            /**
             * Dangersigns
             * @description Null if never assessed; empty if none was found
             */
            dangerSigns: (("bleeding" | "severe_headache" | "blurred_vision" | "convulsions" | "high_fever" | "severe_abdominal_pain" | "severe_vomiting" | "breathlessness" | "leaking_fluid" | "reduced_fetal_movement") | ("bleeding" | "convulsions" | "cord_prolapse" | "retained_placenta"))[] | null;
            findings: components["schemas"]["LatestFindings"];
            midwife: components["schemas"]["MidwifeContact"];
        };
        /** CtgConclusionRecord */
        CtgConclusionRecord: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Patientid
             * Format: uuid
             */
            patientId: string;
            /** Revision */
            revision: number;
            /**
             * Createdby
             * Format: uuid
             */
            createdBy: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedby
             * Format: uuid
             */
            updatedBy: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Pregnancyid
             * Format: uuid
             */
            pregnancyId: string;
            /**
             * Consultationid
             * Format: uuid
             */
            consultationId: string;
            /**
             * Ctgid
             * Format: uuid
             */
            ctgId: string;
            /**
             * Recordedat
             * Format: date-time
             */
            recordedAt: string;
            /**
             * Conclusion
             * @enum {string}
             */
            conclusion: "reassuring" | "suspicious" | "pathological";
            /** Advice */
            advice?: string | null;
            /** Obstetricianname */
            obstetricianName: string;
            /**
             * Answeredat
             * Format: date-time
             */
            answeredAt: string;
            /**
             * Iswithdrawn
             * @default false
             */
            isWithdrawn: boolean;
            /**
             * Recordtype
             * @constant
             */
            recordType: "ctgConclusion";
        };
        /** CtgDetail */
        CtgDetail: {
            /**
             * Startedat
             * Format: date-time
             */
            startedAt: string;
            /** Durationsec */
            durationSec: number;
            /** Signallosspercent */
            signalLossPercent: number;
            /** Baselinebpm */
            baselineBpm: number | null;
            /** Variabilitybpm */
            variabilityBpm: number | null;
            /** Decelerationcount */
            decelerationCount: number | null;
            /** Accelerationcount */
            accelerationCount: number | null;
            /** Warnings */
            warnings: ("short_trace" | "signal_loss" | "no_fhr")[];
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Deviceserial */
            deviceSerial: string;
            /**
             * Midwifeid
             * Format: uuid
             */
            midwifeId: string;
            /**
             * Status
             * @enum {string}
             */
            status: "unlinked" | "linked" | "sent";
            /** Patientid */
            patientId: string | null;
            /** Patientname */
            patientName: string | null;
            /** Pregnancyid */
            pregnancyId: string | null;
            /** Consultationid */
            consultationId: string | null;
            /**
             * Fhr
             * @description In bpm, one value a second; null is signal loss
             */
            fhr: (number | null)[];
            /**
             * Toco
             * @description Uterine activity, one value a second
             */
            toco: (number | null)[];
            /**
             * Baselineseriesbpm
             * @description One value a second; empty without FHR
             */
            baselineSeriesBpm: number[];
            /** Decelerations */
            decelerations: components["schemas"]["CtgEvent"][];
            /** Accelerations */
            accelerations: components["schemas"]["CtgEvent"][];
        };
        /** CtgEvent */
        CtgEvent: {
            /** Startsec */
            startSec: number;
            /**
             * Endsec
             * @description Exclusive
             */
            endSec: number;
            /**
             * Amplitudebpm
             * @description The greatest distance from the baseline
             */
            amplitudeBpm: number;
            /** Isprolonged */
            isProlonged: boolean;
        };
        /**
         * CtgFigures
         * @description The automatic estimates of a trace. Those that need an FHR signal are null without one.
         */
        CtgFigures: {
            /**
             * Startedat
             * Format: date-time
             */
            startedAt: string;
            /** Durationsec */
            durationSec: number;
            /** Signallosspercent */
            signalLossPercent: number;
            /** Baselinebpm */
            baselineBpm: number | null;
            /** Variabilitybpm */
            variabilityBpm: number | null;
            /** Decelerationcount */
            decelerationCount: number | null;
            /** Accelerationcount */
            accelerationCount: number | null;
            /** Warnings */
            warnings: ("short_trace" | "signal_loss" | "no_fhr")[];
        };
        /** CtgLink */
        CtgLink: {
            /**
             * Pregnancyid
             * @description Null removes the link
             */
            pregnancyId: string | null;
        };
        /** CtgListItem */
        CtgListItem: {
            /**
             * Startedat
             * Format: date-time
             */
            startedAt: string;
            /** Durationsec */
            durationSec: number;
            /** Signallosspercent */
            signalLossPercent: number;
            /** Baselinebpm */
            baselineBpm: number | null;
            /** Variabilitybpm */
            variabilityBpm: number | null;
            /** Decelerationcount */
            decelerationCount: number | null;
            /** Accelerationcount */
            accelerationCount: number | null;
            /** Warnings */
            warnings: ("short_trace" | "signal_loss" | "no_fhr")[];
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Deviceserial */
            deviceSerial: string;
            /**
             * Midwifeid
             * Format: uuid
             */
            midwifeId: string;
            /**
             * Status
             * @enum {string}
             */
            status: "unlinked" | "linked" | "sent";
            /** Patientid */
            patientId: string | null;
            /** Patientname */
            patientName: string | null;
            /** Pregnancyid */
            pregnancyId: string | null;
            /** Consultationid */
            consultationId: string | null;
        };
        /** CtgUpload */
        CtgUpload: {
            /** Deviceserial */
            deviceSerial: string;
            /**
             * Startedat
             * Format: date-time
             */
            startedAt: string;
            /**
             * File
             * Format: binary
             * @description JSON: {"samples": [{"t": 0, "fhr": 140, "toco": 12}]}
             */
            file: string;
        };
        /** DownloadResponse */
        DownloadResponse: {
            /** Records */
            records: (components["schemas"]["PatientRecord"] | components["schemas"]["PregnancyRecord"] | components["schemas"]["SessionRecord"] | components["schemas"]["ManualRiskRecord"] | components["schemas"]["VisitRecord"] | components["schemas"]["ReferralRecord"] | components["schemas"]["CtgConclusionRecord"])[];
            /** Cursor */
            cursor: string;
            /** Hasmore */
            hasMore: boolean;
            /** Remainingcount */
            remainingCount: number;
            /** Isreset */
            isReset: boolean;
            /**
             * Servertime
             * Format: date-time
             */
            serverTime: string;
        };
        /** ErrorBody */
        ErrorBody: {
            /** Code */
            code: string;
            /** Message */
            message: string;
            /** Errors */
            errors: components["schemas"]["FieldError"][];
        };
        /** FacilityDetails */
        FacilityDetails: {
            /** Name */
            name: string;
            /**
             * Type
             * @enum {string}
             */
            type: "puskesmas" | "hospital" | "clinic" | "pmb" | "village";
            /** District */
            district?: string | null;
            /** Timezone */
            timeZone: string;
        };
        /** FacilityResponse */
        FacilityResponse: {
            /** Name */
            name: string;
            /**
             * Type
             * @enum {string}
             */
            type: "puskesmas" | "hospital" | "clinic" | "pmb" | "village";
            /** District */
            district?: string | null;
            /** Timezone */
            timeZone: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
        };
        /** FieldChange */
        FieldChange: {
            /** Field */
            field: string;
            /** Previous */
            previous?: unknown;
            /** Value */
            value?: unknown;
        };
        /**
         * FieldConflict
         * @description The stored value of a field, with the author and the time of its last change.
         */
        FieldConflict: {
            /** Field */
            field: string;
            /** Value */
            value: unknown;
            /**
             * Updatedby
             * Format: uuid
             */
            updatedBy: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
        };
        /**
         * FieldError
         * @description `field` is a dotted camelCase path. The app translates `code`; `message` is technical.
         */
        FieldError: {
            /** Field */
            field: string;
            /** Code */
            code: string;
            /** Message */
            message: string;
        };
        /** IncFields */
        IncFields: {
            /** Observations */
            observations?: components["schemas"]["LabourObservation"][] | null;
            /** Deliveredat */
            deliveredAt?: string | null;
            /** Deliverymode */
            deliveryMode?: ("spontaneous" | "vacuum" | "forceps" | "caesarean") | null;
            /** Placentadeliveredat */
            placentaDeliveredAt?: string | null;
            /** Bloodlossml */
            bloodLossMl?: number | null;
            /** Newborns */
            newborns?: components["schemas"]["Newborn"][] | null;
            /** Disposition */
            disposition?: ("referred" | "not_in_labour") | null;
        };
        /** IncSessionContent */
        IncSessionContent: {
            /**
             * Pregnancyid
             * Format: uuid
             */
            pregnancyId: string;
            /**
             * Date
             * Format: date-time
             * @description The clinical time; for INC, the admission time
             */
            date: string;
            /** Notes */
            notes?: string | null;
            /**
             * Voided
             * @default false
             */
            voided: boolean;
            /**
             * Type
             * @constant
             */
            type: "INC";
            fields: components["schemas"]["IncFields"];
        };
        /** InvitationAcceptance */
        InvitationAcceptance: {
            /** Invitationcode */
            invitationCode: string;
        };
        /**
         * InvitationRequest
         * @description Takes exactly one of `email` and `phone`.
         */
        InvitationRequest: {
            /** Email */
            email?: string | null;
            /** Phone */
            phone?: string | null;
            /**
             * Role
             * @enum {string}
             */
            role: "midwife" | "admin";
        };
        /** InvitationResponse */
        InvitationResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Role
             * @enum {string}
             */
            role: "midwife" | "admin";
            /** Destination */
            destination: string;
            /**
             * Expiresat
             * Format: date-time
             */
            expiresAt: string;
        };
        /** KsprItem */
        KsprItem: {
            /** Itemcode */
            itemCode: string;
            /** Score */
            score: number;
        };
        /** LabourObservation */
        LabourObservation: {
            /** Fhrbpm */
            fhrBpm?: number | null;
            /** Secondfetusfhrbpm */
            secondFetusFhrBpm?: number | null;
            /** Isfhrnotheard */
            isFhrNotHeard?: boolean | null;
            /** Presentation */
            presentation?: ("cephalic" | "breech" | "transverse") | null;
            /** Bpsys */
            bpSys?: number | null;
            /** Bpdia */
            bpDia?: number | null;
            /** Pulsebpm */
            pulseBpm?: number | null;
            /** Temperaturec */
            temperatureC?: number | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Observedat
             * Format: date-time
             */
            observedAt: string;
            /** Dilationcm */
            dilationCm?: number | null;
            /** Contractioncount */
            contractionCount?: number | null;
            /** Contractiondurationsec */
            contractionDurationSec?: number | null;
            /** Descentfifths */
            descentFifths?: number | null;
            /** Membranes */
            membranes?: ("intact" | "clear" | "meconium" | "blood" | "dry") | null;
            /** Proteinuria */
            proteinuria?: ("negative" | "trace" | "+1" | "+2" | "+3" | "+4") | null;
            /** Drugsgiven */
            drugsGiven?: string | null;
            /** Dangersigns */
            dangerSigns?: ("bleeding" | "convulsions" | "cord_prolapse" | "retained_placenta")[] | null;
            /** Uterinetone */
            uterineTone?: ("firm" | "soft") | null;
            /** Bloodlossml */
            bloodLossMl?: number | null;
        };
        /** LabourState */
        LabourState: {
            /**
             * Admittedat
             * Format: date-time
             */
            admittedAt: string;
            /** Isreferred */
            isReferred: boolean;
            /** Deliveredat */
            deliveredAt: string | null;
            dilationCm: components["schemas"]["NumericFinding"] | null;
            contractionCount: components["schemas"]["NumericFinding"] | null;
            membranes: components["schemas"]["CodedFinding"] | null;
        };
        /** LatestFindings */
        LatestFindings: {
            bloodPressure: components["schemas"]["BloodPressureFinding"] | null;
            pulseBpm: components["schemas"]["NumericFinding"] | null;
            temperatureC: components["schemas"]["NumericFinding"] | null;
            hbGdl: components["schemas"]["NumericFinding"] | null;
            proteinuria: components["schemas"]["CodedFinding"] | null;
            presentation: components["schemas"]["CodedFinding"] | null;
        };
        /** LoginRequest */
        LoginRequest: {
            /**
             * Email
             * Format: email
             */
            email: string;
            /** Password */
            password: string;
        };
        /**
         * ManualRiskContent
         * @description One period of a manual factor. The factor is active while any of its records is active.
         */
        ManualRiskContent: {
            /**
             * Pregnancyid
             * Format: uuid
             */
            pregnancyId: string;
            /** Code */
            code: string;
            /** Active */
            active: boolean;
            /**
             * Detectedat
             * Format: date-time
             */
            detectedAt: string;
            /**
             * Isdismissed
             * @description Marks a dismissed suggestion
             * @default false
             */
            isDismissed: boolean;
        };
        /** ManualRiskRecord */
        ManualRiskRecord: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Patientid
             * Format: uuid
             */
            patientId: string;
            /** Revision */
            revision: number;
            /**
             * Createdby
             * Format: uuid
             */
            createdBy: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedby
             * Format: uuid
             */
            updatedBy: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Pregnancyid
             * Format: uuid
             */
            pregnancyId: string;
            /** Code */
            code: string;
            /** Active */
            active: boolean;
            /**
             * Detectedat
             * Format: date-time
             */
            detectedAt: string;
            /**
             * Isdismissed
             * @description Marks a dismissed suggestion
             * @default false
             */
            isDismissed: boolean;
            /**
             * Recordtype
             * @constant
             */
            recordType: "manualRisk";
        };
        /**
         * Member
         * @description A former member has `isActive` false and no contact details.
         */
        Member: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /**
             * Role
             * @enum {string}
             */
            role: "midwife" | "admin";
            /**
             * Isactive
             * @default false
             */
            isActive: boolean;
            /**
             * Canmanagefacility
             * @default false
             */
            canManageFacility: boolean;
            /** Email */
            email?: string | null;
            /** Phone */
            phone?: string | null;
            /** Strnumber */
            strNumber?: string | null;
        };
        /** MessageRequest */
        MessageRequest: {
            /**
             * Id
             * Format: uuid
             * @description Allocated by the client, so that a retry creates nothing
             */
            id: string;
            /** Text */
            text: string;
        };
        /** MidwifeContact */
        MidwifeContact: {
            /** Name */
            name: string;
            /** Phone */
            phone: string | null;
            /** Email */
            email: string | null;
            /** Facilityname */
            facilityName: string;
            /** District */
            district: string | null;
        };
        /** Newborn */
        Newborn: {
            /**
             * Status
             * @enum {string}
             */
            status: "live" | "stillborn";
            /** Sex */
            sex?: ("female" | "male" | "undetermined") | null;
            /** Weightg */
            weightG?: number | null;
            /** Apgar1 */
            apgar1?: number | null;
            /** Apgar5 */
            apgar5?: number | null;
        };
        /** NumericFinding */
        NumericFinding: {
            /** Value */
            value: number;
            /**
             * Measuredat
             * Format: date-time
             */
            measuredAt: string;
        };
        /** Operation */
        Operation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Type */
            type: string;
            /**
             * Recordid
             * Format: uuid
             */
            recordId: string;
            /** Payload */
            payload: {
                [key: string]: unknown;
            };
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** OwnerUpdate */
        OwnerUpdate: {
            /**
             * Ownerid
             * Format: uuid
             */
            ownerId: string;
        };
        /** Participant */
        Participant: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
        };
        /** PasswordChangeRequest */
        PasswordChangeRequest: {
            /** Currentpassword */
            currentPassword: string;
            /** Newpassword */
            newPassword: string;
        };
        /** PasswordResetConfirmation */
        PasswordResetConfirmation: {
            /**
             * Verificationid
             * Format: uuid
             */
            verificationId: string;
            /** Code */
            code: string;
            /** Newpassword */
            newPassword: string;
        };
        /** PasswordResetRequest */
        PasswordResetRequest: {
            /**
             * Email
             * Format: email
             */
            email: string;
            /**
             * Language
             * @default id
             * @enum {string}
             */
            language: "id" | "en";
        };
        /** PatientContent */
        PatientContent: {
            /** Name */
            name: string;
            /** Nik */
            nik: string;
            /**
             * Dob
             * Format: date
             */
            dob: string;
            /** Phone */
            phone?: string | null;
            /** Address */
            address?: string | null;
            /** Husbandname */
            husbandName?: string | null;
            /** Heightcm */
            heightCm?: number | null;
            /** Bloodtype */
            bloodType?: ("A" | "B" | "AB" | "O") | null;
            /**
             * Archived
             * @default false
             */
            archived: boolean;
        };
        /**
         * PatientListItem
         * @description Identity and ownership. An admin reads it, so it holds no clinical data.
         */
        PatientListItem: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Nik */
            nik: string;
            /**
             * Dob
             * Format: date
             */
            dob: string;
            /** Archived */
            archived: boolean;
            /**
             * Ownerid
             * Format: uuid
             */
            ownerId: string;
            /** Ownername */
            ownerName: string;
        };
        /** PatientPage */
        PatientPage: {
            /** Patients */
            patients: components["schemas"]["PatientListItem"][];
            /**
             * Nextoffset
             * @description Null on the last page
             */
            nextOffset: number | null;
        };
        /** PatientRecord */
        PatientRecord: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Patientid
             * Format: uuid
             */
            patientId: string;
            /** Revision */
            revision: number;
            /**
             * Createdby
             * Format: uuid
             */
            createdBy: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedby
             * Format: uuid
             */
            updatedBy: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Name */
            name: string;
            /** Nik */
            nik: string;
            /**
             * Dob
             * Format: date
             */
            dob: string;
            /** Phone */
            phone?: string | null;
            /** Address */
            address?: string | null;
            /** Husbandname */
            husbandName?: string | null;
            /** Heightcm */
            heightCm?: number | null;
            /** Bloodtype */
            bloodType?: ("A" | "B" | "AB" | "O") | null;
            /**
             * Archived
             * @default false
             */
            archived: boolean;
            /**
             * Recordtype
             * @constant
             */
            recordType: "patient";
            /**
             * Ownerid
             * Format: uuid
             */
            ownerId: string;
        };
        /** PatientSearch */
        PatientSearch: {
            /**
             * Query
             * @default
             */
            query: string;
            /**
             * Archived
             * @default false
             */
            archived: boolean;
            /**
             * Offset
             * @default 0
             */
            offset: number;
            /**
             * Limit
             * @default 50
             */
            limit: number;
        };
        /** PncFields */
        PncFields: {
            /** Bpsys */
            bpSys?: number | null;
            /** Bpdia */
            bpDia?: number | null;
            /** Pulsebpm */
            pulseBpm?: number | null;
            /** Temperaturec */
            temperatureC?: number | null;
            /** Pncvisit */
            pncVisit?: ("KF1" | "KF2" | "KF3" | "KF4") | null;
            /** Lochia */
            lochia?: ("rubra" | "sanguinolenta" | "serosa" | "alba" | "purulenta") | null;
            /** Involution */
            involution?: ("normal" | "subinvolution") | null;
            /** Breastfeeding */
            breastfeeding?: ("exclusive" | "partial" | "none") | null;
            /** Hbgdl */
            hbGdl?: number | null;
            /** Contraception */
            contraception?: ("none" | "lactational" | "condom" | "pill" | "injection" | "implant" | "iud" | "sterilization") | null;
            /** Dangersigns */
            dangerSigns?: ("bleeding" | "foul_discharge" | "prolonged_fever" | "headache_or_blurred_vision" | "convulsions" | "swollen_painful_breast" | "persistent_low_mood")[] | null;
        };
        /** PncSessionContent */
        PncSessionContent: {
            /**
             * Pregnancyid
             * Format: uuid
             */
            pregnancyId: string;
            /**
             * Date
             * Format: date-time
             * @description The clinical time; for INC, the admission time
             */
            date: string;
            /** Notes */
            notes?: string | null;
            /**
             * Voided
             * @default false
             */
            voided: boolean;
            /**
             * Type
             * @constant
             */
            type: "PNC";
            fields: components["schemas"]["PncFields"];
        };
        /** PregnancyContent */
        PregnancyContent: {
            /**
             * Patientid
             * Format: uuid
             */
            patientId: string;
            /**
             * Registeredon
             * Format: date
             */
            registeredOn: string;
            /** Gravida */
            gravida: number;
            /** Para */
            para: number;
            /** Abortus */
            abortus: number;
            /** Lmp */
            lmp?: string | null;
            /** Eddoverride */
            eddOverride?: string | null;
            /** Lastbirthdate */
            lastBirthDate?: string | null;
            /** Prepregnancyweightkg */
            prePregnancyWeightKg?: number | null;
            /**
             * Haspreviouscaesarean
             * @default false
             */
            hasPreviousCaesarean: boolean;
            outcome?: components["schemas"]["PregnancyOutcome"] | null;
            /** Closedon */
            closedOn?: string | null;
            /** Closurereason */
            closureReason?: ("completed" | "maternal_death" | "transferred_out" | "lost_to_follow_up") | null;
        };
        /** PregnancyOutcome */
        PregnancyOutcome: {
            /**
             * Type
             * @enum {string}
             */
            type: "live_birth" | "stillbirth" | "miscarriage";
            /**
             * Date
             * Format: date
             */
            date: string;
            /** Deliverymode */
            deliveryMode?: ("spontaneous" | "vacuum" | "forceps" | "caesarean") | null;
            /** Deliverylocation */
            deliveryLocation?: ("hospital" | "puskesmas" | "clinic" | "pmb" | "home" | "other") | null;
            /** Bloodlossml */
            bloodLossMl?: number | null;
            /** Newborns */
            newborns?: components["schemas"]["Newborn"][] | null;
        };
        /** PregnancyRecord */
        PregnancyRecord: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Patientid
             * Format: uuid
             */
            patientId: string;
            /** Revision */
            revision: number;
            /**
             * Createdby
             * Format: uuid
             */
            createdBy: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedby
             * Format: uuid
             */
            updatedBy: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Registeredon
             * Format: date
             */
            registeredOn: string;
            /** Gravida */
            gravida: number;
            /** Para */
            para: number;
            /** Abortus */
            abortus: number;
            /** Lmp */
            lmp?: string | null;
            /** Eddoverride */
            eddOverride?: string | null;
            /** Lastbirthdate */
            lastBirthDate?: string | null;
            /** Prepregnancyweightkg */
            prePregnancyWeightKg?: number | null;
            /**
             * Haspreviouscaesarean
             * @default false
             */
            hasPreviousCaesarean: boolean;
            outcome?: components["schemas"]["PregnancyOutcome"] | null;
            /** Closedon */
            closedOn?: string | null;
            /** Closurereason */
            closureReason?: ("completed" | "maternal_death" | "transferred_out" | "lost_to_follow_up") | null;
            /**
             * Recordtype
             * @constant
             */
            recordType: "pregnancy";
        };
        /** PregnancyView */
        PregnancyView: {
            /** Edd */
            edd: string | null;
            /** Gadays */
            gaDays: number | null;
            /** Category */
            category: ("preterm" | "term" | "serotinus") | null;
            /**
             * Status
             * @enum {string}
             */
            status: "pregnant" | "intrapartum" | "postnatal" | "closed";
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Patientid
             * Format: uuid
             */
            patientId: string;
            /** Revision */
            revision: number;
            /**
             * Createdby
             * Format: uuid
             */
            createdBy: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedby
             * Format: uuid
             */
            updatedBy: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Registeredon
             * Format: date
             */
            registeredOn: string;
            /** Gravida */
            gravida: number;
            /** Para */
            para: number;
            /** Abortus */
            abortus: number;
            /** Lmp */
            lmp?: string | null;
            /** Eddoverride */
            eddOverride?: string | null;
            /** Lastbirthdate */
            lastBirthDate?: string | null;
            /** Prepregnancyweightkg */
            prePregnancyWeightKg?: number | null;
            /**
             * Haspreviouscaesarean
             * @default false
             */
            hasPreviousCaesarean: boolean;
            outcome?: components["schemas"]["PregnancyOutcome"] | null;
            /** Closedon */
            closedOn?: string | null;
            /** Closurereason */
            closureReason?: ("completed" | "maternal_death" | "transferred_out" | "lost_to_follow_up") | null;
            /**
             * Recordtype
             * @constant
             */
            recordType: "pregnancy";
        };
        /**
         * ProfileUpdate
         * @description An absent or null field keeps its value.
         */
        ProfileUpdate: {
            /** Name */
            name?: string | null;
            /** Strnumber */
            strNumber?: string | null;
            /** Practicetype */
            practiceType?: ("puskesmas" | "hospital" | "clinic" | "pmb" | "village") | null;
            /** Language */
            language?: ("id" | "en") | null;
        };
        /**
         * QueueItem
         * @description What every obstetrician may see before a claim. It has no name and no free text.
         */
        QueueItem: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Status
             * @enum {string}
             */
            status: "open" | "claimed" | "answered" | "closed" | "withdrawn";
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Gadays */
            gaDays: number | null;
            /** Isinlabour */
            isInLabour: boolean;
            /** Ishighrisk */
            isHighRisk: boolean;
            ctg: components["schemas"]["CtgFigures"];
        };
        /** ReadMarkRequest */
        ReadMarkRequest: {
            /**
             * Sequencenumber
             * @description Of the consultation as it was displayed
             */
            sequenceNumber: number;
        };
        /** RecordUpdate */
        RecordUpdate: {
            /** Changes */
            changes: components["schemas"]["FieldChange"][];
            /** Reason */
            reason?: string | null;
        };
        /** ReferralContent */
        ReferralContent: {
            /**
             * Pregnancyid
             * Format: uuid
             */
            pregnancyId: string;
            /**
             * Referredat
             * Format: date-time
             */
            referredAt: string;
            /** Destination */
            destination: string;
            /** Reason */
            reason: string;
            /** Treatment */
            treatment?: string | null;
            /**
             * Isrefused
             * @default false
             */
            isRefused: boolean;
            /** Returnedat */
            returnedAt?: string | null;
        };
        /** ReferralRecord */
        ReferralRecord: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Patientid
             * Format: uuid
             */
            patientId: string;
            /** Revision */
            revision: number;
            /**
             * Createdby
             * Format: uuid
             */
            createdBy: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedby
             * Format: uuid
             */
            updatedBy: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Pregnancyid
             * Format: uuid
             */
            pregnancyId: string;
            /**
             * Referredat
             * Format: date-time
             */
            referredAt: string;
            /** Destination */
            destination: string;
            /** Reason */
            reason: string;
            /** Treatment */
            treatment?: string | null;
            /**
             * Isrefused
             * @default false
             */
            isRefused: boolean;
            /** Returnedat */
            returnedAt?: string | null;
            /**
             * Recordtype
             * @constant
             */
            recordType: "referral";
        };
        /** RefreshTokenRequest */
        RefreshTokenRequest: {
            /** Refreshtoken */
            refreshToken: string;
        };
        /**
         * RegistrationRequest
         * @description Takes `email` with `password`, or `phone` alone.
         *
         *     Without `invitationCode` it creates a facility, and needs `strNumber`, `practiceType` and
         *     `facilityName`. With it, the invitation decides the facility and the role, and only a midwife
         *     needs `strNumber`.
         */
        RegistrationRequest: {
            /** Email */
            email?: string | null;
            /** Phone */
            phone?: string | null;
            /** Name */
            name: string;
            /** Strnumber */
            strNumber?: string | null;
            /** Practicetype */
            practiceType?: ("puskesmas" | "hospital" | "clinic" | "pmb" | "village") | null;
            /** Facilityname */
            facilityName?: string | null;
            /** District */
            district?: string | null;
            /**
             * Timezone
             * @default Asia/Jakarta
             */
            timeZone: string;
            /**
             * Language
             * @default id
             * @enum {string}
             */
            language: "id" | "en";
            /** Password */
            password?: string | null;
            /** Invitationcode */
            invitationCode?: string | null;
        };
        /** RejectedResult */
        RejectedResult: {
            /**
             * Status
             * @constant
             */
            status: "rejected";
            /**
             * Id
             * @description Null when the operation has no valid id
             */
            id: string | null;
            /** Errors */
            errors: components["schemas"]["FieldError"][];
            /** Existingid */
            existingId?: string | null;
        };
        /** RiskCatalogue */
        RiskCatalogue: {
            /** Groups */
            groups: components["schemas"]["RiskGroup"][];
            /** Factors */
            factors: components["schemas"]["RiskFactor"][];
        };
        /** RiskCondition */
        RiskCondition: {
            /** Fact */
            fact: string;
            /**
             * Operator
             * @enum {string}
             */
            operator: "<" | ">" | ">=" | "==";
            /** Value */
            value: boolean | number;
        };
        /**
         * RiskFactor
         * @description An auto factor is active when any condition of its `rule` holds.
         */
        RiskFactor: {
            /** Code */
            code: string;
            /** Group */
            group: string;
            label: components["schemas"]["RiskLabel"];
            /** Auto */
            auto: boolean;
            /**
             * Rule
             * @default []
             */
            rule: components["schemas"]["RiskCondition"][];
            kspr?: components["schemas"]["KsprItem"] | null;
            /**
             * Sensitive
             * @default false
             */
            sensitive: boolean;
            /**
             * Endswithpregnancy
             * @default false
             */
            endsWithPregnancy: boolean;
        };
        /** RiskGroup */
        RiskGroup: {
            /** Code */
            code: string;
            /**
             * Severity
             * @enum {string}
             */
            severity: "red" | "amber";
            label: components["schemas"]["RiskLabel"];
        };
        /** RiskLabel */
        RiskLabel: {
            /** Id */
            id: string;
            /** En */
            en: string;
        };
        /** SessionRecord */
        SessionRecord: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Patientid
             * Format: uuid
             */
            patientId: string;
            /** Revision */
            revision: number;
            /**
             * Createdby
             * Format: uuid
             */
            createdBy: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedby
             * Format: uuid
             */
            updatedBy: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Pregnancyid
             * Format: uuid
             */
            pregnancyId: string;
            /**
             * Date
             * Format: date-time
             * @description The clinical time; for INC, the admission time
             */
            date: string;
            /** Notes */
            notes?: string | null;
            /**
             * Voided
             * @default false
             */
            voided: boolean;
            /**
             * Recordtype
             * @constant
             */
            recordType: "session";
            /**
             * Type
             * @enum {string}
             */
            type: "ANC" | "INC" | "PNC";
            /** Fields */
            fields: components["schemas"]["AncFields"] | components["schemas"]["IncFields"] | components["schemas"]["PncFields"];
            /** Amendments */
            amendments: components["schemas"]["Amendment"][];
        };
        /** SessionView */
        SessionView: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Patientid
             * Format: uuid
             */
            patientId: string;
            /** Revision */
            revision: number;
            /**
             * Createdby
             * Format: uuid
             */
            createdBy: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedby
             * Format: uuid
             */
            updatedBy: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Pregnancyid
             * Format: uuid
             */
            pregnancyId: string;
            /**
             * Date
             * Format: date-time
             * @description The clinical time; for INC, the admission time
             */
            date: string;
            /** Notes */
            notes?: string | null;
            /**
             * Voided
             * @default false
             */
            voided: boolean;
            /**
             * Recordtype
             * @constant
             */
            recordType: "session";
            /**
             * Type
             * @enum {string}
             */
            type: "ANC" | "INC" | "PNC";
            /** Fields */
            fields: components["schemas"]["AncFields"] | components["schemas"]["IncFields"] | components["schemas"]["PncFields"];
            /** Amendments */
            amendments: components["schemas"]["Amendment"][];
            /**
             * Gadays
             * @description At the session's date, from the current EDD
             */
            gaDays: number | null;
        };
        /** SignInCodeRequest */
        SignInCodeRequest: {
            /** Phone */
            phone: string;
            /**
             * Language
             * @default id
             * @enum {string}
             */
            language: "id" | "en";
        };
        /** SignInResponse */
        SignInResponse: {
            /** Accesstoken */
            accessToken: string;
            /** Refreshtoken */
            refreshToken: string;
            account: components["schemas"]["Account"];
        };
        /** UploadRequest */
        UploadRequest: {
            /**
             * Formatversion
             * @constant
             */
            formatVersion: 1;
            /** Operations */
            operations: components["schemas"]["Operation"][];
        };
        /** UploadResponse */
        UploadResponse: {
            /** Results */
            results: (components["schemas"]["AppliedResult"] | components["schemas"]["ConflictResult"] | components["schemas"]["RejectedResult"] | components["schemas"]["BlockedResult"])[];
            /**
             * Servertime
             * Format: date-time
             */
            serverTime: string;
        };
        /** UserResponse */
        UserResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Role
             * @enum {string}
             */
            role: "midwife" | "admin" | "obstetrician";
            /** Name */
            name: string;
            /** Email */
            email: string | null;
            /** Phone */
            phone: string | null;
            /** Strnumber */
            strNumber: string | null;
            /** Practicetype */
            practiceType: ("puskesmas" | "hospital" | "clinic" | "pmb" | "village") | null;
            /** Facilityid */
            facilityId: string | null;
            /**
             * Language
             * @enum {string}
             */
            language: "id" | "en";
            /** Canmanagefacility */
            canManageFacility: boolean;
            /** Haspassword */
            hasPassword: boolean;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** VerificationRequest */
        VerificationRequest: {
            /**
             * Verificationid
             * Format: uuid
             */
            verificationId: string;
            /** Code */
            code: string;
        };
        /**
         * VerificationResponse
         * @description To resend the code, repeat the request and use the new `verificationId`.
         */
        VerificationResponse: {
            /**
             * Verificationid
             * Format: uuid
             */
            verificationId: string;
            /** Expiresinseconds */
            expiresInSeconds: number;
            /** Resendafterseconds */
            resendAfterSeconds: number;
        };
        /** VisitContent */
        VisitContent: {
            /**
             * Pregnancyid
             * Format: uuid
             */
            pregnancyId: string;
            /**
             * Dueat
             * Format: date-time
             */
            dueAt: string;
            /**
             * Kind
             * @enum {string}
             */
            kind: "ANC" | "PNC" | "other";
            /** Sessionid */
            sessionId?: string | null;
            /**
             * Reminder
             * @default true
             */
            reminder: boolean;
            /** Notes */
            notes?: string | null;
            /** Deletedat */
            deletedAt?: string | null;
            /**
             * Status
             * @default planned
             * @enum {string}
             */
            status: "planned" | "done" | "cancelled";
        };
        /** VisitRecord */
        VisitRecord: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Patientid
             * Format: uuid
             */
            patientId: string;
            /** Revision */
            revision: number;
            /**
             * Createdby
             * Format: uuid
             */
            createdBy: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedby
             * Format: uuid
             */
            updatedBy: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Recordtype
             * @constant
             */
            recordType: "visit";
            /**
             * Ownerid
             * Format: uuid
             */
            ownerId: string;
            /**
             * Pregnancyid
             * Format: uuid
             */
            pregnancyId: string;
            /**
             * Dueat
             * Format: date-time
             */
            dueAt: string;
            /**
             * Kind
             * @enum {string}
             */
            kind: "ANC" | "PNC" | "other";
            /** Sessionid */
            sessionId?: string | null;
            /**
             * Reminder
             * @default true
             */
            reminder: boolean;
            /** Notes */
            notes?: string | null;
            /** Deletedat */
            deletedAt?: string | null;
            /**
             * Status
             * @default planned
             * @enum {string}
             */
            status: "planned" | "done" | "cancelled";
        };
        /** VisitView */
        VisitView: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Patientid
             * Format: uuid
             */
            patientId: string;
            /** Revision */
            revision: number;
            /**
             * Createdby
             * Format: uuid
             */
            createdBy: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedby
             * Format: uuid
             */
            updatedBy: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Recordtype
             * @constant
             */
            recordType: "visit";
            /**
             * Ownerid
             * Format: uuid
             */
            ownerId: string;
            /**
             * Pregnancyid
             * Format: uuid
             */
            pregnancyId: string;
            /**
             * Dueat
             * Format: date-time
             */
            dueAt: string;
            /**
             * Kind
             * @enum {string}
             */
            kind: "ANC" | "PNC" | "other";
            /** Sessionid */
            sessionId?: string | null;
            /**
             * Reminder
             * @default true
             */
            reminder: boolean;
            /** Notes */
            notes?: string | null;
            /** Deletedat */
            deletedAt?: string | null;
            /**
             * Status
             * @enum {string}
             */
            status: "planned" | "done" | "cancelled" | "missed";
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    checkLiveness: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    checkReadiness: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    registerAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RegistrationRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VerificationResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    requestSignInCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInCodeRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VerificationResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    verifyCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VerificationRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    signInWithPassword: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LoginRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    refreshTokens: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RefreshTokenRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    endSignIn: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RefreshTokenRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    requestPasswordReset: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordResetRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VerificationResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    confirmPasswordReset: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordResetConfirmation"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    getAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Account"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    updateProfile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProfileUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Account"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    changePassword: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordChangeRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    getFacility: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FacilityResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    updateFacility: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FacilityDetails"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FacilityResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    listFacilityMembers: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Member"][];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    removeMember: {
        parameters: {
            query?: {
                successorId?: string | null;
            };
            header?: never;
            path: {
                member_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Member"][];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    listInvitations: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InvitationResponse"][];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    createInvitation: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["InvitationRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InvitationResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    revokeInvitation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                invitation_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    acceptInvitation: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["InvitationAcceptance"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    downloadRecords: {
        parameters: {
            query?: {
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DownloadResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    uploadOperations: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UploadRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UploadResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    searchPatients: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PatientSearch"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PatientPage"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    createPatient: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PatientContent"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PatientRecord"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    getPatient: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                patient_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PatientRecord"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    updatePatient: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                patient_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RecordUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PatientRecord"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    updatePatientOwner: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                patient_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OwnerUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PatientListItem"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    listPregnancies: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                patient_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PregnancyView"][];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    createPregnancy: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PregnancyContent"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PregnancyView"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    getPregnancy: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                pregnancy_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PregnancyView"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    updatePregnancy: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                pregnancy_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RecordUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PregnancyView"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    listSessions: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                pregnancy_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionView"][];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    createSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AncSessionContent"] | components["schemas"]["IncSessionContent"] | components["schemas"]["PncSessionContent"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionView"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    getSession: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                session_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionView"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    updateSession: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                session_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RecordUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionView"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    getRiskCatalogue: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RiskCatalogue"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    getPregnancyRisks: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                pregnancy_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Assessment"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    listManualRisks: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                pregnancy_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ManualRiskRecord"][];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    createManualRisk: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ManualRiskContent"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ManualRiskRecord"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    updateManualRisk: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                manual_risk_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RecordUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ManualRiskRecord"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    listVisits: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                pregnancy_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VisitView"][];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    createVisit: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VisitContent"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VisitView"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    getVisit: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                visit_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VisitView"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    deleteVisit: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                visit_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    updateVisit: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                visit_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RecordUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VisitView"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    listReferrals: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                pregnancy_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReferralRecord"][];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    createReferral: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReferralContent"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReferralRecord"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    updateReferral: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                referral_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RecordUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReferralRecord"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    listCtgs: {
        parameters: {
            query?: {
                pregnancyId?: string | null;
                limit?: number;
                offset?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CtgListItem"][];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    uploadCtg: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["CtgUpload"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CtgListItem"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    getCtg: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                ctg_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CtgDetail"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    updateCtgLink: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                ctg_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CtgLink"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CtgListItem"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    listConsultations: {
        parameters: {
            query?: {
                pregnancyId?: string | null;
                limit?: number;
                offset?: number;
                /** @description Empty selects every status */
                status?: ("open" | "claimed" | "answered" | "closed" | "withdrawn")[];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConsultationListItem"][];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    requestConsultation: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ConsultationRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConsultationDetail"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    listQueue: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["QueueItem"][];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    getConsultation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                consultation_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConsultationDetail"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    sendMessage: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                consultation_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MessageRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConsultationDetail"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    markConsultationRead: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                consultation_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReadMarkRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    claimConsultation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                consultation_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConsultationDetail"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    releaseConsultation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                consultation_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    answerConsultation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                consultation_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ConsultationAnswer"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConsultationDetail"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    closeConsultation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                consultation_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConsultationDetail"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    withdrawConsultation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                consultation_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConsultationDetail"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
}
