/** Kuruş for an amount written the Turkish way ("1.250,50 TL"), or null. */
export function parseMoney(typed: string): number | null {
  const amount = typed.replace(/\s|₺|tl\s*$/gi, '');
  const match = /^(\d+|[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{1,2}))?$/.exec(amount);
  // Some keypads offer only a dot. Before one or two digits it cannot be a thousands mark.
  const [, lira, fraction = ''] = match ?? /^(\d+)\.(\d{1,2})$/.exec(amount) ?? [];
  if (!lira) return null;
  return Number(lira.replaceAll('.', '')) * 100 + Number(fraction.padEnd(2, '0'));
}

export const groupThousands = (whole: number) => String(whole).replace(/\B(?=(\d{3})+$)/g, '.');

/** "1.250,50", or "1.250" for whole lira. */
export function formatAmount(kurus: number): string {
  const fraction = kurus % 100;
  const lira = groupThousands((kurus - fraction) / 100);
  return fraction ? `${lira},${String(fraction).padStart(2, '0')}` : lira;
}

export const formatMoney = (kurus: number) => `${formatAmount(kurus)} TL`;
