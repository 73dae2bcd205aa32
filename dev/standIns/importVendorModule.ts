// Metro would try to bundle a literal `import()`.
// eslint-disable-next-line @typescript-eslint/no-implied-eval
const importUrl = new Function('url', 'return import(url)') as (url: string) => Promise<unknown>;

/** Loads an ES module, by its path under `node_modules`, outside the bundle. It suits WebAssembly builds. */
export function importVendorModule(modulePath: string): Promise<unknown> {
  return importUrl(`${location.origin}/vendor/${modulePath}`);
}
