import { rideRoutes } from '@citylife/contract/rides';
import { addDays, toIso, townDate, townInstant } from '@citylife/contract/time';
import { moveBooking, offerRide, reserve } from '../backend/src/testing/rides';
import { button, catchOutsideLinks, expect, field, shown, test } from './support/town';

const inDays = (days: number) => addDays(townDate(Date.now()), days);

test('3 seats and 600 TL are 150 TL a seat, and an accepted booking of 3 fills the ride', async ({
  town,
}) => {
  const driver = await town.resident({ displayName: 'Kemal' });
  const passenger = await town.resident({ displayName: 'Ayşe' });
  const driving = await town.open('/rides', driver);
  await expect(shown(driving, 'No rides found')).toBeVisible();
  await button(driving, 'Offer ride').click();
  await driving.getByLabel('Departure, Time').fill('07:30');
  await field(driving, 'Meeting point').fill('Belediye önü');
  await field(driving, 'Total fuel cost (TL)').fill('1,250.50');
  await button(driving, 'Publish').click();
  await expect(shown(driving, 'Write the amount like 1.250,50')).toBeVisible();
  await field(driving, 'Total fuel cost (TL)').fill('600');
  await button(driving, 'Publish').click();
  await expect(driving.getByRole('heading', { name: 'Tomorrow 07:30' })).toBeVisible();
  await expect(button(driving, 'Reserve')).toHaveCount(0);
  const [ride] = (await town.guest.call(rideRoutes.search)).items;
  expect(ride).toMatchObject({ departAt: toIso(townInstant(inDays(1), '07:30')), seatsTotal: 3 });

  const riding = await town.open('/rides', passenger);
  await button(riding, /Tomorrow 07:30/).click();
  await expect(riding.getByRole('heading', { name: 'Tomorrow 07:30' })).toBeVisible();
  await expect(shown(riding, '150 TL per seat')).toBeVisible();
  await riding.getByRole('radio', { name: '3', exact: true }).click();
  await button(riding, 'Reserve').click();
  await expect(shown(riding, 'Awaiting an answer')).toBeVisible();
  await expect(button(riding, /^Call/)).toHaveCount(0);

  await button(driving, 'Accept: Ayşe').click();
  await expect(button(driving, 'Call Ayşe, 0555 000 00 02')).toBeVisible();
  await expect(shown(riding, /^Full$/)).toBeVisible();
  const opened = await catchOutsideLinks(riding);
  await button(riding, /^Call Kemal/).click();
  await expect.poll(() => opened).toEqual([`tel:${driver.phone}`]);
  const watching = await town.open(`/rides/${ride.id}`);
  await expect(shown(watching, /^Full$/)).toBeVisible();
  for (const page of [riding, watching]) await expect(button(page, 'Reserve')).toHaveCount(0);

  await button(riding, 'Cancel booking').click();
  await button(riding, 'Yes, cancel').click();
  await expect(shown(driving, '3 seats left')).toBeVisible();
  await expect(button(riding, 'Reserve')).toBeVisible();
});

test('the search goes by direction and the town’s day, and stays offline', async ({ town }) => {
  const driver = await town.resident();
  const at = (days: number, time: string) => toIso(townInstant(inDays(days), time));
  await offerRide(driver, { departAt: at(1, '00:30'), meetingPoint: 'Otogar' });
  await offerRide(driver, { departAt: at(4, '23:30'), meetingPoint: 'Meydan' });
  await offerRide(driver, { departAt: at(4, '18:00'), meetingPoint: 'Gar', direction: 'to_town' });
  const page = await town.open('/rides');
  const rides = button(page, /per seat/);
  await expect(rides).toHaveCount(2);
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await expect(rides).toHaveText([/Tomorrow 00:30.*Otogar/]);
  await page.getByRole('radio', { name: 'Date' }).click();
  await page.getByRole('textbox', { name: 'Date' }).fill(inDays(4));
  await expect(rides).toHaveText([/Meydan/]);
  await page.getByRole('radio', { name: 'To Örnekova' }).click();
  await expect(rides).toHaveText([/Gar/]);

  await rides.click();
  await expect(button(page, 'Reserve')).toBeEnabled();
  await page.context().setOffline(true);
  await expect(button(page, 'Reserve')).toBeDisabled();
  await button(page, 'Back').click();
  await expect(shown(page, /^Offline$/)).toBeVisible();
  await expect(rides).toHaveText([/Gar/]);
});

test('My bookings follows the driver’s answer, and the cancelling of the ride', async ({
  town,
}) => {
  const [driver, passenger] = [await town.resident(), await town.resident()];
  const booking = await reserve(passenger, await offerRide(driver), 2);
  const riding = await town.open('/my-rides', passenger);
  const driving = await town.open('/my-rides', driver);
  const card = button(riding, /per seat/);
  await expect(card).toContainText('Awaiting an answer');
  await driving.getByRole('radio', { name: 'My offers' }).click();
  await button(driving, /1 request waiting/).click();
  await moveBooking(driver, booking, 'accepted');
  await expect(card).toContainText('Accepted');
  await button(driving, 'Cancel ride').click();
  await button(driving, 'Yes, cancel').click();
  await expect(card).toContainText('Cancelled');
});
