import { reportRefusals } from '@citylife/contract/reports';
import { defineTexts, translateRefusals } from '../../i18n';

export const reportText = defineTexts('reports', {
  reason: ['Sorun nedir?', 'What is wrong?'],
  note: ['Not (isteğe bağlı)', 'Note (optional)'],
  noteHint: ['Notunuzu yalnızca editörler okur.', 'Only editors read your note.'],
  onContent: [
    'Şikâyetinizi bir editör inceler. {{limit}} kişinin şikâyet ettiği içerik o zamana kadar gizlenir. Yazarı, kimin şikâyet ettiğini göremez.',
    'An editor will look at it. What {{limit}} people report is hidden until then. Its author is not told who reported it.',
  ],
  onUser: [
    'Şikâyetinizi bir editör inceler. Bu kişi, kimin şikâyet ettiğini göremez.',
    'An editor will look at it. This person is not told who reported them.',
  ],
  emergency: ['Acil bir tehlike varsa 112’yi arayın.', 'If someone is in danger, call 112.'],
  send: ['Şikâyeti gönder', 'Send the report'],
  sent: ['Şikâyetiniz editöre iletildi', 'Your report was sent to the editors'],
});

translateRefusals(reportRefusals, {
  already_reported: 'Bunu daha önce şikâyet ettiniz',
  cannot_report_own: 'Kendinizi ya da kendi paylaşımınızı şikâyet edemezsiniz',
  cannot_remove_user: 'Kullanıcı kaldırılamaz. Hesabı askıya alabilirsiniz',
  cannot_suspend_editor: 'Editörler askıya alınamaz',
});
