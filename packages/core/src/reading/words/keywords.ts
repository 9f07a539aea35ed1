/** What a keyword says about its row. */
export type Cue =
  | 'total'
  | 'due'
  | 'subtotal'
  | 'tax'
  | 'included'
  | 'excluded'
  | 'fee'
  | 'tip'
  | 'suggestion'
  | 'rounding'
  | 'discount'
  | 'wholeBill'
  | 'saved'
  | 'void'
  | 'deposit'
  | 'bottleReturn'
  | 'tender'
  | 'prepaid'
  | 'change'
  | 'voucher'
  | 'department'
  | 'count'
  | 'aside';

/** Comma-separated. Case, accents, spaces and punctuation do not count, and the longest match wins. */
export const KEYWORDS: Record<string, Partial<Record<Cue, string>>> = {
  english: {
    total:
      'total, totl, ttl, tot, tl, grand total, amount, amt, total sale, order total, check total, bill total, purchase',
    due: 'due, balance, bal, to pay, payable, please pay, you pay, owed',
    subtotal:
      'subtotal, sub w tax, sub ttl, subtot, subtl, sub totl, sbtl, stl, net total, net amount, net sales, item total, items total, merchandise, mdse',
    tax: 'tax, taxes, tax I, tx, txtl, sales tax, state tax, city tax, local tax, service tax, vat, gst, hst, pst, qst, sst, cgst, sgst',
    included: 'incl, inc, included, includes, including, inclusive, with, after',
    excluded:
      'excl, excluded, excluding, exclusive, before, pre tax, net, nett, taxable, txbl, bar subtotal, bar total',
    fee: 'service, service charge, serv charge, svc, svc chg, srv chg, serv, svr chg, charge, surcharge, discretionary, fee, delivery, shipping, handling',
    tip: 'tip, tips, gratuity, grat, auto grat',
    suggestion: 'suggested, suggestion, guide, recommended',
    rounding: 'rounding, round, rounded, round off, rnd, rounding adj, rounding adjustment',
    discount:
      'discount, disc, dsc, coupon, cpn, promo, promotion, off, comp, markdown, rebate, less, offer',
    wholeBill: 'order, bill, check, basket, entire',
    saved: 'saved, save, you save, saving, savings',
    void: 'void, voided, cancel, cancelled, canceled, correction, refund, return, returned',
    deposit: 'deposit, dep, crv, bottle deposit, redemption value',
    bottleReturn: 'bottle return, bottle refund, deposit return, deposit refund, empties',
    tender:
      'cash, card, visa, mastercard, master, maestro, amex, american express, discover, debit, credit, eftpos, interac, paypal, tender, tend, tendered, payment, paid, received, gift card, gift voucher, gift certificate, contactless',
    voucher: 'voucher',
    department:
      'food, beverage, beverages, bev, drinks, liquor, alcohol, wine, beer, spirits, room charge, fuel total, fuel sale',
    prepaid: 'prepaid, prepayment, advance, deposit paid, down payment',
    change: 'change, change due, cash back',
    count: 'items, item count, qty, quantity, sold',
    aside:
      'regular price, reg price, reg, original price, orig, was, list price, unit price, item price, retail, comparable value, msrp, points, remaining, exchange rate, card balance, new balance, available balance, new price, sale price, tare, carried forward, brought forward',
  },
  german: {
    total:
      'summe, gesamt, gesamtbetrag, gesamtsumme, endbetrag, endsumme, rechnungsbetrag, betrag, brutto',
    due: 'zu zahlen, zahlbetrag, saldo, restbetrag',
    subtotal: 'zwischensumme, zw summe, zwischentotal',
    tax: 'mwst, ust, mehrwertsteuer, umsatzsteuer, steuer, kurtaxe',
    included: 'inkl, enthalten, enth, davon',
    excluded: 'netto, nettobetrag, nettoumsatz, ohne, exkl',
    fee: 'bedienung, gebühr, versand, versandkosten, zuschlag',
    tip: 'trinkgeld',
    rounding: 'rundung, rundungsdifferenz',
    discount: 'rabatt, nachlass, preisvorteil, aktion, skonto',
    saved: 'gespart, ersparnis, sie sparen',
    void: 'storno, sofortstorno, retoure, rückgabe',
    deposit: 'pfand',
    bottleReturn: 'leergut, leerg, pfandbon, pfandrückgabe',
    tender: 'bar, bargeld, barzahlung, gegeben, geg, karte, kartenzahlung, ec, girocard, bezahlt',
    voucher: 'gutschein',
    department: 'speisen, getränke',
    prepaid: 'anzahlung, vorauszahlung',
    change: 'rückgeld, zurück, wechselgeld, retourgeld',
    count: 'artikel, posten, anzahl',
    aside: 'punkte, normalpreis, statt, kurs, übertrag',
  },
  french: {
    total: 'montant, somme, ttc, total ttc',
    due: 'à payer, net à payer, reste à payer, solde',
    subtotal: 'sous total',
    tax: 'tva, taxe, tps, tvq',
    included: 'dont, compris, incluse',
    excluded: 'ht, hors taxe',
    fee: 'frais, livraison',
    tip: 'pourboire',
    rounding: 'arrondi',
    discount: 'remise, réduction, rabais',
    saved: 'économie, économisé',
    void: 'annulation, annulé, remboursement',
    deposit: 'consigne',
    bottleReturn: 'retour consigne, déconsigne',
    tender: 'espèces, carte, cb, carte bancaire, chèque, reçu, règlement, paiement, comptant',
    prepaid: 'acompte, arrhes',
    change: 'rendu, monnaie, à rendre',
    count: 'articles',
    aside: 'prix unitaire, prix unit',
  },
  spanish: {
    total: 'importe',
    due: 'a pagar, pendiente',
    tax: 'iva, igic, igv, impuesto, impuestos, cuota',
    included: 'incluido, incluidos',
    excluded: 'base, base imponible, sin iva',
    fee: 'servicio, envío, recargo',
    tip: 'propina',
    suggestion: 'sugerida',
    rounding: 'redondeo',
    discount: 'descuento, dto, cupón',
    saved: 'ahorro',
    void: 'anulación, anulado',
    deposit: 'envase',
    tender: 'efectivo, tarjeta, entregado, entrega, pagado, contado',
    prepaid: 'anticipo',
    change: 'cambio, devolución, vuelto',
    count: 'artículos',
  },
  italian: {
    total: 'totale, totale complessivo, importo',
    due: 'da pagare',
    subtotal: 'subtotale, totale parziale',
    tax: 'imposta',
    included: 'di cui, inclusa',
    excluded: 'imponibile',
    fee: 'servizio',
    tip: 'mancia',
    rounding: 'arrotondamento',
    discount: 'sconto',
    saved: 'risparmio, risparmiato',
    void: 'annullo, reso',
    deposit: 'cauzione',
    tender: 'contanti, contante, carta, bancomat, pagamento, pagato',
    prepaid: 'acconto, caparra',
    change: 'resto',
    count: 'articoli, pezzi',
  },
  portuguese: {
    total: 'valor total',
    tax: 'imposto, tributos, icms',
    fee: 'serviço, taxa de serviço, taxa de entrega',
    tip: 'gorjeta',
    rounding: 'arredondamento',
    discount: 'desconto',
    saved: 'poupança, poupou',
    void: 'cancelado, estorno',
    deposit: 'vasilhame',
    tender: 'dinheiro, numerário, cartão, multibanco, pago, pix',
    prepaid: 'adiantamento',
    change: 'troco',
    count: 'itens, artigos',
  },
  dutch: {
    total: 'totaal, bedrag',
    due: 'te betalen, te voldoen',
    subtotal: 'subtotaal',
    tax: 'btw, toeristenbelasting',
    included: 'inclusief, waarvan',
    excluded: 'exclusief',
    fee: 'toeslag, verzendkosten, bezorgkosten',
    tip: 'fooi',
    rounding: 'afronding',
    discount: 'korting',
    saved: 'voordeel, bespaard',
    void: 'retour, correctie',
    deposit: 'statiegeld',
    bottleReturn: 'emballage, statiegeld retour',
    tender: 'contant, pin, pinnen, betaald',
    prepaid: 'aanbetaling',
    change: 'wisselgeld, terug',
    count: 'aantal, artikelen',
  },
  indonesian: {
    total: 'jumlah, total bayar, total belanja, tagihan',
    subtotal: 'harga jual',
    tax: 'pajak, ppn, pb1, pjk',
    included: 'termasuk',
    excluded: 'dpp, sebelum',
    fee: 'layanan, biaya, ongkir',
    rounding: 'pembulatan',
    discount: 'diskon, potongan',
    saved: 'hemat',
    void: 'batal',
    tender: 'tunai, bayar, dibayar, pembayaran, kartu, qris',
    prepaid: 'uang muka',
    change: 'kembali, kembalian',
  },
  malay: {
    total: 'jumlah besar',
    subtotal: 'jumlah kecil',
    tax: 'cukai',
    fee: 'caj perkhidmatan, caj servis',
    rounding: 'pelarasan, pembundaran',
    discount: 'diskaun',
    saved: 'jimat',
    tender: 'bayaran, kad',
    change: 'baki',
  },
  chinese: {
    total: '合计, 总计, 總計, 总额, 總額, 总金额, 总价',
    due: '应付, 應付, 应收, 應收',
    subtotal: '小计',
    tax: '税额, 稅, 增值税',
    included: '含税, 含稅',
    excluded: '不含税, 未稅',
    fee: '服务费, 服務費, 配送费',
    tip: '小费, 小費',
    rounding: '抹零, 舍入',
    discount: '折扣, 优惠, 優惠, 折让',
    saved: '节省',
    void: '退货, 退菜, 取消',
    deposit: '押金',
    tender: '现金, 实收, 实付, 支付, 付款, 微信, 银行卡, 信用卡',
    prepaid: '预付, 定金',
    change: '找零, 找赎, 找回',
    count: '件数, 数量',
    aside: '原价, 积分, 余额',
  },
  japanese: {
    total: '合計, 総計, 総額, 会計, お買上',
    due: '請求',
    subtotal: '小計',
    tax: '税, 消費税, 外税',
    included: '内税, 税込, 内消費税, 内消费税',
    excluded: '税抜, 対象, 对象',
    fee: 'サービス料, 手数料, 送料',
    rounding: '端数',
    discount: '値引, 值引, 割引, クーポン',
    void: '返品',
    tender: '現金, 預, クレジット, カード, 支払',
    prepaid: '前受金, 内金',
    change: '釣, おつり',
    count: '点数',
    aside: 'ポイント, 残高',
  },
};
