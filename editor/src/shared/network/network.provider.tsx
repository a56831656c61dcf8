import { useQuery } from '@tanstack/react-query';
import {
  lineSchema,
  metaSchema,
  operatorSchema,
  type Line,
  type Operator,
} from '@ttr/contract';
import { createContext, use, type ReactNode } from 'react';
import { call } from '../../core/backend';
import { Loaded } from '../ui/loaded.component';

interface Network {
  zone: string;
  lines: ReadonlyMap<string, Line>;
  operators: ReadonlyMap<string, Operator>;
}

const byId = <Item extends { id: string }>(items: Item[]) =>
  new Map(items.map(item => [item.id, item]));

async function fetchNetwork(): Promise<Network> {
  const [meta, lines, operators] = await Promise.all([
    call(metaSchema, { url: '/meta' }),
    call(lineSchema.array(), { url: '/lines' }),
    call(operatorSchema.array(), { url: '/operators' }),
  ]);
  return {
    zone: meta.timeZone,
    lines: byId(lines),
    operators: byId(operators),
  };
}

const NetworkContext = createContext<Network | undefined>(undefined);

export function NetworkProvider({ children }: { children: ReactNode }) {
  const query = useQuery({
    queryKey: ['published', 'network'],
    queryFn: fetchNetwork,
  });
  return (
    <Loaded query={query}>
      {network => <NetworkContext value={network}>{children}</NetworkContext>}
    </Loaded>
  );
}

export function useNetwork(): Network {
  const network = use(NetworkContext);
  if (!network) throw new Error('useNetwork needs a NetworkProvider.');
  return network;
}
