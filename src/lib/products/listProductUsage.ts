import type { Product } from '@/src/types/product';
import type { Session } from '@/src/types/session';

export type ProductUsage = { product: Product; lastSession: Session | undefined };

/** Returns `products` by the start of their last session, latest first. Unused ones come last. */
export function listProductUsage(products: Product[], sessions: Session[]): ProductUsage[] {
  const lastSessionById = new Map<string | null, Session>();
  for (const session of sessions) {
    const lastSession = lastSessionById.get(session.productId);
    if (!lastSession || session.startedAt >= lastSession.startedAt) {
      lastSessionById.set(session.productId, session);
    }
  }

  return products
    .map((product) => ({ product, lastSession: lastSessionById.get(product.id) }))
    .sort((first, second) => getLastUseTime(second) - getLastUseTime(first));
}

function getLastUseTime({ lastSession }: ProductUsage): number {
  return lastSession ? Date.parse(lastSession.startedAt) : 0;
}
