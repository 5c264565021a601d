import { commonRefusals, type Refusal } from '@citylife/contract/refusals';
import { SECOND } from '@citylife/contract/time';
import { translateRefusal } from '.';
import { asFailure, OFFLINE } from '../utils/failure';
import { common } from './common';
import { formatDayTime, formatDuration } from './dates';

export function refusalText({ code, error, values }: Refusal): string {
  if (code === OFFLINE) return common('offlineRetry');
  if (code === commonRefusals.rate_limited.code) {
    return common('waitFor', { wait: formatDuration(Number(values?.seconds) * SECOND, Math.ceil) });
  }
  return translateRefusal(
    code,
    error,
    values?.until ? { ...values, until: formatDayTime(values.until) } : values,
  );
}

/** What to tell the user about anything that was thrown. */
export const failureText = (thrown: unknown) => refusalText(asFailure(thrown));
