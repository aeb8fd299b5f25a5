/** Where the country's main language is not the region's. */
export const LOCAL_LANGUAGES: Record<string, string> = { 'CA-QC': 'fr' };

/** Machine-written, for names that CLDR lacks, misspells or has not updated. */
export const NAME_OVERRIDES: Record<string, Record<string, string>> = {
  'DE-BW': { ja: 'バーデン＝ヴュルテンベルク州' },
  'DE-BY': { ja: 'バイエルン州' },
  'DE-HE': { es: 'Hesse' },
  'DE-MV': { ja: 'メクレンブルク＝フォアポンメルン州' },
  'DE-NW': { ja: 'ノルトライン＝ヴェストファーレン州' },
  'DE-RP': { ja: 'ラインラント＝プファルツ州' },
  'DE-SH': { ja: 'シュレースヴィヒ＝ホルシュタイン州' },
  'DE-ST': { ja: 'ザクセン＝アンハルト州' },
  'FR-20R': { en: 'Corsica' },
  'FR-973': { en: 'French Guiana' },
  'FR-974': { en: 'Réunion' },
  'FR-ARA': { ja: 'オーヴェルニュ＝ローヌ＝アルプ地域圏' },
  'FR-BFC': { ja: 'ブルゴーニュ＝フランシュ＝コンテ地域圏' },
  'FR-CVL': {
    sv: 'Centre-Val de Loire',
    ja: 'サントル＝ヴァル・ド・ロワール地域圏',
    'zh-Hant': '中央-羅亞爾河谷',
  },
  'FR-GES': {
    en: 'Grand Est',
    pt: 'Grande Leste',
    sv: 'Grand Est',
    'zh-Hant': '大東部',
  },
  'FR-HDF': {
    pt: 'Altos da França',
    sv: 'Hauts-de-France',
    ja: 'オー＝ド＝フランス地域圏',
    'zh-Hant': '上法蘭西',
  },
  'FR-IDF': { ja: 'イル＝ド＝フランス地域圏' },
  'FR-NAQ': {
    sv: 'Nouvelle-Aquitaine',
    ja: 'ヌーヴェル＝アキテーヌ地域圏',
    'zh-Hant': '新阿基坦',
  },
  'FR-NOR': { en: 'Normandy', sv: 'Normandie' },
  'FR-OCC': { sv: 'Occitanien', 'zh-Hant': '奧克西塔尼' },
  'FR-PAC': {
    en: 'Provence-Alpes-Côte d’Azur',
    ja: 'プロヴァンス＝アルプ＝コート・ダジュール地域圏',
  },
  'FR-PDL': { en: 'Pays de la Loire' },
  'JP-13': { de: 'Tokio', es: 'Tokio', pt: 'Tóquio', nl: 'Tokio', pl: 'Tokio' },
  'US-DC': {
    fr: 'Washington D.C.',
    it: 'Washington D.C.',
    pt: 'Washington D.C.',
    pl: 'Dystrykt Kolumbii',
  },
  'US-MO': { 'zh-Hant': '密蘇里州' },
};
