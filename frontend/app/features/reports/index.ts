export { reportText } from './texts';
