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

type ConvertValue = (value: unknown, fieldName: string) => unknown;

function mapValue(value: unknown, fieldName: string, convertValue: ConvertValue): unknown {
  if (Array.isArray(value)) {
    return value.map((element) => mapValue(element, fieldName, convertValue));
  }
  return isPlainObject(value) ? mapFields(value, convertValue) : convertValue(value, fieldName);
}

function mapFields(fields: Fields, convertValue: ConvertValue): Fields {
  const mappedFields: Fields = {};
  for (const name of Object.keys(fields)) {
    mappedFields[name] = mapValue(fields[name], name, convertValue);
  }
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
