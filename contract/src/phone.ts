/** E.164 for a Turkish number as people type it, or null. 444 numbers have seven digits. */
export function parsePhone(typed: string): string | null {
  const compact = typed.replace(/[\s\p{Cf}().\-–/]/gu, '');
  const national = /^(?:\+90|0090|90)?0?([2-58]\d{9}|444\d{4})$/.exec(compact)?.[1];
  return national ? `+90${national}` : null;
}

export function parseMobile(typed: string): string | null {
  const phone = parsePhone(typed);
  return phone?.startsWith('+905') ? phone : null;
}

export const formatPhone = (phone: string) =>
  phone
    .replace(/^\+90(\d{3})(\d{3})(\d{2})(\d{2})$/, '0$1 $2 $3 $4')
    .replace(/^\+90444(\d)(\d{3})$/, '444 $1 $2');

/** Enough of a number to tell log lines apart, and too little to call. */
export const maskPhone = (phone: string) => `+90********${phone.slice(-2)}`;
