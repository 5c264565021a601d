export { OfficeFields, OfficeSummary } from './Office';
export { officialText } from './texts';
