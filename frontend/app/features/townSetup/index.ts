export { townSetupText } from './texts';
