import { recordScreen } from '@payables/domain';
import { router, type Href } from 'expo-router';

export function openRecord(refType: string, id: string): void {
  const path = recordScreen(refType, id);
  if (path) router.push(path as Href);
}

/** Takes the current page's place, so Back still leads to the list or alert that opened the first record. */
export function replaceWithRecord(refType: string, id: string): void {
  const path = recordScreen(refType, id);
  if (path) router.replace(path as Href);
}

const listScreens: Record<string, string | undefined> = {
  '/invoices': '/invoice-list',
  '/payments': '/payments',
  '/approvals': '/waiting',
  '/intake': '/to-review',
  '/discounts': '/forecast/list?of=discounts',
  '/forecast/entries': '/forecast/list',
};

/** Opens the rows behind a figure. `list` is their API path, whose filters the screen passes on unchanged. */
export function openList(title: string, { list }: { list: string }): void {
  const [path = '', filters] = list.split('?');
  const [pathname, own] = listScreens[path]?.split('?') ?? [];
  const params = Object.fromEntries(new URLSearchParams([own, filters].filter(Boolean).join('&')));
  if (pathname) router.push({ pathname, params: { ...params, title } } as Href);
}

/** A page opened by link or reload has no history, so it falls back to Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
