export const nightPhoto = {
  title: 'Night photo',
  shutter: 'Take the photo',
  steady: 'Steady',
  moving: 'The phone is moving',
  startAnyway: 'Start anyway',
  viewfinderHidden: 'The picture is hidden to protect your night vision.',
  dropped_one: '1 shaken frame dropped',
  dropped_other: '{{count}} shaken frames dropped',
  stages: {
    aiming: {
      title: 'Prop up your phone',
      message:
        'Use a tripod or a wall, and aim at bright stars. {{frameCount}} frames become one with less noise. It is not a long exposure.',
    },
    countdown: { title: 'Hands off', message: 'The first frame is taken once the phone is still.' },
    capturing: {
      title: '{{capturedCount}} of {{frameCount}}',
      message: 'Leave the phone where it is, and keep Starthread open.',
    },
    stacking: {
      title: 'Stacking the frames',
      message: 'You can pick the phone up now. Keep Starthread open.',
    },
  },
  result: {
    title: '{{count}} frames in one',
    noLocation: 'No location in the file',
    before: 'Before',
    after: 'After',
    singleFrameLabel: 'A single frame',
    stackedLabel: 'The stacked night photo',
    saved: 'Saved',
    savedMessage: 'Saved to your photos.',
    shareFailed: 'The photo could not be shared.',
    retake: 'Take another',
  },
  discard: {
    title: 'Discard this photo?',
    message: 'It has not been saved to your photos.',
    confirm: 'Discard',
  },
  denied: {
    overline: 'Camera is off',
    message: 'Allow Starthread to use the camera to take a night photo.',
  },
  photosDenied: {
    title: 'Photos access is off',
    message: 'Allow Starthread to add to your photos, or use Share instead.',
  },
  failures: {
    tooFewStars: {
      overline: 'Too few stars',
      message:
        'Too few stars to line up your night photo. Aim at a clear patch with bright stars, away from lamps.',
    },
    tooFewFrames: {
      overline: 'Too many frames lost',
      message: 'The phone moved, or cloud crossed the stars. Prop it firmly and try again.',
    },
    noSpace: {
      overline: 'Not enough space',
      message:
        'Free about 500 MB on your phone. A night photo needs it only while it is being made.',
    },
    interrupted: {
      overline: 'Interrupted',
      message: 'The photo stopped when you left. Stay on this screen until the photo is ready.',
    },
    cameraFailed: {
      overline: 'No photo',
      message: 'The camera could not finish the photo. Close any other app that is using it.',
    },
  },
};
