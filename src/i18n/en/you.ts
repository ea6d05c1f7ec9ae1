export const you = {
  overline: 'You',
  title: 'Nights you keep',
  posters: 'Posters',
  sentSkies: 'Sent skies',
  openSky: 'Open the sky',
  deleteFailed: 'That could not be deleted. Try again.',
  missing: { overline: 'No longer here', message: 'This keepsake has been deleted.' },
};
