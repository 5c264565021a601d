import sharp from 'sharp';

export const testPhoto = (width = 400, height = 300) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
