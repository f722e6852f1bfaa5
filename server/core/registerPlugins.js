import { readdir } from 'node:fs/promises';

/**
 * Registers the default export of each file in `directoryUrl` whose name matches `fileNamePattern`, in name order.
 * The imports are sequential because Jest's module linker fails on concurrent imports that share a dependency.
 */
export async function registerPlugins(app, directoryUrl, fileNamePattern = /\.js$/) {
  const fileNames = (await readdir(directoryUrl)).filter((fileName) => fileNamePattern.test(fileName));
  for (const fileName of fileNames.sort()) {
    const { default: plugin } = await import(new URL(fileName, directoryUrl).href);
    app.register(plugin);
  }
}
