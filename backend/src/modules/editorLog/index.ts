export { listActionsOf, listEditorActions, logEditorAction } from './repository';
