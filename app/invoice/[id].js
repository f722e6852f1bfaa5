export { InvoiceDetailScreen as default } from '../../screens/invoice/InvoiceDetailScreen.js';
