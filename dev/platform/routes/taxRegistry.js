import { DEMO_SELLERS } from '../../demo/sellers.js';
import { formatRegistryRow, REGISTRY_HEADER } from '../../demo/taxRegistry.js';

/** A brand's first branch is its headquarters. */
function formatDemoRow(seller) {
  const headquarters = DEMO_SELLERS.find(({ brandId }) => brandId === seller.brandId);
  return formatRegistryRow({ ...seller, headquartersId: headquarters.sellerId });
}

export default async function registerTaxRegistry(platform) {
  /** `createBody` returns a string or a stream. */
  const controls = { statusCode: 200, createBody: () => REGISTRY_HEADER + DEMO_SELLERS.map(formatDemoRow).join('') };
  platform.controls.taxRegistry = controls;

  platform.get('/data/BGMOPEN1.csv', (_request, reply) =>
    reply.code(controls.statusCode).type('text/csv').send(controls.createBody()),
  );
}
