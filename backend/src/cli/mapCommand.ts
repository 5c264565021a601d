import type { Command } from 'commander';
import type { Settings } from '../platform';

export const addMapCommand = (_program: Command, _settings: () => Settings) => undefined;
