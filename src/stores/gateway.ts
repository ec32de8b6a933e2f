import type { HomeGateway } from '@/lib/home/home-gateway';

let current: HomeGateway | undefined;

export function provideGateway(next: HomeGateway): void {
  current = next;
}

export function gateway(): HomeGateway {
  if (!current)
    throw new Error('No home driver has been started');
  return current;
}
