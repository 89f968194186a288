export { statusLook } from './invoiceLook';
