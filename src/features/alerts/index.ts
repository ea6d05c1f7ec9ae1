export { AlertSettings } from './AlertSettings';
export { checkAlerts } from './checkAlerts';
export { useAlertChecks } from './useAlertChecks';
