import { reviewRefusals } from '@citylife/contract/reviews';
import { defineTexts, translateRefusals } from '../../i18n';

export const reviewText = defineTexts('reviews', {
  title: ['Değerlendirmeler', 'Reviews'],
  none: ['Henüz değerlendirme yok', 'No reviews yet'],
  unrated: ['Henüz puanı yok', 'Not rated yet'],
  rating: ['Puanı {{average}}, {{total}} değerlendirme', 'Rated {{average}}, reviews: {{total}}'],
  stars: ['5 üzerinden {{stars}} yıldız', '{{stars}} of 5 stars'],
  yourStars: ['Puanınız', 'Your rating'],
  yourWords: ['Yorumunuz (isteğe bağlı)', 'Your review (optional)'],
  isPublic: ['Adınızla birlikte herkese görünür.', 'Everyone sees it, with your name.'],
  remove: ['Değerlendirmemi sil', 'Delete my review'],
  removeTitle: ['Değerlendirmeniz silinsin mi?', 'Delete your review?'],
});

translateRefusals(reviewRefusals, { stars_required: '1 ile 5 arasında yıldız seçin' });
