import { defineTexts } from '../i18n';

export const t = defineTexts('navigation', {
  Home: ['ANA SAYFA', 'HOME'],
  News: ['HABERLER', 'NEWS'],
  Food: ['YEMEK', 'FOOD'],
  Listings: ['İLANLAR', 'LISTINGS'],
  Profile: ['PROFİL', 'PROFILE'],
  signInFirst: ['Önce giriş yapın', 'Sign in first'],
  signInHint: ['Yalnızca cep telefonu numaranız gerekir.', 'All you need is your mobile number.'],
  notForYou: ['Bu sayfa için yetkiniz yok', 'You do not have access to this page'],
});
