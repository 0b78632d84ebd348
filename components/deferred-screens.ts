// One split point for all of these: Expo moves any module that two async chunks share into the first load.
export { CalculatorScreen } from './calculator/CalculatorScreen';
export { RatesScreen } from './rates/RatesScreen';
export { CompareScreen } from './saved/CompareScreen';
export { SavedScreen } from './saved/SavedScreen';
export { ScheduleScreen } from './schedule/ScheduleScreen';
export { AboutScreen } from './settings/AboutScreen';
export { SettingsScreen } from './settings/SettingsScreen';
