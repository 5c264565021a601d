import { defineDocument } from '../document';

export const rules = defineDocument(
  'rules',
  ['Topluluk kuralları', 'Community rules'],
  [
    [
      ['Komşunuzla konuşur gibi yazın', 'Write as you would speak to a neighbour'],
      [
        '{{town}} hepimizin. Eleştirin; ama hakaret etmeyin, tehdit etmeyin, kimseyi hedef göstermeyin. Köken, inanç, cinsiyet ya da engellilik üzerinden nefret söylemi yasaktır.',
        '{{town}} belongs to all of us. Criticise, but do not insult, threaten or single anyone out. Hate over origin, belief, gender or disability is forbidden.',
      ],
    ],
    [
      ['Bildiğinizi yazın', 'Post what you know'],
      [
        'Söylentiyi haber gibi sunmayın. Yanıldıysanız paylaşımınızı düzeltin. Başka bir kişi ya da kurum gibi davranmayın.',
        'Do not pass off a rumour as news. If you were wrong, correct your post. Do not pose as another person or as a public body.',
      ],
    ],
    [
      ['Özel hayata saygı gösterin', 'Respect private life'],
      [
        'Başkasının telefonunu, adresini, plakasını ya da fotoğrafını izinsiz paylaşmayın. Çocuklar konusunda özellikle dikkatli olun.',
        'Do not post someone’s phone number, address, number plate or photo without their consent. Take special care with children.',
      ],
    ],
    [
      ['Bunlara yer yok', 'What has no place here'],
      [
        'Müstehcenlik, şiddet görüntüleri, dolandırıcılık, yasa dışı mal ve hizmetler, sahte değerlendirmeler ve size ait olmayan eserler. Reklamın yeri haber akışı değil, ilanlardır.',
        'Sexual or violent content, scams, illegal goods and services, fake reviews, and work that is not yours. Advertising belongs in the listings, not in the news.',
      ],
    ],
    [
      ['Kural çiğnenirse', 'When a rule is broken'],
      [
        'Paylaşımdaki üç noktaya dokunarak şikâyet edebilir ya da yazarını engelleyebilirsiniz. Beş kişinin şikâyet ettiği içerik, editör inceleyene kadar gizlenir. Editör içeriği geri yükler ya da kaldırır; yazarı bir yıla kadar askıya alabilir. Yalnızca katılmadığınız bir görüş için şikâyette bulunmayın.',
        'Tap the three dots on a post to report it or to block its author. What five people report is hidden until an editor has looked. The editor restores or removes it, and may suspend its author for up to a year. Do not report something only because you disagree with it.',
      ],
    ],
  ],
);
