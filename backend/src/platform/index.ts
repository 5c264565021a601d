export { inBatches, type Outcome } from './batches';
export * from './database';
export { SharedBytes } from './http/compression';
export { endpoint, OK, RawAnswer, type Call, type Endpoint } from './http/endpoint';
export type { SharedContent, WebApp } from './http/webApp';
export { newId, newSecret } from './ids';
export { tooSoon, type Limit } from './limits';
export type { MediaStore } from './mediaStore';
export type {
  Job,
  Module,
  PersonalData,
  Platform,
  Reportable,
  Verifiable,
  Visibility,
} from './module';
export { cursorInt, readCursor, seqBelow, toPage } from './paging';
export { tokenRoom } from './realtime';
export { allowIf, found, refused, Refused } from './refuse';
export { OperatorError, type Settings } from './settings';
export type { SmsSender } from './sms';
export { assertNotSuspended, isEditor, type Authenticate, type Viewer } from './viewer';
