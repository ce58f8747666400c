import { MAX_PART_ENTRY_COUNT } from './parts';
import type { PrintedEntry } from './printedEntry';

// These bound the memory and the time that the renderer's web view needs for one HTML document.
const MAX_BATCH_EXHIBIT_COUNT = 250;
const MAX_BATCH_CHARACTER_COUNT = 1_000_000;

function countCharacters({ title, fields, priorVersions }: PrintedEntry): number {
  return [...fields, ...priorVersions.flatMap((version) => version.fields)].reduce(
    (total, { value }) => total + value.length,
    title.length,
  );
}

/** Splits `entries` into runs that are each rendered as one document. No run spans a multiple of 500 entries. */
export function splitIntoBatches(entries: PrintedEntry[]): PrintedEntry[][] {
  const batches: PrintedEntry[][] = [];
  let batchLoad = 0;
  entries.forEach((entry, index) => {
    const load = entry.exhibits.length / MAX_BATCH_EXHIBIT_COUNT + countCharacters(entry) / MAX_BATCH_CHARACTER_COUNT;
    if (index % MAX_PART_ENTRY_COUNT === 0 || batchLoad + load > 1) {
      batches.push([]);
      batchLoad = 0;
    }
    batches.at(-1)?.push(entry);
    batchLoad += load;
  });
  return batches;
}
