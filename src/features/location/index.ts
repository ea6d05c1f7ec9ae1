export { LocationGate } from './LocationGate';
export { SitePicker } from './SitePicker';
export { submitTownChoice } from './townChoices';
export { TownField } from './TownField';
export { TownPicker } from './TownPicker';
