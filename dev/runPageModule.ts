import type { Runtime } from '@/runtime/Runtime'

type PageModule = (runtime: Runtime, input: unknown) => unknown

/** Test and benchmark code that needs the app's own module instances, such as data seeding. */
const PAGE_MODULE_LOADERS =
  import.meta.env.MODE === 'test'
    ? import.meta.glob<PageModule>('../{bench,test}/**/*.page.ts', { import: 'default' })
    : {}

export async function runPageModule(
  runtime: Runtime,
  modulePath: string,
  input: unknown
): Promise<unknown> {
  const loadModule = PAGE_MODULE_LOADERS[`../${modulePath}`]
  if (!loadModule) throw new Error(`modulePath ${modulePath} is not a page module of this build`)
  return (await loadModule())(runtime, input)
}
