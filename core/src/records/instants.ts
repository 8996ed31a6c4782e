/**
 * Records hold instants as epoch milliseconds. In Firestore, each top-level field whose name ends
 * in `At` is a timestamp.
 */
export type StoredRecord<T, TTimestamp> = {
  [K in keyof T]: K extends `${string}At` ? TTimestamp | Extract<T[K], null> : T[K];
};

/** Applies `convertInstant` to each top-level field of `record` whose name ends in `At`. */
export function mapInstantFields(
  record: object,
  convertInstant: (value: unknown) => unknown,
): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(record).map(([fieldName, value]) => [
      fieldName,
      fieldName.endsWith('At') ? convertInstant(value) : value,
    ]),
  );
}
