import { Router } from 'express';

import { getPdf, getRegister } from '../controllers/invoices.js';

export const invoiceRoutes = Router();

invoiceRoutes.get('/invoices/register', getRegister);
invoiceRoutes.get('/invoices/:id/pdf', getPdf);
