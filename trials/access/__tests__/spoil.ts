// Makes bad input from good. Every choice comes from seeded dice: SEED varies them, and ROUNDS multiplies the tries.
import { seededDice } from '../../simulation/dice.ts';

export const SEED = process.env.SEED ?? '1';
export const ROUNDS = Number(process.env.ROUNDS ?? 1);
export const diceFor = (name) => seededDice(`${SEED} ${name}`);

const cursorOf = (place) => Buffer.from(JSON.stringify(place)).toString('base64url');

const NUMBERS = [
  ...[0, -1, 1, 0.5, 1e-7, 0.0001, 0.001, 1e-10, 2 ** 31, 999_999_999_999, -999_999_999_999, 1e12],
  ...[2 ** 53 - 1, 1e21, 1e308, -1e308, 5e-324, 0.1 + 0.2, 123_456_789.123456],
];
const DATES = ['0000-00-00', '1900-01-01', '2999-12-31', '9999-12-31', '2026-02-30', '2026-13-01', '2026-1-1'];
const TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', '\r\nBcc: x@example.test', '\u202e\ufeff', 'İßﷺ😀', 'ﷺ'.repeat(200)],
  ...['%', '_', '\\', "'", '"', '..', '../..', '%00', '%', '=1+1', '<script>', '{{x}}', '$&'],
  ...['__proto__', 'constructor', 'toString', 'null', 'NaN', 'Infinity', '1e999', '0x10', '-0', 'JPY', 'KWD', 'XXX'],
  ...['9'.repeat(30), '9'.repeat(400), 'a'.repeat(200), 'a'.repeat(201), 'a '.repeat(2500), 'a'.repeat(5001)],
];
const CURSORS = [['x'], [1], ['x', 'y'], [1e308, 'y'], [0.5, 0.5], ['x', 'y', 'z'], [1, 2, 3], [null], {}].map(
  cursorOf,
);
const OTHERS = [undefined, null, true, [], {}, [null], [[]], { toString: null }, { constructor: 1 }];

const kindsOf = (schema) => (schema.anyOf ?? [schema]).filter(({ type }) => type !== 'null');

/** Each place in a JSON Schema where a value can stand, with the schema there. */
export function placesIn(schema, path) {
  const [kind = {}] = kindsOf(schema);
  const keyed = kind.propertyNames?.enum?.map((key) => [key, kind.additionalProperties]);
  const parts = kind.items ? [[0, kind.items]] : (keyed ?? Object.entries(kind.properties ?? {}));
  return [{ path, schema: kind }, ...parts.flatMap(([key, part]) => placesIn(part, [...path, key]))];
}

/** Mostly of the right type, so that it gets past the schema and into the rules. */
export function badValue(dice, { path, schema }, good) {
  const name = String(path.at(-1));
  if (dice.chance(0.15)) return dice.any(dice.one([OTHERS, NUMBERS, TEXTS]));
  if (name === 'cursor') return dice.any(CURSORS);
  if (schema.enum && dice.chance(0.7)) return dice.any(schema.enum);
  if (schema.format === 'date' || /date/i.test(name)) return dice.any(DATES);
  if (name === 'currency' && dice.chance(0.7)) return dice.one(['JPY', 'KWD', 'EUR']);
  if (schema.type === 'boolean') return dice.chance(0.5);
  if (schema.type === 'number' || schema.type === 'integer') return dice.any(NUMBERS);
  if (schema.type === 'array') return Array(dice.one([0, 2, 21, 500, 501])).fill(good?.[0]);
  return schema.type === 'object' ? dice.any(OTHERS) : dice.any(dice.chance(0.8) ? TEXTS : NUMBERS.map(String));
}

const MARKUP = [
  '<a>',
  '</a>',
  '<a/>',
  '<![CDATA[',
  '<!--',
  '<?',
  '&#0;',
  '&#xD800;',
  '&#x110000;',
  '&x;',
  '<__proto__>',
];
const VALUE = /(?<=>)[^<>\n]+|(?<=^|[,;])[^,;<>\n]+/gm;

const SPOILERS = [
  (text, dice) => text.slice(0, dice.between(0, text.length)),
  (text, dice) => splice(text, dice, 0, dice.any([...MARKUP, ...TEXTS, ',', ';', '\n'])),
  (text, dice) => splice(text, dice, dice.between(1, 40), ''),
  (text, dice) => splice(text, dice, 1, String.fromCharCode(dice.between(0, 255))),
  (text, dice) => splice(text, dice, 0, dice.any([...' ,.;"\n0a-<', '<a>', '1,', '1 ']).repeat(dice.one([150, 5000]))),
  function repeatLine(text, dice) {
    const lines = text.split('\n');
    const at = dice.between(0, lines.length - 1);
    return lines.toSpliced(at, 0, ...Array(dice.one([1, 2, 600])).fill(lines[at])).join('\n');
  },
  ...Array(6).fill(function replaceValue(text, dice) {
    const found = dice.any([...text.matchAll(VALUE)]);
    const value = String(dice.any(dice.one([NUMBERS, DATES, TEXTS, MARKUP])));
    return found ? text.slice(0, found.index) + value + text.slice(found.index + found[0].length) : text;
  }),
];

function splice(text, dice, length, inserted) {
  const at = dice.between(0, text.length);
  return text.slice(0, at) + inserted + text.slice(at + length);
}

export function spoilFile(dice, bytes) {
  let text = bytes.toString();
  for (let left = dice.one([1, 1, 2, 3]); left > 0; left--) text = dice.one(SPOILERS)(text, dice);
  return Buffer.from(text, dice.chance(0.9) ? 'utf8' : dice.one(['latin1', 'utf16le']));
}

const PART = '--b\r\nContent-Disposition: form-data; name="file"; filename="f"\r\n\r\n';
const FORM = 'multipart/form-data; boundary=b';

/** Bodies that are not what they are said to be. */
export const BROKEN_BODIES = [
  ...['{', 'null', '"text"', '[]', '{"__proto__":{"x":1}}', '['.repeat(50_000) + ']'.repeat(50_000)].map((bytes) => ({
    type: 'application/json',
    bytes,
  })),
  { type: 'text/plain', bytes: 'text' },
  { type: 'application/xml', bytes: '<a/>' },
  { type: ';', bytes: '{}' },
  { type: 'application/x-www-form-urlencoded', bytes: 'name=%ff%&__proto__=1&name=2' },
  { type: 'multipart/form-data', bytes: 'no boundary' },
  { type: FORM, bytes: '' },
  { type: FORM, bytes: '--b--\r\n' },
  { type: FORM, bytes: '--b\r\nno headers' },
  { type: FORM, bytes: `${PART}cut off` },
  { type: FORM, bytes: `${PART}one\r\n${PART}two\r\n--b--\r\n` },
  { type: FORM, bytes: `${PART.replace('; filename="f"', '').concat('x\r\n').repeat(20)}--b--\r\n` },
  { type: FORM, bytes: `${PART.replace('"file"; filename="f"', '"__proto__"')}x\r\n${PART}y\r\n--b--\r\n` },
];
