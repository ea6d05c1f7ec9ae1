export const widgets = {
  tonight: 'Tonight',
  openTitle: 'Look up',
  openSummary: 'Open Starthread for tonight’s sky',
  noDarknessTitle: 'No darkness',
  noDarknessSummary: 'The sky stays light all night',
  noNightTitle: 'Keep a night',
  noNightCaption: 'Its sky appears here',
  meteorChance: 'Meteor in 15 min: {{percent}}',
  skyState: {
    unknown: 'Sky state unknown',
    clear: 'Clear',
    partlyCloudy: 'Partly cloudy',
    cloudy: 'Cloudy',
  },
};
