/** The usable report of each marketplace, as the user finds it there. */
export const REPORT_NAMES = {
  amazon: 'Amazon Unshipped Orders report (Seller Central > Orders > Order Reports)',
  ebay: 'eBay Orders report (Seller Hub > Orders > Awaiting dispatch > Download report)',
  etsy: 'Etsy Order Items file (Shop Manager > Settings > Options > Download Data)',
  shopify: 'Shopify orders export (Orders > Export > Export orders)',
};
