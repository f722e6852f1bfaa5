import { loadCatalog, readCatalogFile } from '../catalog/loadCatalog.js';
import { runCommand } from './runCommand.js';

await runCommand(async (db, commandArguments) => {
  if (commandArguments.length !== 1) throw new Error('Usage: npm run catalog -- FILE');
  const { titles, tasks, offers, shopItems } = await loadCatalog(db, await readCatalogFile(commandArguments[0]));
  console.log(`Loaded ${titles} titles, ${tasks} tasks, ${offers} offers and ${shopItems} shop items.`);
});
