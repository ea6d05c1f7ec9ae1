export const provenance = {
  title: 'How we know',
  certainty: 'Certainty',
  method: 'Method',
  source_one: 'Source',
  source_other: 'Sources',
  linkFailed: 'That page could not be opened.',
  meaning: {
    measured: 'Measured: an instrument recorded it.',
    computed: 'Computed: worked out from well-tested laws.',
    estimated: 'Estimated: a fair figure from a simple model.',
    debated: 'Debated: astronomers do not yet agree.',
  },
};
