import { mapValues } from 'es-toolkit';
import * as fc from 'fast-check';
import { encodeCursor } from '../../src/database/pagination.ts';

// Most generated values fit their schema, so that a request often passes validation and reaches SQL.

const unknownId = '00000000-0000-0000-0000-000000000000';
const numbers = [0, 1, 20, -1, 0.5, 2 ** 15, 2 ** 31 - 1, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308, 5e-324];
const texts = [
  ...['name', '123456', 'name@example.com', '', ' ', '\0', 'a\0b', '\ud800', '\u0301', '\u202e', 'a\r\nb'],
  ...['%', '\\', "';--", '{"}', '<script>', '../..', '__proto__', '🎶'.repeat(40), 'a'.repeat(3000)],
];
const times = ['0000-01-01T00:00:00Z', '9999-12-31T23:59:59Z'];

/** Well-formed cursors of every list, with extreme values. */
const cursors = numbers
  .flatMap((number) => [
    number,
    { cardIndex: number, previousArtistId: null, recentTrackIds: ['A'.repeat(22)] },
    ...times.map((time) => ({ rank: 1, score: number, publishedAt: time, id: unknownId })),
    ...times.map((time) => ({ time, createdAt: time, isUnpublished: false, id: unknownId })),
  ])
  .map(encodeCursor);

const rawBodies = [
  '',
  '{',
  'null',
  '{"__proto__":{}}',
  '['.repeat(30_000) + ']'.repeat(30_000),
  'state=%00&a=%',
];

const extraHeaders = [
  { authorization: 'Bearer a.b.c' },
  { authorization: 'Bearer eyJhbGciOiJIUzI1NiJ9.e30.' },
  { 'content-type': 'application/x-www-form-urlencoded' },
  { 'content-type': 'text/plain' },
  { 'content-type': ';' },
  { range: 'bytes=9-1' },
  { range: 'bytes=-0' },
  { range: `bytes=0-${'9'.repeat(30)}` },
  { range: '=' },
];

const anyValue = fc.oneof(fc.constantFrom(unknownId, ...numbers, ...texts), fc.jsonValue({ maxDepth: 2 }));

function mixArbitraries(frequent, rare) {
  return fc.oneof({ arbitrary: frequent, weight: 5 }, { arbitrary: rare, weight: 1 });
}

function createTypedValue(schema, name, knownValues) {
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (name in knownValues) return fc.constantFrom(...knownValues[name]);
  if (name === 'cursor') return fc.constantFrom(...cursors);
  if (alternatives) return fc.oneof(...alternatives.map((item) => createTypedValue(item, name, knownValues)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.const) return fc.constant(schema.const);
  if (schema.format === 'uuid') return fc.uuid();
  switch (schema.type) {
    case 'object':
      return fc.record(
        mapValues(schema.properties ?? {}, (property, key) => createValue(property, key, knownValues)),
        { requiredKeys: schema.required ?? [] },
      );
    case 'array':
      return fc.array(createValue(schema.items, name.replace(/s$/, ''), knownValues), { maxLength: 3 });
    case 'integer':
    case 'number':
      return fc.constantFrom(...numbers);
    case 'boolean':
      return fc.boolean();
    default:
      return fc.constantFrom(...texts);
  }
}

/** Values for the JSON Schema of the field `name`. `knownValues` lists those of existing rows by field name. */
export function createValue(schema, name, knownValues) {
  return mixArbitraries(createTypedValue(schema, name, knownValues), anyValue);
}

/** Some values get an invalid percent-encoding. */
function createUrlValue({ name, schema, required }, knownValues) {
  const encodedValue = createValue(schema, name, knownValues).map((value) =>
    encodeURIComponent(typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value)),
  );
  const urlValue = fc.oneof({ arbitrary: encodedValue, weight: 20 }, fc.constantFrom('%', '%ff'));
  return required ? urlValue : fc.option(urlValue, { freq: 2 });
}

function buildUrl(pathTemplate, urlValues) {
  const query = Object.entries(urlValues)
    .filter(([name, value]) => value !== null && !pathTemplate.includes(`{${name}}`))
    .map(([name, value]) => `${name}=${value}`);
  return `${pathTemplate.replace(/{(\w+)}/g, (_, name) => urlValues[name])}?${query.join('&')}`;
}

/** Requests for one operation of the OpenAPI document. */
export function createRequest({ method, pathTemplate, parameters = [], requestBody }, knownValues) {
  const urlValues = parameters.map((parameter) => [parameter.name, createUrlValue(parameter, knownValues)]);
  const bodySchema = requestBody?.content['application/json'].schema ?? {};
  const jsonBody = createValue(bodySchema, 'requestBody', knownValues).map((value) => JSON.stringify(value));
  return fc.record({
    url: fc.record(Object.fromEntries(urlValues)).map((values) => buildUrl(pathTemplate, values)),
    headers: mixArbitraries(fc.constant({}), fc.constantFrom(...extraHeaders)),
    body: ['GET', 'HEAD'].includes(method)
      ? fc.constant(undefined)
      : mixArbitraries(jsonBody, fc.constantFrom(...rawBodies)),
  });
}
