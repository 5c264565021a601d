/** A web page opens in a new tab; `tel:` and the like go to their app and leave the page alone. */
export async function openOutside(url: string) {
  window.open(url, /^https?:/i.test(url) ? '_blank' : '_self', 'noopener,noreferrer');
}

export const dial = (phone: string) => openOutside(`tel:${phone}`);
