import { loadCatalog, readCatalogFile } from './loadCatalog.js';

export default async function registerCatalogJobs(app) {
  app.jobs.define({
    name: 'load-initial-catalog',
    runsAtStart: true,
    async handler() {
      // A restart must not replace a catalog that an operator has loaded.
      const hasCatalog = await app.db.queryRow('select from shop_items union all select from tasks limit 1');
      if (!hasCatalog) await loadCatalog(app.db, await readCatalogFile());
    },
  });
}
