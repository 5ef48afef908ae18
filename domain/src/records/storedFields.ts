type Fields = Record<string, unknown>;

/** The names of the fields that hold an instant. Firestore stores these as Timestamps. */
const INSTANT_FIELD_PATTERN = /^(at|start|end)$|At$/;

function isPlainObject(value: unknown): value is Fields {
  return (
    typeof value === 'object' &&
    value !== null &&
    Object.getPrototypeOf(value)?.constructor.name === 'Object'
  );
}

function isTimestamp(value: unknown): value is { toMillis(): number } {
  return typeof value === 'object' && value !== null && 'toMillis' in value;
}

function mapFields(
  fields: Fields,
  convertValue: (value: unknown, name: string) => unknown,
): Fields {
  const convertNested = (value: unknown, name: string): unknown => {
    if (Array.isArray(value)) return value.map((element) => convertNested(element, name));
    return isPlainObject(value) ? mapFields(value, convertValue) : convertValue(value, name);
  };
  const mappedFields: Fields = {};
  for (const [name, value] of Object.entries(fields))
    mappedFields[name] = convertNested(value, name);
  return mappedFields;
}

/** Replaces each instant with a Date, which both Firestore SDKs write as a Timestamp. */
export function toStoredFields(fields: Fields): Fields {
  return mapFields(fields, (value, name) =>
    typeof value === 'number' && INSTANT_FIELD_PATTERN.test(name) ? new Date(value) : value,
  );
}

/** Replaces each Timestamp with epoch milliseconds. */
export function fromStoredFields(fields: Fields): Fields {
  return mapFields(fields, (value) => (isTimestamp(value) ? Math.floor(value.toMillis()) : value));
}
