import { defineTexts } from '../../i18n';

export const storyText = defineTexts('stories', {
  add: ['Ekle', 'Add'],
  addStory: ['Hikâye ekle', 'Add story'],
  addHint: [
    'Fotoğrafınız kırpılmadan, 24 saat boyunca herkese görünür.',
    'Your photo is shown to everyone, uncropped, for 24 hours.',
  ],
  photo: ['Fotoğraf', 'Photo'],
  shared: ['Hikâyeniz paylaşıldı', 'Your story is up'],
  of: ['Hikâye: {{name}}', 'Story: {{name}}'],
  unseenOf: ['Yeni hikâye: {{name}}', 'New story: {{name}}'],
  pause: ['Duraklat', 'Pause'],
  resume: ['Sürdür', 'Resume'],
  deleteTitle: ['Hikâye silinsin mi?', 'Delete this story?'],
});
