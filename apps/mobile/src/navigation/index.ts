import { router, type Href } from 'expo-router';

const recordPaths: Record<string, string | undefined> = {
  invoice: '/invoice',

  purchase_order: '/order',
  expense: '/expense',
  receipt: '/receipt',
  payment: '/payment',
  ticket: '/ticket',
};

export function openRecord(refType: string, id: string): void {
  if (refType === 'vendor') return router.push({ pathname: '/vendor/edit', params: { id } });
  if (refType === 'staff_bank') return router.push({ pathname: '/staff-bank', params: { id } });
  if (refType === 'intake') return router.push('/to-review');
  if (refType === 'user') return router.push('/settings/people');
  if (refType === 'payments') return router.push({ pathname: '/payments', params: { attention: id } });
  if (refType === 'restore') return router.push('/restore-review');
  if (refType === 'bank_file') return router.push('/bank-files');
  if (refType === 'source_account') return router.push('/source-accounts');
  if (refType === 'forecast') return router.push({ pathname: '/forecast', params: { accountId: id } });
  if (refType === 'inflow') return router.push({ pathname: '/forecast/inflow', params: { id } });
  const path = recordPaths[refType];
  if (path) router.push(`${path}/${id}` as Href);
}

/** Takes the current page's place, so Back still leads to the list or alert that opened the first record. */
export function replaceWithRecord(refType: string, id: string): void {
  const path = recordPaths[refType];
  if (path) router.replace(`${path}/${id}` as Href);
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
