/** Each section's key under `article`, and its icon. */
export const ARTICLE_SECTIONS = {
  method: [
    ['method.score', 'insights'],
    ['method.official', 'account-balance'],
    ['method.wastewater', 'water-drop'],
    ['method.underreport', 'groups'],
    ['method.missing', 'history'],
    ['method.levels', 'signal-cellular-alt'],
    ['method.profile', 'person'],
  ],
  privacy: [
    ['privacy.device', 'lock'],
    ['privacy.requests', 'north-east'],
    ['privacy.server', 'dns'],
    ['privacy.others', 'storefront'],
    ['privacy.deletion', 'delete-outline'],
  ],
  terms: [
    ['terms.purpose', 'info-outline'],
    ['terms.data', 'query-stats'],
    ['terms.trial', 'schedule'],
    ['terms.plans', 'autorenew'],
    ['terms.refunds', 'gavel'],
  ],
} as const;
