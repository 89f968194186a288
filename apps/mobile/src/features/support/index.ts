export { NewTicketScreen } from './screens/NewTicketScreen';
export { TicketScreen } from './screens/TicketScreen';
export { TicketsScreen } from './screens/TicketsScreen';
