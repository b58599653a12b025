import type { Edition } from '@/config/edition';

import { billing } from './billing';
import { DevPanel } from './DevPanel';

export const edition: Edition = { billing, SettingsExtra: DevPanel };
