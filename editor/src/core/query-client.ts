import { QueryClient } from '@tanstack/react-query';

/** A failure shows at once, and nothing waits to be sent later, when it may no longer be true. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
});
