import fc from 'fast-check';
import { foldText } from './fold';

it.each([
  ['KÜCHE', 'kuche'],
  ['Ku\u0308che', 'kuche'],
  ['Straße', 'strasse'],
  ['STRAẞE', 'strasse'],
  ['Søvn', 'sovn'],
  ['Łazienka', 'lazienka'],
  ['Værelse', 'vaerelse'],
  ['Œil', 'oeil'],
  ['Đèn ngủ', 'den ngu'],
  ['Işık İÇ', 'isik ic'],
  ['Þvottahús', 'thvottahus'],
  ['ＴＶ\u3000２', 'tv 2'],
  ['ﾗﾝﾌﾟ', 'ランプ'],
  ['Mia’s', 'mia\'s'],
  ['ΦΩΣ φώς', 'φωσ φωσ'],
])('folds %s to %s', (text, folded) => {
  expect(foldText(text)).toBe(folded);
});

it.each(['кухня', '客厅', 'リビング', '거실', 'रसोई', 'ห้องนอน', '👨‍👩‍👧‍👦 ❤️ ™️ 1️⃣', ' (a.*) [b] \\ '])('leaves %s as it is', (text) => {
  expect(foldText(text)).toBe(text);
});

it('changes nothing the second time', () => {
  fc.assert(fc.property(fc.string({ unit: 'grapheme' }), (text) => {
    expect(foldText(foldText(text))).toBe(foldText(text));
  }), { seed: 1, numRuns: 1000 });
});
