import fc from 'fast-check';

const specialTextArbitrary = fc.constantFrom(
  '',
  ' ',
  '\0',
  '\uD800',
  '\uDC00',
  '\r\nBcc: other@example.com',
  '\u202E',
  '<b>"text"</b>',
  "O'Brien \\ %s $1",
  '😀'.repeat(200),
  'x'.repeat(20_000),
);

/** NUL, lone surrogates, markup and long text, alone or inside other text. */
export const invalidTextArbitrary = fc.oneof(
  specialTextArbitrary,
  fc.tuple(fc.string(), specialTextArbitrary, fc.string()).map(parts => parts.join('')),
  fc.string({ unit: 'binary' }),
);

export const extremeValueArbitrary = fc.constantFrom(
  -1,
  2 ** 31,
  Number.MAX_VALUE,
  Number.MIN_VALUE,
  '1e999',
  'NaN',
  '9'.repeat(400),
  '0000-00-00T00:00:00.000Z',
  '2027-02-30T25:61:00.000Z',
  '+275760-09-13T00:00:00.000Z',
  '-271821-04-20T00:00:00.000Z',
  '00000000-0000-0000-0000-000000000000',
);

const prototypeKeyArbitrary = fc.constantFrom('__proto__', 'constructor', 'toString', 'valueOf');

const invalidValueArbitrary = fc.oneof(
  invalidTextArbitrary,
  extremeValueArbitrary,
  fc.jsonValue({ maxDepth: 2 }),
  prototypeKeyArbitrary.map(key => ({ [key]: 1 })),
  fc.constant(undefined),
);

/** Copies of validBody with one field replaced, removed, added or extended. */
export function createMutatedBodyArbitrary(validBody) {
  const keyArbitrary = fc.constantFrom(...Object.keys(validBody), 'unknownField');
  const entryArbitrary = fc.oneof(
    { weight: 3, arbitrary: fc.tuple(keyArbitrary, invalidValueArbitrary) },
    fc.tuple(prototypeKeyArbitrary, invalidValueArbitrary),
    fc.tuple(keyArbitrary, specialTextArbitrary).map(([key, text]) => [key, validBody[key] + text]),
  );
  return entryArbitrary.map(([key, value]) => ({ ...validBody, [key]: value }));
}

/** JSON request bodies as text: mutated, of the wrong type, truncated, deeply nested, oversized. */
export function createInvalidJsonArbitrary(validBody) {
  const validJson = JSON.stringify(validBody);
  const [firstKey = 'unknownField'] = Object.keys(validBody);
  return fc.oneof(
    {
      weight: 6,
      arbitrary: createMutatedBodyArbitrary(validBody).map(body => JSON.stringify(body)),
    },
    fc.json({ maxDepth: 2 }),
    fc.nat(validJson.length - 1).map(length => validJson.slice(0, length)),
    fc.constantFrom(
      `{"${firstKey}":${'['.repeat(20_000)}${']'.repeat(20_000)}}`,
      JSON.stringify({ ...validBody, padding: 'x'.repeat(2 * 1024 * 1024) }),
    ),
  );
}

/** URL-encoded bodies or query strings: mutated, with repeated fields, or with broken escapes. */
export function createInvalidFormArbitrary(validBody) {
  const keyArbitrary = fc.constantFrom(...Object.keys(validBody));
  const validForm = new URLSearchParams(validBody).toString();
  const mutatedFormArbitrary = fc
    .tuple(fc.oneof(keyArbitrary, prototypeKeyArbitrary), invalidTextArbitrary)
    .map(([key, text]) => new URLSearchParams({ ...validBody, [key]: text }).toString());
  const extendedFormArbitrary = fc
    .tuple(keyArbitrary, fc.constantFrom('=repeated', '[key]=nested', '=%', '=%ED%A0%80'))
    .map(([key, suffix]) => `${validForm}&${key}${suffix}`);
  return fc.oneof({ weight: 3, arbitrary: mutatedFormArbitrary }, extendedFormArbitrary);
}
