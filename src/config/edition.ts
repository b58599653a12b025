import type { ComponentType } from 'react';

import type { BillingService } from '@/services/billing';

/** What differs between builds. Metro chooses which module `@edition` names. */
export interface Edition {
  /** Without it the app is the free tier. */
  billing: BillingService | null;
  /** Shown at the end of Settings. */
  SettingsExtra: ComponentType | null;
}

export const edition: Edition = { billing: null, SettingsExtra: null };
