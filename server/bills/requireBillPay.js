import { ApiError } from '../core/errors.js';

/** A `preHandler` hook for the routes that call the gateway. */
export async function requireBillPay(request) {
  if (!request.server.capabilities.billPay) {
    throw new ApiError(503, 'BILL_PAY_UNAVAILABLE', 'BILL_GATEWAY_URL is not configured');
  }
}
