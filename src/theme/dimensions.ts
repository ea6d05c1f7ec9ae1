export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28, xxxl: 40, screen: 18 };

export const radii = { input: 12, button: 14, card: 22, sheet: 28, round: 999 };

export const sizes = {
  touchTarget: 44,
  button: 48,
  roundButton: 38,
  tabBar: 54,
  icon: 20,
  provenanceMark: 14,
  centerRing: 64,
};

export const durations = { fadeMs: 240 };
