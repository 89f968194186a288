export type { BusinessDocument } from './pdf/document.ts';
export { renderPdf } from './pdf/render.ts';
