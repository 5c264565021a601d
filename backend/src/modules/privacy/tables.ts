/** The rest of a suspension whose account was deleted. The row goes when it ends. */
export interface SuspendedNumberRow {
  phoneHash: string;
  until: number;
}

declare module '../../platform/database/types' {
  interface Tables {
    suspendedNumbers: SuspendedNumberRow;
  }
}
