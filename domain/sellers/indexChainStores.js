import { formatStoreName } from './storeName.js';

const SELLER_ID_LENGTH = 8;

/** Returns a function from a seller ID to its `{ storeName, category, districtCode }`, or to undefined. */
export function indexChainStores(chains) {
  const branchesBySellerId = new Map();
  for (const chain of chains) {
    for (const line of chain.branches.split('\n')) {
      branchesBySellerId.set(line.slice(0, SELLER_ID_LENGTH), { chain, line });
    }
  }

  return function findChainStore(sellerId) {
    if (!branchesBySellerId.has(sellerId)) return undefined;
    const { chain, line } = branchesBySellerId.get(sellerId);
    const [, districtCode, branchName] = line.split('\t');
    const storeName = formatStoreName({ brand: chain.brand, branchName });
    return { storeName, category: chain.category, districtCode: districtCode || null };
  };
}
