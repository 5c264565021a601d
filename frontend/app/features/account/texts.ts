import { accountRefusals, DELETED_USER_NAME } from '@citylife/contract/accounts';
import { defineTexts, translateRefusals } from '../../i18n';

export const accountText = defineTexts('account', {
  deletedUser: ['Silinmiş kullanıcı', DELETED_USER_NAME],
  editProfile: ['Profili düzenle', 'Edit profile'],
  displayName: ['Adınız', 'Your name'],
  displayNameHint: ['Paylaşımlarınızda bu ad görünür.', 'This is shown on what you post.'],
  report: ['Şikâyet et', 'Report'],
  reportUser: ['Kullanıcıyı şikâyet et', 'Report the user'],
  block: ['Kullanıcıyı engelle', 'Block the user'],
  blockTitle: ['{{name}} engellensin mi?', 'Block {{name}}?'],
  blockMessage: [
    'Paylaşımlarını görmezsiniz; size yanıt yazamaz. Engeli Profil’den kaldırabilirsiniz.',
    'You will not see what they post, and they cannot reply to you. You can undo this in Profile.',
  ],
  blockConfirm: ['Engelle', 'Block'],
  blocked: ['Engellendi', 'Blocked'],
  hidden: [
    'Şikâyetler üzerine gizlendi; editör inceleyene kadar başkaları göremez. Neden: {{reason}}',
    'Hidden after reports: others cannot see it until an editor has looked. Reason: {{reason}}',
  ],
  signOutTitle: ['Çıkış yapılsın mı?', 'Sign out?'],
  signOutMessage: [
    'Bu telefondaki taslaklarınız silinir.',
    'Your drafts on this phone will be deleted.',
  ],
});

translateRefusals(accountRefusals, {
  wrong_code: 'Kod yanlış ya da süresi dolmuş',
  bad_code: '6 haneli kodu yazın',
  bad_name: 'Harf kullanın; emoji ve simge olamaz',
  terms_required: 'Devam etmek için koşulları kabul edin',
  cannot_block_self: 'Kendinizi engelleyemezsiniz',
  sms_failed: 'Kod gönderilemedi. Birazdan yeniden deneyin',
});
