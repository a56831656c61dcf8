import { QueryClient } from '@tanstack/react-query';
import { MINUTE } from '@ttr/contract';

export const queryClient = new QueryClient({
  defaultOptions: { queries: { gcTime: 10 * MINUTE } },
});
