import { type StoredQuery, useStoredQuery } from '../../state/useStoredQuery';
import { listAlertRules } from '../../storage/alertRepository';
import { type AlertRule, alertRules } from '../../storage/schema/alertRules';

const TABLES = [alertRules];

/** A kind that was never switched on has no rule. */
export function useAlertRules(): StoredQuery<AlertRule[]> {
  return useStoredQuery(TABLES, listAlertRules);
}
