/** The one subscription on offer. Its price is set in the stores, which show it when buying. */
export const PLAN: { name: string; period: 'month' | 'year'; productId: string } = {
  name: 'Ponder Farm Family',
  period: 'month',
  productId: 'ponder_farm_family_monthly',
};
