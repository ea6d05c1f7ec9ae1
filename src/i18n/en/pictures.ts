export const pictures = {
  skyChart: 'Chart of the whole sky, with north at the top',
  skyPicture: 'Picture of the sky',
  failed: 'The picture could not be drawn.',
};
