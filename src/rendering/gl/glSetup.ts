/**
 * Builds GL resources, and yields after each shader program or large buffer. expo-gl blocks the
 * JavaScript thread while a program links, so `runGlSetup` gives each step a task of its own.
 */
export type GlSetup<Result> = Generator<void, Result, void>;

/** Calls each of `factories` in a step of its own. */
export function* createInSteps<Resource>(
  factories: readonly (() => Resource)[],
): GlSetup<Resource[]> {
  const resources: Resource[] = [];
  for (const createResource of factories) {
    yield;
    resources.push(createResource());
  }
  return resources;
}
