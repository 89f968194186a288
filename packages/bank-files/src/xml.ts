import { XMLParser } from 'fast-xml-parser';
import { UnreadableReport } from './report.ts';

const parser = new XMLParser({ removeNSPrefix: true, parseTagValue: false, htmlEntities: true });

export function parseXml(xml: string): unknown {
  if (xml.includes('<!DOCTYPE')) throw new UnreadableReport('A bank report has no DOCTYPE.');
  try {
    return parser.parse(xml, true);
  } catch {
    throw new UnreadableReport('This XML file is damaged or cut off.');
  }
}

/** The elements at a slash-separated path, however often each step repeats. */
export const all = (node: unknown, path: string): unknown[] =>
  path
    .split('/')
    .reduce<unknown[]>(
      (nodes, name) => nodes.flatMap((parent) => (parent as Record<string, unknown> | undefined)?.[name] ?? []),
      [node],
    );

/** The text at the first of these paths that has any. */
export const textAt = (node: unknown, ...paths: string[]) =>
  paths.flatMap((path) => all(node, path)).find((value): value is string => typeof value === 'string' && value !== '');
