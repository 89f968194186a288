/** What a vendor's browser does with an order's link. */
export function vendorOf(server) {
  const visit = ({ portalUrl }, tail = '', options?) => fetch(server.url + new URL(portalUrl).pathname + tail, options);
  return {
    visit,
    read: async (order, tail = '') => (await visit(order, tail)).text(),
    answer: (order, action, form) => visit(order, `/${action}`, { method: 'POST', body: new URLSearchParams(form) }),
    upload(order, bytes) {
      const body = new FormData();
      body.append('file', new Blob([bytes]), 'invoice');
      return visit(order, '/invoice-file', { method: 'POST', body });
    },
  };
}
