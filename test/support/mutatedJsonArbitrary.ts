import * as fc from 'fast-check';

function listPaths(value: unknown, path: string[] = []): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [...path, key],
    ...listPaths(child, [...path, key]),
  ]);
}

/** Generates `json` with a few characters spliced, or with one value replaced or removed. */
export function createMutatedJsonArbitrary(json: string) {
  const splicedText = fc
    .tuple(fc.nat(json.length), fc.nat(3), fc.string({ maxLength: 2 }))
    .map(
      ([index, removalCount, insertion]) =>
        json.slice(0, index) + insertion + json.slice(index + removalCount),
    );
  const textWithReplacedValue = fc
    .tuple(
      fc.constantFrom(...listPaths(JSON.parse(json))),
      fc.option(fc.jsonValue({ maxDepth: 1 }), { nil: undefined }),
    )
    .map(([path, value]) => {
      const root = JSON.parse(json);
      path.slice(0, -1).reduce((parent, key) => parent[key], root)[path.at(-1)!] = value;
      return JSON.stringify(root);
    });
  return fc.oneof(splicedText, textWithReplacedValue);
}
