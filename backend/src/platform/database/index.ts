export { lastSeq, nextSeq } from './counters';
export { openDatabase, type DatabaseAddress, type Migrations } from './open';
export { prepared } from './prepared';
export { readSetting, settleSetting, writeSetting } from './storedSettings';
export { createSearchIndex, matchingText, searchTextOf, seqBound } from './textSearch';
export type { Database, Engine, Flag, Store, Tables, Tx } from './types';
