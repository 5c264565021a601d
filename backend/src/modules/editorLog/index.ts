export { logEditorAction } from './repository';
