import { journeyOf, ridePath, type Ride } from '@citylife/contract/rides';
import { townClock } from '@citylife/contract/time';
import type { Tx } from '../../platform';
import type { Message, Notify } from '../notifications';
import { readTown } from '../town';

const HEADINGS = {
  requested: { tr: 'Yolculuğunuz için yeni istek var', en: 'A new request for your ride' },
  accepted: { tr: 'Rezervasyonunuz onaylandı', en: 'Your booking was accepted' },
  declined: { tr: 'Rezervasyon isteğiniz reddedildi', en: 'Your request was declined' },
  driverCancelled: {
    tr: 'Sürücü rezervasyonunuzu iptal etti',
    en: 'The driver cancelled your booking',
  },
  passengerCancelled: { tr: 'Bir yolcu vazgeçti', en: 'A passenger cancelled' },
  rideCancelled: { tr: 'Yolculuk iptal edildi', en: 'The ride was cancelled' },
};

/**
 * Leave `actorId` out of what breaks an agreement. It then arrives even across a block, and
 * outlives its cause's account, so that nobody waits at the roadside.
 */
export const createAlert =
  (notify: Notify) =>
  async (
    tx: Tx,
    userIds: string[],
    what: keyof typeof HEADINGS,
    ride: Ride,
    more?: Partial<Pick<Message, 'actorId' | 'link'>>,
  ) => {
    const { name, cityName } = await readTown(tx);
    const journey = journeyOf(ride.direction, name, cityName || 'Şehir');
    await notify(tx, userIds, {
      topic: 'ride',
      heading: HEADINGS[what],
      body: `${journey} · ${townClock(ride.departAt).format('DD.MM.YYYY HH:mm')}`,
      link: ridePath(ride.id),
      recordId: ride.id,
      ...more,
    });
  };

export type Alert = ReturnType<typeof createAlert>;
