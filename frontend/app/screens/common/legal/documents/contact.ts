import { defineDocument } from '../document';

export const contact = defineDocument(
  'contact',
  ['İletişim', 'Contact'],
  [
    [
      ['Bize ne zaman yazmalısınız?', 'When to write to us'],
      [
        '{{town}} uygulamasıyla ilgili sorularınız, bir editör kararına itirazınız, içerik kaldırma ve kişisel veri talepleriniz için bize ulaşın. Kurallara aykırı bir paylaşım için en hızlı yol, üzerindeki üç noktadan şikâyet etmektir.',
        'Get in touch with questions about the {{town}} app, to appeal against an editor’s decision, or with a request to take something down or about your personal data. For a post that breaks the rules, the quickest way is to report it from its three dots.',
      ],
    ],
  ],
);
