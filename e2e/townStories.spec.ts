import { officialRoutes } from '@citylife/contract/officials';
import { addDays, townDate } from '@citylife/contract/time';
import { postNews } from '../backend/src/testing/news';
import { testPhoto } from '../backend/src/testing/photos';
import { cardOf } from './support/feed';
import { addPhoto, button, catchOutsideLinks, expect, field, shown, test } from './support/town';

async function appointMuhtar(town) {
  const muhtar = await town.resident({ displayName: 'Hasan Demir' });
  const body = { title: 'Fatih Muhtarlığı', neighbourhoodIds: ['fatih', 'gazi'] };
  await (await town.editor()).call(officialRoutes.appoint, { params: { id: muhtar.id }, body });
  return muhtar;
}

test('a muhtar announces a water cut, and the right streets know at once', async ({ town }) => {
  const muhtar = await town.open('/compose', await appointMuhtar(town));
  const inGazi = await town.open('/news', await town.resident({ neighbourhoodId: 'gazi' }));
  const elsewhere = await town.open('/', await town.resident({ neighbourhoodId: 'zafer' }));
  await expect(shown(inGazi, 'Be the first to post')).toBeVisible();

  await muhtar.getByRole('radio', { name: 'Announcement' }).click();
  await field(muhtar, 'Title').fill('Yarın sular kesilecek');
  await button(muhtar, 'Your other neighbourhoods: Choose').click();
  await muhtar.getByRole('checkbox', { name: 'Gazi' }).click();
  await button(muhtar, 'Done').click();
  await muhtar.getByRole('radio', { name: 'Water' }).click();
  const tomorrow = addDays(townDate(Date.now()), 1);
  await muhtar.getByLabel('Starts, Date').fill(tomorrow);
  await muhtar.getByLabel('Ends, Date').fill(tomorrow);
  await button(muhtar, 'Publish').click();
  await expect(shown(muhtar, 'The end must be in the future, and after the start')).toBeVisible();
  await muhtar.getByLabel('Ends, Time').fill('17:00');
  await button(muhtar, 'Publish').click();

  await expect(inGazi.getByTestId('pinned')).toContainText(
    /Yarın sular kesilecek.*Fatih Muhtarlığı.*Tomorrow 09:00–17:00/,
  );
  await button(inGazi, 'Notifications, 1 unread').click();
  await button(inGazi, /^Water cut/).click();
  await expect(inGazi.getByRole('heading', { name: 'Yarın sular kesilecek' })).toBeVisible();
  await expect(shown(elsewhere, 'Yarın sular kesilecek')).toBeVisible();
  await expect(button(elsewhere, 'Notifications')).toBeVisible();
});

test('a resident reports a pothole, a neighbour backs it, and both see it fixed', async ({
  town,
}) => {
  const [reporter, neighbour] = [
    await town.open('/compose', await town.resident()),
    await town.open('/compose', await town.resident()),
  ];
  const chooseRoad = async (page) => {
    await button(page, 'Report it as a problem').click();
    await page.getByRole('radio', { name: 'Road' }).click();
  };
  await chooseRoad(reporter);
  await field(reporter, 'Title').fill('Okul önünde çukur');
  await button(reporter, 'Publish').click();
  await expect(shown(reporter, 'Me too · 0')).toBeVisible();

  await chooseRoad(neighbour);
  await cardOf(neighbour, 'Okul önünde çukur').getByRole('checkbox').click();
  await expect(shown(reporter, 'Me too · 1')).toBeVisible();
  await neighbour.getByRole('link', { name: 'Okul önünde çukur' }).click();
  await field(neighbour, 'Write a comment…').fill('Lastiğim patladı, 0312 123 45 67');
  await button(neighbour, 'Send').click();
  const opened = await catchOutsideLinks(reporter);
  await reporter.getByRole('link', { name: '0312 123 45 67' }).click();
  await expect.poll(() => opened).toEqual(['tel:+903121234567']);
  await button(reporter, 'Reply').click();
  await field(reporter, 'Write a comment…').fill('Geçmiş olsun');
  await button(reporter, 'Send').click();
  await expect(neighbour.getByTestId('comment')).toHaveCount(2);

  const muhtar = await town.open(new URL(reporter.url()).pathname, await appointMuhtar(town));
  await button(muhtar, 'Update the status').click();
  await muhtar.getByRole('radio', { name: 'Resolved' }).click();
  await field(muhtar, 'Note').fill('Asfalt döküldü');
  await muhtar.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  for (const page of [reporter, neighbour])
    await expect(page.getByRole('listitem').last()).toContainText(
      /Resolved.*Asfalt döküldü.*Hasan Demir/,
    );
  await expect(button(neighbour, 'Update the status')).toHaveCount(0);
});

test('the paper breaks a story, and corrects it in the open', async ({ town }) => {
  const [paper, reader] = [
    await town.open('/compose', await town.editor()),
    await town.open('/', await town.resident()),
  ];
  await paper.getByRole('radio', { name: 'Press' }).click();
  await field(paper, 'Title').fill('Okullar salı günü tatil');
  await field(paper, 'Source name (optional)').fill('Örnekova Postası');
  await field(paper, 'Source link (optional)').fill('posta.example/kar');
  await paper.getByRole('switch', { name: 'Breaking news' }).click();
  await button(paper, 'Publish').click();

  await expect(button(reader, 'Notifications, 1 unread')).toBeVisible();
  await button(reader, 'BREAKING Okullar salı günü tatil').click();
  await expect(button(reader, 'Source: Örnekova Postası')).toBeVisible();

  await button(paper, 'More actions').click();
  await button(paper, 'Edit').click();
  await field(paper, 'Title').fill('Okullar çarşamba günü tatil');
  await field(paper, 'Details').fill('Düzeltme: günü yanlış yazmıştık.');
  await button(paper, 'Save').click();
  await expect(paper.getByRole('heading', { name: 'Okullar çarşamba günü tatil' })).toBeVisible();

  await expect(shown(reader, 'Düzeltme: günü yanlış yazmıştık.')).toBeVisible();
  await expect(shown(reader, /· edited/)).toBeVisible();
  await button(reader, 'Corrections').click();
  await expect(shown(reader, /^Earlier text/)).toBeVisible();
  await expect(reader.getByText('Okullar salı günü tatil', { exact: true }).last()).toBeVisible();
});

test('a story is never cropped, steps by taps, and is deleted by its author', async ({ town }) => {
  const author = await town.open('/', await town.resident({ displayName: 'Ayşe' }));
  const viewer = await town.open('/', undefined, { viewport: { width: 700, height: 500 } });
  for (const width of [1500, 300]) {
    await button(author, 'Add story').click();
    await addPhoto(author, width, 600);
    await button(author, 'Share').click();
    await expect(button(author, /tory: Ayşe/)).toBeVisible();
  }
  await viewer.reload({ waitUntil: 'networkidle' });
  await button(viewer, 'New story: Ayşe').click();
  await button(viewer, 'Pause').click();
  const frame = viewer.getByTestId('story-frame');
  const photo = frame.locator('img');
  const shape = () =>
    photo.evaluate((image) => (image.naturalWidth > image.naturalHeight ? 'wide' : 'tall'));
  await expect(photo).toHaveCSS('object-fit', 'contain');
  const box = await frame.boundingBox();
  expect(box.width / box.height).toBeCloseTo(9 / 16, 2);
  expect(box.y + box.height).toBeLessThanOrEqual(500);
  await expect.poll(shape).toBe('wide');
  await viewer.mouse.click(600, 250);
  await expect.poll(shape).toBe('tall');
  await viewer.mouse.click(60, 250);
  await expect.poll(shape).toBe('wide');
  // Holding is not a tap.
  await viewer.mouse.click(600, 250, { delay: 800 });
  expect(await shape()).toBe('wide');
  await button(viewer, 'Close').click();
  await expect(button(viewer, 'Story: Ayşe')).toBeVisible();

  for (let left = 2; left > 0; left--) {
    await button(author, /tory: Ayşe/).click();
    await button(author, 'More actions').click();
    await button(author, 'Delete').click();
    await author
      .getByRole('dialog', { name: 'Delete this story?' })
      .getByRole('button', { name: 'Delete' })
      .click();
    await expect(button(author, 'Add story')).toBeVisible();
  }
  await expect(button(viewer, /tory: Ayşe/)).toHaveCount(0);
});

test('the gallery shows every photo with its description, and closes onto the feed', async ({
  town,
}) => {
  const author = await town.resident();
  const photoKeys = [];
  for (let count = 0; count < 4; count++)
    photoKeys.push((await author.upload(await testPhoto(800, 600))).key);
  await postNews(author, {
    title: 'Dört fotoğraf',
    photoKeys,
    photoDescriptions: { [photoKeys[3]]: 'Son kare' },
  });
  const page = await town.open('/news');
  await button(page, 'Photo 3 of 4').click();
  await expect(shown(page, '3 / 4')).toBeVisible();
  await button(page, 'Next').click();
  await expect(page.getByRole('img', { name: 'Son kare' })).toBeInViewport({ ratio: 0.9 });
  await page.mouse.click(195, 420);
  await button(page, 'Close').click();
  await expect(cardOf(page, 'Dört fotoğraf')).toBeVisible();
});
