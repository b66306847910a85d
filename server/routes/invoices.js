import { Router } from 'express';

import {
  getPdf,
  getRegister,
  postCorrection,
  postCredit,
  postInvoice,
} from '../controllers/invoices.js';

export const invoiceRoutes = Router();

invoiceRoutes.post('/invoices', postInvoice);
invoiceRoutes.get('/invoices/register', getRegister);
invoiceRoutes.post('/invoices/:id/credit', postCredit);
invoiceRoutes.post('/invoices/:id/correct', postCorrection);
invoiceRoutes.get('/invoices/:id/pdf', getPdf);
