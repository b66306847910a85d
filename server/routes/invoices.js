import { Router } from 'express';

export const invoiceRoutes = Router();
