import type { ReportReason } from '@citylife/contract/reports';
import { defineTexts } from '.';

const t = defineTexts<ReportReason>('reportReasons', {
  spam: ['Reklam ya da spam', 'Spam or advertising'],
  abuse: ['Hakaret, tehdit ya da nefret', 'Insults, threats or hate'],
  false: ['Yanlış bilgi', 'False information'],
  privacy: ['Kişisel bilgi ifşası', 'Exposes someone’s private life'],
  indecent: ['Müstehcenlik ya da şiddet', 'Sexual or violent content'],
  fraud: ['Dolandırıcılık ya da sahte hesap', 'Scam or impersonation'],
  other: ['Başka bir kural ihlali', 'Another breach of the rules'],
});

/** Words a record's `hiddenReason`, which is always one of the usual reasons. */
export const reasonText = (reason: string) => t(reason as ReportReason);
