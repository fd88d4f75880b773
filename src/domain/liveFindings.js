import { ALERT_RULES } from './alertRules';
import { isEarlier } from './calendarDates';
import { getFieldsTime } from './measurements';
import { isAfterBirth } from './partograph';
import { AUTO_FACTORS } from './riskCatalogue';
import { matchConditions } from './riskFacts';
import { createRuleContext } from './ruleContext';

const FINDING_RULES = [
  ...ALERT_RULES.map(({ code, match }) => ({ kind: 'alert', code, severity: 'red', match })),
  ...AUTO_FACTORS.map(({ code, severity, rule }) => ({
    kind: 'risk',
    code,
    severity,
    match: (context) => matchConditions(context, rule),
  })),
];

function hasCommonField(first, second) {
  return first.fields.some((field) => second.fields.includes(field));
}

/** An alert replaces a risk that shares a field with it, and takes over that risk's fields. */
function mergeFindings(findings) {
  const alerts = findings.filter(({ kind }) => kind === 'alert');
  const risks = findings.filter(({ kind }) => kind === 'risk');
  const mergedAlerts = alerts.map((alert) => {
    const sources = [alert, ...risks.filter((risk) => hasCommonField(alert, risk))];
    return { ...alert, fields: [...new Set(sources.flatMap(({ fields }) => fields))] };
  });
  const otherRisks = risks.filter((risk) => !alerts.some((alert) => hasCommonField(alert, risk)));
  return [...mergedAlerts, ...otherRisks];
}

/** Runs the rules on the episode as it stood at `time`, and keeps the matches among `values`. */
function listFindings(values, { session, time, episode, timeZone }) {
  const earlierSessions = episode.sessions.filter(
    ({ id, date }) => id !== session.id && !isEarlier(time, date),
  );
  const { type, date, fields } = session;
  const outcome = type === 'PNC' ? episode.pregnancy.outcome : null;
  const context = createRuleContext(
    {
      ...episode,
      pregnancy: { ...episode.pregnancy, outcome },
      sessions: [...earlierSessions, { type, date, fields }],
    },
    { now: time, timeZone },
  );
  const findings = FINDING_RULES.map(({ match, ...finding }) => ({
    ...finding,
    fields: match(context)
      .filter(({ reading }) => reading?.values === values)
      .map(({ field }) => field),
  })).filter((finding) => finding.fields.length > 0);
  return mergeFindings(findings);
}

/**
 * Returns the abnormal values in the `fields` of a draft or saved session
 * `{ id, type, date, fields }` as `[{ kind, code, severity, fields }]`. `kind` is 'alert' or
 * 'risk'; alerts come first and replace a risk on the same fields.
 */
export function listSessionFindings(session, { episode, timeZone }) {
  const fields = { ...session.fields, observations: null };
  const time = getFieldsTime(session);
  return listFindings(fields, { session: { ...session, fields }, time, episode, timeZone });
}

/** Like `listSessionFindings`, for a draft or saved `observation` of the INC `session`. */
export function listObservationFindings(observation, { session, episode, timeZone }) {
  const time = observation.observedAt;
  const { deliveredAt, observations } = session.fields;
  const earlierObservations = (observations ?? []).filter(
    ({ id, observedAt }) => id !== observation.id && !isEarlier(time, observedAt),
  );
  const fields = {
    observations: [...earlierObservations, observation],
    deliveredAt: isAfterBirth(session, time) ? deliveredAt : null,
  };
  return listFindings(observation, { session: { ...session, fields }, time, episode, timeZone });
}
