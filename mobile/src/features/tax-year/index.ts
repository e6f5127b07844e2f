export { useYearParam } from './use-year-param';
export { useYearQuery } from './use-year-query';
export { YearPicker } from './year-picker';
