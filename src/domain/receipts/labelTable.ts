export type LabelKind =
  | 'total'
  | 'subtotal'
  | 'surcharge'
  | 'discount'
  | 'rounding'
  | 'payment'
  | 'change'
  | 'metadata'
  | 'unknown';

type Language =
  | 'en'
  | 'zh'
  | 'ja'
  | 'ko'
  | 'de'
  | 'fr'
  | 'es'
  | 'pt'
  | 'it'
  | 'nl'
  | 'ms'
  | 'id';

interface LabelEntry {
  kind: LabelKind;
  /** Comma-separated keywords. Case, accents, spaces and punctuation are ignored. */
  keywords: Partial<Record<Language, string>>;
}

/**
 * The first entry with a matching keyword classifies a label, so "TOTAL SAVINGS"
 * is a discount. All languages apply to every receipt.
 */
export const LABEL_TABLE: readonly LabelEntry[] = [
  {
    kind: 'subtotal',
    keywords: {
      en: 'subtotal, sub ttl, sub tot, excl, excluding, exclusive, before tax, before gst, before discount, before rounding, taxable, vatable',
      zh: '小计, 小計, 原价, 原價',
      ja: '税抜, 対象',
      ko: '소계, 과세, 면세, 공급가',
      de: 'Zwischensumme, netto',
      fr: 'sous-total, total HT, montant HT, hors taxe',
      es: 'base imponible, sin IVA',
      it: 'imponibile',
      nl: 'subtotaal',
      ms: 'jumlah kecil, subjumlah',
    },
  },
  // The tax share of a total, worded like the totals of the next entry.
  {
    kind: 'surcharge',
    keywords: {
      en: 'total includes, included in total, gst payable, tax payable, tax due',
    },
  },
  // Totals whose wording also contains a keyword of a later entry.
  {
    kind: 'total',
    keywords: {
      en: 'grand total, to be paid, total inc, sales inc, amount incl, amt inc, payable inc, due incl, total tax incl, total vat incl, total gst incl, with tax, with gst, with vat, with tip, after tax, after discount, after rounding, after adj, rounded total, total rounded',
      zh: '价税合计, 含税合计, 含稅總計, 优惠后',
      ja: '合計 税込, 税込合計, 税込金額',
      de: 'Summe inkl, Gesamt inkl, Betrag inkl, Total inkl',
      fr: 'TTC',
      es: 'total IVA incl, total impuestos incl, total con IVA',
      pt: 'total com IVA',
      it: 'totale IVA incl',
      nl: 'totaal incl',
      ms: 'jumlah termasuk, perlu dibayar',
      id: 'total termasuk, total bayar, harus dibayar',
    },
  },
  {
    kind: 'change',
    keywords: {
      en: 'change, chng, cash back',
      zh: '找零, 找续, 找續, 找赎, 找錢',
      ja: '釣, おつり',
      ko: '거스름, 잔돈',
      de: 'Rückgeld, Wechselgeld, zurück',
      fr: 'rendu, monnaie',
      es: 'cambio, vuelto',
      pt: 'troco',
      it: 'resto',
      nl: 'wisselgeld, terug',
      ms: 'baki',
      id: 'kembali',
    },
  },
  {
    kind: 'rounding',
    keywords: {
      en: 'rounding, round off, round adj, rnd, adj, adjustment',
      zh: '抹零',
      ja: '端数',
      ko: '절사',
      de: 'Rundung',
      fr: 'arrondi',
      es: 'redondeo',
      pt: 'arredondamento',
      it: 'arrotondamento',
      nl: 'afronding',
      ms: 'pembundaran, pelarasan',
      id: 'pembulatan',
    },
  },
  {
    kind: 'discount',
    keywords: {
      en: 'discount, disc, saving, saved, save, coupon, voucher, promo',
      zh: '折扣, 优惠, 優惠, 节省',
      ja: '値引, 割引',
      ko: '할인',
      de: 'Rabatt, Nachlass, gespart, Ersparnis',
      fr: 'remise, réduction, économie',
      es: 'descuento, ahorro',
      pt: 'desconto, poupança',
      it: 'sconto, sconti, risparmio',
      nl: 'korting, voordeel',
      ms: 'diskaun, jimat',
      id: 'diskon, potongan, hemat',
    },
  },
  {
    kind: 'surcharge',
    keywords: {
      en: 'tax, taxes, vat, gst, hst, pst, service, svc, tip, gratuity, surcharge',
      zh: '税, 稅, 服务费, 服務費',
      ja: 'サービス料',
      ko: '부가세, 부가가치세, 세액, 봉사료',
      de: 'MwSt, USt, Steuer, Trinkgeld',
      fr: 'TVA, pourboire',
      es: 'IVA, impuesto, propina',
      pt: 'imposto, tributos, gorjeta',
      it: 'imposta, servizio',
      nl: 'BTW, fooi',
      ms: 'cukai, SST, caj',
      id: 'pajak, PPN, PB1',
    },
  },
  {
    kind: 'payment',
    keywords: {
      en: 'cash, tender, tend, paid, payment, received, card, credit, debit, visa, mastercard, amex, eftpos',
      zh: '现金, 現金, 实收, 實收, 微信, 支付宝, 银行卡, 信用卡',
      ja: '預, クレジット',
      ko: '현금, 받은금액, 받은돈, 카드',
      de: 'bar, Bargeld, gegeben, Karte, Zahlung',
      fr: 'espèces, carte, CB, reçu',
      es: 'efectivo, tarjeta, entregado',
      pt: 'dinheiro, numerário, cartão, pago',
      it: 'contanti, contante, pagamento, pagato, carta',
      nl: 'contant, pin, betaald',
      ms: 'tunai',
      id: 'bayar, kartu',
    },
  },
  {
    kind: 'metadata',
    keywords: {
      en: 'qty, quantity, number, total item, items sold, item count, points, date, time, tel, phone, remaining, previous, available, account balance',
      zh: '数量, 數量, 件数, 积分, 日期, 余额',
      ja: '点数, ポイント, 残高',
      ko: '수량, 포인트, 번호',
      de: 'Anzahl, Punkte, Datum',
      fr: 'nombre, quantité',
      es: 'cantidad, puntos, fecha',
      pt: 'qtd, pontos',
      it: 'pezzi, punti',
      nl: 'aantal, punten',
      ms: 'kuantiti, tarikh',
      id: 'poin, tanggal',
    },
  },
  {
    kind: 'total',
    keywords: {
      en: 'total, ttl, tot, balance, bal, due, amount, amt, to pay, payable',
      zh: '合计, 总计, 總計, 总额, 總額, 总金额, 總金額, 应付, 應付, 应收, 應收, 实付, 實付',
      ja: '合計, 総計, 総額, 会計, お買上, お買い上げ, 請求, 支払',
      ko: '합계, 총액, 총금액, 결제금액, 받을금액, 청구금액',
      de: 'Summe, gesamt, zu zahlen, Betrag',
      fr: 'à payer, montant',
      es: 'a pagar, importe',
      pt: 'valor total',
      it: 'totale, importo, da pagare',
      nl: 'totaal, te betalen, bedrag',
      ms: 'jumlah, amaun',
      id: 'tagihan',
    },
  },
];
