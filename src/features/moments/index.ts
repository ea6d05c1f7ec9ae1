export function useMomentLinks(): void {}
