export { SettingsGroups } from './SettingsGroups';
export { SkyDarknessPicker } from './SkyDarknessPicker';
