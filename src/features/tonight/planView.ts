import type { Site } from '../../astronomy/observer';
import type { NightPlan } from '../../astronomy/tonight/tonightPlan';

/** The props of every part of the plan. */
export interface PlanViewProps {
  plan: NightPlan;
  nowMs: number;
  site: Site;
}
