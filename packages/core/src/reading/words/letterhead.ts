/** Any of the comma-separated patterns, in which a space may be missing. */
const anyOf = (patterns: string) =>
  `(?:${patterns.trim().split(/,\s+/).join('|').replace(/ /g, ' ?')})`;

/** What comes before a merchant's name. */
export const GREETING = new RegExp(
  `^.*?${anyOf(`
    welcome to, (s[ht]opping|dining|eating) at, for (visiting|choosing), willkommen (bei|im),
    einkauf bei, bienvenue (chez|à), bienvenidos? a, benvenuti d?a, bem-vindo ao?, welkom bij,
    selamat datang (di|ke), 欢迎光临`)}`,
  'i',
);

/** Kinds of business, and of company. */
export const TRADE = new RegExp(
  `${anyOf(`
    &, restaura, ristorante, trattoria, osteria, pizz, caf+[eé], coffee, kaffee, kopi, grill, kitchen,
    bistro, brasserie, tavern, diner, bakery, bäckerei, boulangerie, sushi, burger, steak, cuisine,
    food, buffet, brew, hotel, hostel, lodge, market, markt, mercado, marché, mart\\b, pharma,
    apothe, farmacia, warung, kedai, toko, restoran, 餐厅, 超市, 公司, 株式会社`)}|\\b${anyOf(`
    bar, pub, inn, deli, bbq, shop, store, house, inc, llc, ltd, co, gmbh, sdn, bhd, s\\.[al], sarl,
    s\\.?r\\.?l, lda, b\\.v`)}\\b`,
  'i',
);

/** Headings, small print and sentences. */
export const NO_NAME = new RegExp(
  `${anyOf(`
    receipt, invoice, welcome, thank, order, table, server, cashier, gues[ti], check, copy, survey,
    feedback, customer, duplicate, reprint, www, \\.com, @, :, rechnung, quittung, beleg, fa[ct]tur,
    ticket, scontrino, documento, struk, [領领][収收], 小票, 发票`)}|\\b${anyOf(`
    your?, our, we, us, please, qty, price, dine in, eat in, carry out, drive thru, date, ^sale, take out, to go, ^store\\W*(\\d+|$)`)}\\b`,
  'i',
);

/** Streets, postcodes and phone numbers. */
export const ADDRESS = new RegExp(
  anyOf(`
    ^\\d{3}, ^\\d+.*(st|street|ave?|avenue|rd|road|blvd|dr|drive|hwy|way|lane)\\b, \\b(street|ave|avenue|rd|road|blvd)\\W*$, \\d{5}$,
    \\d{3}\\D{1,2}\\d{3}, ^(j[l1]n?|jalan|rue|via|calle|c/|avda|rua|no|tel|ph|phone)\\b,
    (stra(ss|ß|b)e|str\\.|weg|platz|straat) \\d, \\w[,] [a-z]{2}\\W*\\d*$`),
  'i',
);

/** The name in a web address. */
export const WEBSITE =
  /(?:^|www\.|[ /])([a-z][a-z-]{2,24})\.(?:com|co|net|de|fr|es|it|nl|pt|ch)\b/i;
