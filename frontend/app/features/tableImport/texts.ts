import { importRefusals } from '@citylife/contract/tableImport';
import { defineTexts, translateRefusals } from '../../i18n';

export const t = defineTexts('tableImport', {
  cells: ['Tablodan yapıştırın', 'Paste from a spreadsheet'],
  chooseFile: ['CSV dosyası seçin', 'Choose a CSV file'],
  limits: [
    'En çok {{rows}} satır ve {{kB}} kB. Önizlemeden sonra kaydedersiniz.',
    'At most {{rows}} rows and {{kB}} kB. You save after the preview.',
  ],
  removeFile: ['Dosyayı kaldır', 'Remove the file'],
  preview: ['Önizle', 'Preview'],
  changeList: ['Listeyi değiştir', 'Change the list'],
  summary: [
    '{{added}} yeni, {{updated}} güncellenecek, {{unchanged}} aynı',
    '{{added}} new, {{updated}} to update, {{unchanged}} unchanged',
  ],
  toCorrect: [
    'Kaydetmeden önce {{count}} satırı düzeltin.',
    'Correct {{count}} row before saving.',
    'Correct {{count}} rows before saving.',
  ],
  ignored: ['Kullanılmayan sütunlar: {{columns}}', 'Columns not used: {{columns}}'],
  row: ['Satır {{row}}', 'Row {{row}}'],
  added: ['Yeni', 'New'],
  updated: ['Güncellenecek', 'To update'],
  unchanged: ['Aynı', 'Unchanged'],
  refused: ['Düzeltilmeli', 'To correct'],
  moreRows: ['{{count}} satır daha göster', 'Show {{count}} more'],
});

const HOW_TO_SAVE = '“CSV UTF-8” olarak kaydedin ya da hücreleri kopyalayıp uygulamaya yapıştırın';

translateRefusals(importRefusals, {
  table_unreadable: `Bu dosya metin olarak okunamıyor. ${HOW_TO_SAVE}`,
  table_garbled: `{{row}}. satırdaki “{{cell}}” bozuk ya da Türkçe olmayan harfler içeriyor. Dosyayı ${HOW_TO_SAVE}`,
  table_open_quote: '{{row}}. satırdaki tırnak işareti (") kapatılmamış',
  table_too_large: 'Liste en çok {{limit}} kB olabilir. Bölerek aktarın',
  table_too_many_rows: 'Liste en çok {{limit}} satır olabilir. Bölerek aktarın',
  table_no_rows: 'Listede hiç satır yok',
  table_no_headings: 'Listede bir başlık satırı olmalı. Örnek: {{example}}',
  table_repeated_column: '“{{first}}” ve “{{second}}” sütunları aynı anlama geliyor. Birini silin',
  table_has_problems: 'Hiçbir şey kaydedilmedi. Düzeltilecek satır sayısı: {{count}}',
  row_too_wide: 'Bu satırda başlıklardan fazla hücre var. Virgülleri kontrol edin',
  row_repeated: '{{row}}. satırda farklı bilgilerle zaten var',
});
