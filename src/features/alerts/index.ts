export function useAlertChecks(): void {}
