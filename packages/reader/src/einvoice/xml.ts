import { XMLParser } from 'fast-xml-parser';
import { Unreadable } from '../unreadable.ts';
import { findDates } from '../values/index.ts';

const parser = new XMLParser({
  removeNSPrefix: true,
  parseTagValue: false,
  ignoreAttributes: false,
  ignoreDeclaration: true,
  htmlEntities: true,
});

const isElement = (node: unknown): node is Record<string, unknown> => typeof node === 'object' && node !== null;

/** The elements at a path such as `Party/Name`. A step may list other names: `Trade|SupplyChainTrade`. */
export function all(node: unknown, path: string): unknown[] {
  return path
    .split('/')
    .reduce<unknown[]>(
      (nodes, step) =>
        nodes.filter(isElement).flatMap((parent) => step.split('|').flatMap((name) => parent[name] ?? [])),
      [node],
    );
}

export const first = (node: unknown, path: string): unknown => all(node, path)[0];

function contentOf(node: unknown): string | undefined {
  const content = isElement(node) ? node['#text'] : node;
  return (typeof content === 'string' && content.replace(/[\s\0]+/g, ' ').trim()) || undefined;
}

/** The first text at any of the paths. */
export const text = (node: unknown, ...paths: string[]) =>
  paths
    .flatMap((path) => all(node, path))
    .map(contentOf)
    .find(Boolean);

export function figure(node: unknown, ...paths: string[]): number | undefined {
  const value = Number(text(node, ...paths));
  return Number.isFinite(value) ? value : undefined;
}

/** Amounts may be repeated in the tax office's currency; these are the ones in the invoice's own. */
export const amountsIn = (currency: string | undefined, amounts: unknown[]): number[] =>
  amounts
    .filter((amount) => (text(amount, '@_currencyID') ?? currency) === currency)
    .map((amount) => Number(contentOf(amount)))
    .filter(Number.isFinite);

export function day(node: unknown, ...paths: string[]): string | undefined {
  const [, year, month, date] = /^(\d{4})-?(\d\d)-?(\d\d)/.exec(text(node, ...paths) ?? '') ?? [];
  return year && findDates(`${year}-${month}-${date}`)[0]?.dayFirst;
}

function encodingOf(bytes: Uint8Array): string {
  if (bytes[0] === 0xff && bytes[1] === 0xfe) return 'utf-16le';
  if (bytes[0] === 0xfe && bytes[1] === 0xff) return 'utf-16be';
  const declared = /^[^>]*encoding=["']([\w-]+)/.exec(new TextDecoder().decode(bytes.subarray(0, 200)))?.[1];
  return declared && !/^utf/i.test(declared) ? declared : 'utf-8';
}

export function parseXml(bytes: Uint8Array): unknown {
  try {
    const source = new TextDecoder(encodingOf(bytes)).decode(bytes);
    // No e-invoice has a DTD, and entities declared in one can expand without bound.
    if (/<!DOCTYPE/i.test(source)) throw new Unreadable('unsupported');
    return parser.parse(source.trimStart(), true);
  } catch (cause) {
    throw cause instanceof Unreadable ? cause : new Unreadable('damaged', { cause });
  }
}
