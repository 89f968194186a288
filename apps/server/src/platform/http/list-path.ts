/** The API path of a list with its filters, for a figure to point at. */
export const listPath = (path: string, filter: object) =>
  `${path}?${new URLSearchParams(
    Object.entries(filter).flatMap(([name, value]): [string, string][] =>
      value === undefined ? [] : [[name, String(value)]],
    ),
  )}`;
