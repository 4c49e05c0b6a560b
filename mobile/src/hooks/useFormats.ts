import { createContext } from 'react';

import type { Formats } from '../lib/format/createFormats';
import { useRequiredContext } from './useRequiredContext';

export const FormatsContext = createContext<Formats | null>(null);

export function useFormats(): Formats {
  return useRequiredContext(FormatsContext, 'ClockProvider');
}
