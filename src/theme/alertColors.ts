export const ALERT_COLORS = { horizon: '#1B2F63', aurora: '#4ADE9B', nova: '#FFB38A' };
