import { describe, it } from 'vitest';
import { MEAL, reads } from '../../../../../test/support/printed';

describe('languages', () => {
  it.each([
    ['German', 'Zwischensumme', 'Rabatt', 'MwSt', 'Summe', 'Gegeben', 'Rückgeld'],
    ['French', 'Sous-total', 'Remise', 'T.V.A.', 'Net à payer', 'Espèces', 'Rendu'],
    ['Spanish', 'Subtotal', 'Descuento', 'I.V.A.', 'Importe', 'Efectivo', 'Cambio'],
    ['Italian', 'Subtotale', 'Sconto', 'IVA', 'Totale', 'Contanti', 'Resto'],
    ['Portuguese', 'Subtotal', 'Desconto', 'Imposto', 'Valor total', 'Dinheiro', 'Troco'],
    ['Dutch', 'Subtotaal', 'Korting', 'BTW', 'Te betalen', 'Contant', 'Wisselgeld'],
    ['Indonesian', 'Sub Total', 'Diskon', 'Pajak', 'Total Bayar', 'Tunai', 'Kembali'],
    ['Malay', 'Jumlah Kecil', 'Diskaun', 'Cukai', 'Jumlah Besar', 'Bayaran', 'Baki'],
    ['Chinese', '小计', '折扣', '税额', '合计', '现金', '找零'],
    ['Japanese', '小計', '値引', '消費税', '合計', 'お預り', 'お釣'],
  ])('knows the keywords of %s, even where nothing adds up', (language, ...words) => {
    const amounts = ['10.90', '1.00', '0.70', '10.40', '20.00', '9.60'];
    const foot = words.map((word, at) => `${word} | ${amounts[at]}`).join('; ');
    reads(language, `${MEAL}; ${foot}`, '600 450 discount 100 tax 70 = 1040');
  });
});
