import type { Entitlement } from '@/rules/entitlement';

/** The app stores' billing. A call that cannot reach the store rejects. */
export interface BillingService {
  getEntitlement(): Promise<Entitlement>;
  purchase(productId: string): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
}
