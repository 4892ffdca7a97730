/** A part of a review as flat fields, each of which one person can change without the others. */
export type DraftFields = Record<string, string | number | null>;

/** What has been typed but not saved, each with the saved value that it was typed over. */
export type DraftEdits = Record<string, { over: DraftFields[string]; value: DraftFields[string] }>;

export const withEdits = (saved: DraftFields, edits: DraftEdits): DraftFields => ({
  ...saved,
  ...Object.fromEntries(Object.entries(edits).map(([field, { value }]) => [field, value])),
});

/** The edited fields that someone else has meanwhile saved differently. */
export const clashesOf = (saved: DraftFields, edits: DraftEdits) =>
  Object.entries(edits)
    .filter(([field, { over, value }]) => saved[field] !== over && saved[field] !== value)
    .map(([field]) => field);

/** The edits that are left once `sent` is saved: whatever was typed while it was on its way. */
export const editsAfter = (sent: DraftEdits, edits: DraftEdits): DraftEdits =>
  Object.fromEntries(
    Object.entries(edits).flatMap(([field, edit]) => {
      const saved = sent[field];
      if (!saved) return [[field, edit]];
      return saved.value === edit.value ? [] : [[field, { ...edit, over: saved.value }]];
    }),
  );
